import { downloadFile, mkdir, moveFile, stopDownload, unlink } from '@dr.pogodin/react-native-fs';

const TIMEOUT_MS = 20_000;

let attempts = 0;

/** A name for a URL that is safe in a path: two 32-bit multiplicative hashes of it. */
export function fileName(url: string): string {
  let low = 0x811c9dc5;
  let high = url.length;
  for (let index = 0; index < url.length; index++) {
    low = Math.imul(low ^ url.charCodeAt(index), 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ url.charCodeAt(index), 0x5bd1e995);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

/**
 * Downloads to a temporary name, moves the file into place if it is the right kind, and gives its
 * size in bytes. Otherwise it rejects and leaves nothing behind.
 */
export async function download(
  url: string,
  path: string,
  isRightKind: (file: string) => Promise<boolean>,
) {
  // The native code takes every response to be an HTTP one.
  if (!/^https?:\/\//i.test(url)) throw new Error('Not a web address.');
  await mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  const temporary = `${path}.${++attempts}.part`;
  try {
    const { statusCode, bytesWritten } = await transfer(url, temporary);
    if (statusCode !== 200 || !(await isRightKind(temporary))) {
      throw new Error('The response is not the file that was asked for.');
    }
    await moveFile(temporary, path);
    return bytesWritten;
  } catch (error) {
    await unlink(temporary).catch(() => undefined);
    throw error;
  }
}

// The deadline is ours because on iOS the library never settles a download that it could resume.
function transfer(fromUrl: string, toFile: string) {
  const { jobId, promise } = downloadFile({ fromUrl, toFile, cacheable: false });
  return new Promise<Awaited<typeof promise>>((resolve, reject) => {
    const timer = setTimeout(() => {
      stopDownload(jobId);
      reject(new Error('The download took too long.'));
    }, TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
