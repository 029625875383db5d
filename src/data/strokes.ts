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

/** Every character that has strokes, without loading any. Rejects alike. */
export async function loadDrawable(): Promise<Set<string>> {
  return new Set((await import('./generated/strokes/characters')).characters);
}
