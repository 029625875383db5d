import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { cmapOfTtf, cmapOfWoff2, hasGlyph } from '../../testing/fonts';

const ROOT = join(__dirname, '../..');
// The course's marks and letter-like radicals, and a kanji outside the Jōyō list.
const NEEDED = [...'〜軒々ー・ヶ〆ヴ丿亅丶蝶'];
/** Thai, which shows that the reader can say no. */
const FOREIGN = 'ก';

const missing = (has: (character: string) => boolean) =>
  [...NEEDED, FOREIGN].filter(character => !has(character));

test('the font that Android’s build copies has the course’s rarer characters', () => {
  const gradle = readFileSync(join(ROOT, 'android/app/build.gradle'), 'utf8');
  const [, path] = /japaneseFont = rootProject\.file\("(.+)"\)/.exec(gradle)!;
  const cmap = cmapOfTtf(readFileSync(join(ROOT, 'android', path)));
  expect(missing(character => hasGlyph(cmap, character))).toEqual([FOREIGN]);
});

test('so has the browser’s, in the piece that its style sheet names for each', () => {
  const sheet = require.resolve('@fontsource/noto-sans-jp/400.css');
  const faces = [...readFileSync(sheet, 'utf8').matchAll(/url\((\S+woff2)\)[^}]*range: (.+);/g)];
  const covers = (ranges: string, code: number) =>
    ranges.split(',').some(range => {
      const [from, to = from] = range.match(/[\da-f]+/gi)!.map(hex => parseInt(hex, 16));
      return code >= from && code <= to;
    });
  const has = (character: string) =>
    faces.some(
      ([, file, ranges]) =>
        covers(ranges, character.charCodeAt(0)) &&
        hasGlyph(cmapOfWoff2(readFileSync(join(dirname(sheet), file))), character),
    );
  expect(missing(has)).toEqual([FOREIGN]);
});
