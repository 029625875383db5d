import {
  download,
  emptyFileCaches,
  type FileCache,
  findCached,
  forget,
  IMAGES,
  RECORDINGS,
} from './fileCaches.web';
import type { Files } from './files';

const TIME_OUT_MS = 15_000;

type Trial = 'usable' | 'unusable' | 'timed-out';

/**
 * The file host may not let a page read its replies, so files keep their own URLs, and the service
 * worker answers an image or audio element from the cache.
 */
export function createFiles(): Files {
  return {
    recording: async url => ((await obtain(url, RECORDINGS, 'audio')) ? url : null),
    async cachedRecordings() {
      const requests = await (await caches.open(RECORDINGS.name)).keys();
      const urls = new Set(requests.map(request => request.url));
      return url => urls.has(url);
    },
    image: async url => ((await obtain(url, IMAGES, 'img')) ? { kind: 'link', url } : null),
    clear: emptyFileCaches,
  };
}

async function obtain(url: string, cache: FileCache, tag: 'audio' | 'img') {
  const signal = AbortSignal.timeout(TIME_OUT_MS);
  // A file that cannot be cached, as on a full disk, may still load: the trial decides.
  if (!(await findCached(url))) await download(cache, url, signal).catch(() => {});

  const trial = await tryLoading(url, tag, signal);
  // Without the service worker it was the network that failed, and the cached copy may be good.
  if (trial === 'unusable' && navigator.serviceWorker.controller) await forget(cache, url);
  return trial === 'usable';
}

/** An opaque reply hides its status, so only loading it tells a file from an error page. */
function tryLoading(url: string, tag: 'audio' | 'img', signal: AbortSignal) {
  const element = document.createElement(tag);
  return new Promise<Trial>(resolve => {
    if (signal.aborted) return resolve('timed-out');
    signal.addEventListener('abort', () => resolve('timed-out'));
    element.onload = element.onloadedmetadata = () => resolve('usable');
    element.onerror = () => resolve('unusable');
    element.src = url;
  }).finally(() => {
    // A page may have only so many media players, and this releases one.
    element.src = '';
  });
}
