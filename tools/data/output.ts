import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lineStart, shardOf } from '../../src/data/shards';

/** Replaces a folder of src/data/generated with the given modules and their licence notice. */
export function writeGenerated(name: string, notice: string, modules: Record<string, string>) {
  const folder = join(__dirname, '../../src/data/generated', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'NOTICE.txt'), `${notice.trim()}\n`);
  let bytes = 0;
  for (const [module, source] of Object.entries(modules)) {
    const heading = `// Made by tools/data/${name}.ts. NOTICE.txt gives the source and its licence.`;
    writeFileSync(join(folder, `${module}.ts`), `${heading}\n${source}\n`);
    bytes += Buffer.byteLength(source);
  }
  console.log(`Wrote ${Math.round(bytes / 1000)} kB to ${folder}`);
}

/** The modules of a table that `lookUp` can read. Keys hold no space. */
export function shardModules(name: string, table: Map<string, string>, shardCount: number) {
  const shards = Array.from({ length: shardCount }, (_, index) => ({
    module: `${name}${String(index).padStart(2, '0')}`,
    lines: '',
  }));
  for (const key of [...table.keys()].sort()) {
    const shard = shards[shardOf(key, shardCount)];
    if (shard) shard.lines += lineStart(key) + table.get(key);
  }
  const loaders = shards.map(({ module }) => `  () => import('./${module}'),\n`).join('');
  return Object.fromEntries<string>([
    ['shards', `export const shards = [\n${loaders}];`],
    ...shards.map(({ module, lines }): [string, string] => [
      module,
      `export const lines: string = ${JSON.stringify(lines)};`,
    ]),
  ]);
}
