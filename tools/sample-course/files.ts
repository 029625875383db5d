import { createHash } from 'node:crypto';
import { FILE_KEY_LENGTH, type PackedFiles } from '../../stand-in/course/entry';

export const packedFiles: PackedFiles = {};

/** Adds a file to the pack and returns its key. */
export function pack(contentType: string, body: Buffer): string {
  const key = createHash('sha256').update(body).digest('hex').slice(0, FILE_KEY_LENGTH);
  packedFiles[key] = [contentType, body.toString('base64')];
  return key;
}
