import { createHash } from 'node:crypto';

const LAST_ID = 30_000;
const ids = new Map<string, number>();
const taken = new Set<number>();

/** Scattered by a hash, so that ids have gaps, say nothing, and mostly survive a rebuild. */
export function idOf(kind: 'radical' | 'kanji' | 'word' | 'lost', name: string): number {
  const key = `${kind} ${name}`;
  let id = ids.get(key);
  if (id === undefined) {
    id = (createHash('sha256').update(key).digest().readUInt32BE() % LAST_ID) + 1;
    while (taken.has(id)) id += 1;
    taken.add(id);
    ids.set(key, id);
  }
  return id;
}
