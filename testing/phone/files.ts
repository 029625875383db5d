import { basename, dirname } from 'node:path';
import { isIos } from './platform';

const disk = new Map<string, { bytes: Buffer; mtime: number; source: string }>();
const folders = new Set<string>();
const transfers = new Map<number, AbortController>();

function fileAt(path: string) {
  const file = disk.get(path);
  if (!file) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return file;
}

function requireFolder(path: string) {
  if (!folders.has(path)) throw new Error(`Folder does not exist: ${path}`);
}

function remove(path: string) {
  for (const entries of [disk, folders]) {
    for (const key of entries.keys()) if (`${key}/`.startsWith(`${path}/`)) entries.delete(key);
  }
}

async function downloadFile({ jobId, fromUrl, toFile, headers }: any) {
  const transfer = new AbortController();
  transfers.set(jobId, transfer);
  files.downloads.push(fromUrl);
  const response = await fetch(fromUrl, { headers, signal: transfer.signal });
  // An HTTP error resolves.
  if (!response.ok) return { jobId, statusCode: response.status, bytesWritten: 0 };
  const body = await response.arrayBuffer().catch(error => {
    // iOS waits for ever to be told to resume a download that broke off.
    if (isIos()) return new Promise<never>(() => {});
    throw error;
  });
  requireFolder(dirname(toFile));
  disk.set(toFile, { bytes: Buffer.from(body), mtime: Date.now(), source: fromUrl });
  return { jobId, statusCode: response.status, bytesWritten: body.byteLength };
}

/** @dr.pogodin/react-native-fs, in memory. Downloads go through the global `fetch`. */
export const files = {
  /** Every URL that was asked for. */
  downloads: [] as string[],

  stored: () =>
    [...disk].map(([path, { bytes, source }]) => ({ path, source, size: bytes.length })),

  /** What the system does when it is short of space. */
  purgeCaches: () => remove('/caches'),

  wipe() {
    disk.clear();
    folders.clear();
    files.downloads = [];
  },

  native: {
    getConstants: () => ({ CachesDirectoryPath: '/caches', DocumentDirectoryPath: '/documents' }),
    downloadFile,
    stopDownload: (jobId: number) => transfers.get(jobId)?.abort(),
    exists: async (path: string) => disk.has(path) || folders.has(path),
    mkdir: async (path: string) => void folders.add(path),
    readFile: async (path: string) => fileAt(path).bytes.toString('base64'),
    read: async (path: string, length: number, position: number) =>
      fileAt(path).bytes.toString('base64', position, position + length),
    async touch(path: string, { mtime }: { mtime: number }) {
      fileAt(path).mtime = mtime;
    },
    async moveFile(from: string, into: string) {
      if (isIos() && disk.has(into)) throw new Error('An item with the same name already exists.');
      requireFolder(dirname(into));
      disk.set(into, fileAt(from));
      disk.delete(from);
    },
    async readDir(folder: string) {
      requireFolder(folder);
      return [...disk]
        .filter(([path]) => dirname(path) === folder)
        .map(([path, { bytes, mtime }]) => ({
          name: basename(path),
          path,
          size: bytes.length,
          mtime: mtime / 1000,
        }));
    },
    async unlink(path: string) {
      if (!folders.has(path)) fileAt(path);
      remove(path);
    },
  },
};
