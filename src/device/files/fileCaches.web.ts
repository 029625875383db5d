// A reply without CORS headers is opaque, and Chromium charges about 7 MB of quota for each,
// whatever its size. So the caches are bounded by count, and always give way to the database.

export interface FileCache {
  name: string;
  maxFiles: number;
}

export const RECORDINGS: FileCache = { name: 'recordings', maxFiles: 300 };
export const IMAGES: FileCache = { name: 'images', maxFiles: 100 };

/** Listing a cache is slow, so it is trimmed only this often, and by as many more files. */
const TRIM_EVERY = 25;
const downloads: Record<string, number> = {};

/** Downloads a file into a cache, in place of the oldest if the cache is full. */
export async function download({ name, maxFiles }: FileCache, url: string, signal: AbortSignal) {
  const response = await fetch(url, { mode: 'no-cors', credentials: 'omit', signal });
  const cache = await caches.open(name);
  await cache.put(url, response);
  const earlier = downloads[name] ?? 0;
  downloads[name] = earlier + 1;
  if (earlier % TRIM_EVERY !== 0) return;
  const oldest = (await cache.keys()).slice(0, TRIM_EVERY - maxFiles);
  await Promise.all(oldest.map(request => cache.delete(request)));
}

export const findCached = (url: string) => caches.match(url, { ignoreVary: true });

export async function forget({ name }: FileCache, url: string) {
  await (await caches.open(name)).delete(url, { ignoreVary: true });
}

export async function emptyFileCaches() {
  // Entry by entry, since a deleted cache keeps its space while any tab holds a handle on it.
  for (const { name } of [RECORDINGS, IMAGES]) {
    const cache = await caches.open(name);
    await Promise.all((await cache.keys()).map(request => cache.delete(request)));
  }
}
