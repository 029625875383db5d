import { brotliDecompressSync } from 'node:zlib';

/** The character map of a TrueType file. */
export function cmapOfTtf(file: Buffer): Buffer {
  const directory = file.subarray(0, 12 + 16 * file.readUInt16BE(4));
  return file.subarray(file.readUInt32BE(directory.indexOf('cmap') + 8));
}

/** The character map of a WOFF2 file, whose tables are compressed together in their listed order. */
export function cmapOfWoff2(file: Buffer): Buffer {
  const [CMAP, GLYF, LOCA, NAMED] = [0, 10, 11, 63];
  let at = 48;
  function readBase128() {
    let value = 0;
    do value = value * 128 + (file[at]! & 127);
    while (file[at++]! > 127);
    return value;
  }

  let [offset, start] = [0, 0];
  for (let left = file.readUInt16BE(12); left > 0; left--) {
    const flags = file[at++]!;
    const tag = flags & 63;
    if (tag === NAMED) at += 4;
    if (tag === CMAP) start = offset;
    const length = readBase128();
    const transformed = flags >> 6 !== (tag === GLYF || tag === LOCA ? 3 : 0);
    offset += transformed ? readBase128() : length;
  }
  return brotliDecompressSync(file.subarray(at, at + file.readUInt32BE(20))).subarray(start);
}

/** Whether a character map gives a glyph for a character below U+10000. */
export function hasGlyph(cmap: Buffer, character: string): boolean {
  const code = character.charCodeAt(0);
  const table = Array.from({ length: cmap.readUInt16BE(2) }, (_, index) =>
    cmap.subarray(cmap.readUInt32BE(8 + 8 * index)),
  ).find(subtable => subtable.readUInt16BE(0) === 4)!;

  // Four lists, with an entry for each range: its end, its start, a shift and a place to look.
  const size = table.readUInt16BE(6);
  let end = 14;
  while (table.readUInt16BE(end) < code) end += 2;
  const [start, shift, place] = [1, 2, 3].map(list => table.readUInt16BE(end + 2 + list * size));
  if (code < start) return false;
  if (place === 0) return (code + shift) % 0x10000 !== 0;
  return table.readUInt16BE(end + 2 + 3 * size + place + 2 * (code - start)) !== 0;
}
