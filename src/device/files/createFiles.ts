import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { download, fileName } from './download';
import type { Files, RadicalImage } from './files';
import { recordingCache, recordingName } from './recordingCache';

const RECORDINGS = `${CachesDirectoryPath}/recordings`;
// The system may empty its caches, and a radical cannot be reviewed offline without its image.
const IMAGES = `${DocumentDirectoryPath}/images`;

export function createFiles(): Files {
  return {
    recording: shareRequests(recordingCache(RECORDINGS)),
    async cachedRecordings() {
      const files = (await exists(RECORDINGS)) ? await readDir(RECORDINGS) : [];
      const names = new Set(files.map(({ name }) => name));
      return url => names.has(recordingName(url));
    },
    image: shareRequests(image),
    async clear() {
      for (const folder of [RECORDINGS, IMAGES]) if (await exists(folder)) await unlink(folder);
    },
  };
}

async function image(url: string): Promise<RadicalImage> {
  const path = `${IMAGES}/${fileName(url)}.svg`;
  if (!(await exists(path))) await download(url, path, isSvg);
  return { kind: 'svg', xml: await readFile(path) };
}

// By its first element, since a captive portal's page may well hold an SVG logo.
async function isSvg(file: string) {
  const text = await readFile(file);
  return /<(\w+)/.exec(text.replace(/<!--[\s\S]*?-->/g, ''))?.[1] === 'svg';
}

/** Callers who ask for one URL at once share one load. A failed load gives null. */
function shareRequests<File>(load: (url: string) => Promise<File>) {
  const loading = new Map<string, Promise<File | null>>();
  return (url: string) => {
    const request =
      loading.get(url) ??
      load(url)
        .catch(() => null)
        .finally(() => loading.delete(url));
    loading.set(url, request);
    return request;
  };
}
