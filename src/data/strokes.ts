import { shards } from './generated/strokes/shards';
import { strokesKey, unpackStrokes } from './packedStrokes';
import { lookUp } from './shards';

/**
 * KanjiVG's SVG paths for a character, 109 × 109 and in stroke order, or null if it has none.
 * Rejects when a browser cannot fetch the shard.
 */
export async function loadStrokes(character: string): Promise<string[] | null> {
  const packed = await lookUp(shards, strokesKey(character));
  return packed === null ? null : unpackStrokes(packed);
}

/** Far quicker than loading them, and rejects alike. */
export async function hasStrokes(character: string): Promise<boolean> {
  return (await lookUp(shards, strokesKey(character))) !== null;
}
