/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { getCacheKeyForURL, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { NetworkFirst } from 'workbox-strategies';
import { findCached } from '../src/device/files/fileCaches.web';

declare const self: ServiceWorkerGlobalScope;

// The page carries the launcher's config and the policy that goes with it, so it comes from the
// launcher whenever that is running, and otherwise is the last one that it served.
const page = new NetworkFirst({
  cacheName: 'page',
  networkTimeoutSeconds: 3,
  plugins: [
    {
      cacheKeyWillBeUsed: async () => '/',
      cacheWillUpdate: async ({ response }) => ((await isThisBuild(response)) ? response : null),
    },
  ],
});

/** A newer build's page could not start offline until that build's own worker has saved it. */
async function isThisBuild(response: Response) {
  const scripts = (await response.clone().text()).match(/\/assets\/[^"]+\.js/g);
  return response.ok && scripts !== null && scripts.every(url => getCacheKeyForURL(url));
}

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(({ request }) => request.mode === 'navigate', page);
registerRoute(
  ({ request }) => request.destination === 'image' || request.destination === 'audio',
  async ({ request }) => (await findCached(request.url)) ?? fetch(request),
);

self.addEventListener('activate', event => event.waitUntil(page.handle({ event, request: '/' })));
void self.skipWaiting();
clientsClaim();
