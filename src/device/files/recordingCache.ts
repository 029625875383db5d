import { exists, read, readDir, touch, unlink } from '@dr.pogodin/react-native-fs';
import { download, fileName } from './download';

const LIMIT_BYTES = 50_000_000;
/** Listing the folder is slow, so it is trimmed to this much below the limit, this often. */
const HEADROOM_BYTES = 5_000_000;

/** How each format begins. iOS picks a decoder by extension, which the course's URLs lack. */
const FORMATS = [
  { extension: 'mp3', signature: /^(ID3|\xff[\xe0-\xff])/ },
  { extension: 'wav', signature: /^RIFF/ },
];

/** Gives the path of a URL's recording. Those unused for longest make room for new ones. */
export function recordingCache(folder: string): (url: string) => Promise<string> {
  let bytesSinceTrim = Infinity;

  return async url => {
    const stem = `${folder}/${fileName(url)}`;
    for (const { extension } of FORMATS) {
      const cached = `${stem}.${extension}`;
      if (await exists(cached)) {
        await touch(cached, new Date());
        return cached;
      }
    }

    const { path, bytes } = await download(url, folder, async temporary => {
      const start = await read(temporary, 4, 0, 'ascii');
      const format = FORMATS.find(({ signature }) => signature.test(start));
      return format ? `${stem}.${format.extension}` : null;
    });
    bytesSinceTrim += bytes;
    if (bytesSinceTrim >= HEADROOM_BYTES) {
      bytesSinceTrim = 0;
      // The system may purge the folder meanwhile, which is no reason to refuse this recording.
      await trim(folder).catch(() => undefined);
    }
    return path;
  };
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
