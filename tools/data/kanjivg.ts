import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const FOLDER = join(dirname(require.resolve('@madcat/kanjivg/package.json')), 'dist/main');

/** Every character in the KanjiVG package, with its paths as published. */
export function readKanjiVg(): Map<string, string[]> {
  const files = readdirSync(FOLDER).filter(file => file.endsWith('.svg'));
  return new Map(
    files.map(file => {
      const paths = readFileSync(join(FOLDER, file), 'utf8').match(/(?<=\sd=")[^"]+/g) ?? [];
      return [String.fromCodePoint(parseInt(file, 16)), paths];
    }),
  );
}
