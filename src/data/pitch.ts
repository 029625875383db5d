import { shards } from './generated/pitch/shards';
import { pitchKey } from './pitchKey';
import { lookUp } from './shards';

/**
 * The mora after which a word's pitch drops, 0 if it is flat, or null if UniDic is not sure.
 * Rejects when a browser cannot fetch the shard.
 */
export async function loadPitch(characters: string, reading: string): Promise<number | null> {
  const drop = await lookUp(shards, pitchKey(characters, reading));
  return drop === null ? null : Number(drop);
}
