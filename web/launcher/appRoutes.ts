import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LaunchConfig } from '../../src/device/launchConfig.web';
import { contentSecurityPolicy } from './policy';

export interface Service extends LaunchConfig {
  /** Narrows the policy, where the launcher knows it. */
  filesOrigin?: string;
}

/** Serves the built app in `appDir`, set to use one service. */
export function appRoutes(appDir: string, { apiUrl, sampleToken, filesOrigin }: Service) {
  const policy = contentSecurityPolicy(apiUrl, filesOrigin);
  const json = JSON.stringify({ apiUrl, sampleToken }).replaceAll('<', '\\u003c');
  const config = `<script id="launch-config" type="application/json">${json}</script>`;

  return new Hono()
    .use(async (c, next) => {
      // A browser keeps the service worker's policy until its code changes, so it would go stale.
      // The worker only passes on requests that the page's policy has already allowed.
      const isServiceWorker = c.req.path === '/serviceWorker.js';
      c.header('Content-Security-Policy', isServiceWorker ? "script-src 'self'" : policy);
      c.header('Referrer-Policy', 'no-referrer');
      c.header('X-Content-Type-Options', 'nosniff');
      c.header('Cache-Control', 'no-cache');
      await next();
    })
    .on('GET', ['/', '/index.html'], async c => {
      const page = await readFile(join(appDir, 'index.html'), 'utf8');
      return c.html(page.replace('<!-- launch config -->', () => config));
    })
    .use(serveStatic({ root: appDir }));
}
