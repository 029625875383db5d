import { FILE_KEY_LENGTH, type PackedFiles } from './entry';
import packed from './generated/files.json';

const files = new Map(Object.entries(packed as unknown as PackedFiles));

/** The image or recording that the sample course links as `<filesOrigin>/<key>`. */
export function sampleFile(key: string): { contentType: string; body: Uint8Array } | null {
  const file = files.get(key.slice(0, FILE_KEY_LENGTH));
  if (!file || !/^[a-z0-9]+$/.test(key)) return null;
  const [contentType, base64] = file;
  return { contentType, body: Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)) };
}
