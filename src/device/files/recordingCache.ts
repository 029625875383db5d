import { exists, read, readDir, touch, unlink } from '@dr.pogodin/react-native-fs';
import { download, fileName } from './download';

const LIMIT_BYTES = 50_000_000;
/** Listing the folder is slow, so it is trimmed to this much below the limit, this often. */
const HEADROOM_BYTES = 5_000_000;

/** A tag or a frame header. The course gives only MP3, the one format that both phones play. */
const MP3_START = /^(ID3|\xff[\xe0-\xff])/;

// iOS picks a decoder by extension, which the course's URLs lack.
export const recordingName = (url: string) => `${fileName(url)}.mp3`;

/** Gives the path of a URL's recording. Those unused for longest make room for new ones. */
export function recordingCache(folder: string): (url: string) => Promise<string> {
  let bytesSinceTrim = Infinity;

  return async url => {
    const path = `${folder}/${recordingName(url)}`;
    if (await exists(path)) {
      await touch(path, new Date());
      return path;
    }

    const bytes = await download(url, path, isMp3);
    bytesSinceTrim += bytes;
    if (bytesSinceTrim >= HEADROOM_BYTES) {
      bytesSinceTrim = 0;
      // The system may purge the folder meanwhile, which is no reason to refuse this recording.
      await trim(folder).catch(() => undefined);
    }
    return path;
  };
}

async function isMp3(file: string) {
  return MP3_START.test(await read(file, 3, 0, 'ascii'));
}

async function trim(folder: string) {
  const files = await readDir(folder);
  files.sort((a, b) => Number(b.mtime) - Number(a.mtime));
  let total = 0;
  for (const { path, size } of files) {
    total += size;
    if (total > LIMIT_BYTES - HEADROOM_BYTES) await unlink(path);
  }
}
