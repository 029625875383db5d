/**
 * A table split over modules that load on demand. Each is one string of "\nkey value" lines, so
 * Hermes has nothing to compile and a look-up has nothing to parse.
 */
export type Shards = readonly (() => Promise<{ lines: string }>)[];

export function shardOf(key: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return hash % shardCount;
}

export const lineStart = (key: string) => `\n${key} `;

export async function lookUp(shards: Shards, key: string): Promise<string | null> {
  const shard = await shards[shardOf(key, shards.length)]?.();
  const start = shard?.lines.indexOf(lineStart(key)) ?? -1;
  if (!shard || start < 0) return null;
  return shard.lines.slice(start + lineStart(key).length).split('\n', 1)[0] ?? null;
}
