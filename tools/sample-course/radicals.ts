import type { KanjiEntry, RadicalEntry } from '../../stand-in/course/entry';
import { idOf } from './ids';
import { radicalImages } from './images';
import { FIRST_FILLED_LEVEL } from './levels';
import { partsWithin, type Shape, shapeOf } from './sources/kanjivg';
import { commonFrom, type Row, type Written } from './sources/written';

/** A kanji also serves as a radical once this many others contain it. */
const USES_TO_BE_A_RADICAL = 2;
const LONE_STROKES = '一丨丿丶亅';

function shapesIn(text: string): Shape[] {
  const shape = shapeOf(text);
  return shape ? partsWithin(shape) : [];
}

function largestKnownParts(shape: Shape, known: Set<string>): string[] {
  if (shape.element && known.has(shape.element)) return [shape.element];
  return shape.children.flatMap(child => largestKnownParts(child, known));
}

/** Lone strokes are noise beside larger parts. */
function foundParts(text: string, known: Set<string>): string[] {
  const shape = shapeOf(text);
  const parts = [...new Set(shape ? largestKnownParts(shape, known) : [])];
  const larger = parts.filter(part => !LONE_STROKES.includes(part));
  if (larger.length > 1) return larger;
  return parts.length > 0 ? parts : [text];
}

/** A row's `@strokes 学 1-5`, or else the character's own strokes, alone or inside a kanji. */
function strokesFor(row: Row, users: KanjiEntry[]): string[] | undefined {
  const [, source = '', first, last] = /^(\S+) (\d+)-(\d+)$/.exec(row.strokes ?? '') ?? [];
  if (source) return shapeOf(source)?.strokes.slice(Number(first) - 1, Number(last));
  const inside = users.flatMap(user => shapesIn(user.text));
  return (shapeOf(row.text) ?? inside.find(shape => shape.element === row.text))?.strokes;
}

/** The characters of each kanji's radicals. */
function splitKanji(kanji: KanjiEntry[], written: Written): Map<KanjiEntry, string[]> {
  const contents = kanji.map(({ text }) => new Set(shapesIn(text).map(shape => shape.element)));
  const known = new Set([
    ...written.radicals.filter(row => row.hidden === undefined).map(row => row.text),
    ...kanji
      .map(({ text }) => text)
      .filter(text => contents.filter(each => each.has(text)).length >= USES_TO_BE_A_RADICAL),
  ]);
  return new Map(
    kanji.map(entry => {
      const given = written.kanji.find(row => row.text === entry.text)?.parts?.split(' ');
      return [entry, given ?? foundParts(entry.text, known)];
    }),
  );
}

/** Fills in each kanji's parts, and returns the radicals, each on the level that first needs it. */
export function addRadicals(kanji: KanjiEntry[], written: Written): RadicalEntry[] {
  const split = splitKanji(kanji, written);
  for (const [entry, parts] of split) entry.parts = parts.map(text => idOf('radical', text));

  const placed = written.radicals.filter(row => row.level).map(row => row.text);
  const names = new Set(written.radicals.map(row => commonFrom(row).meanings[0]));
  return [...new Set([...placed, ...[...split.values()].flat()])].map(text => {
    const id = idOf('radical', text);
    const users = kanji.filter(entry => entry.parts.includes(id));
    const row = written.radicals.find(each => each.text === text);
    const level = row?.level ?? Math.min(...users.map(user => user.level));
    if (row) {
      const strokes = strokesFor(row, users);
      const imageOnly = row.imageOnly !== undefined;
      const withExtras = imageOnly || level < FIRST_FILLED_LEVEL;
      const images = strokes && radicalImages(id, strokes, withExtras);
      return {
        id,
        type: 'radical',
        level,
        text: imageOnly ? null : text,
        ...commonFrom(row),
        images,
      };
    }
    const twin = kanji.find(entry => entry.text === text);
    if (!twin) throw new Error(`The radical ${text} has no name`);
    const name = twin.meanings.find(meaning => !names.has(meaning)) ?? twin.meanings[0];
    names.add(name);
    const whitelist = twin.meanings.filter(meaning => meaning !== name);
    return { id, type: 'radical', level, text, meanings: [name], whitelist };
  });
}
