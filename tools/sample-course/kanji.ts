import type { KanjiEntry, ReadingType, WordEntry } from '../../stand-in/course/entry';
import { isHeardIn } from '../../stand-in/course/isHeardIn';
import { idOf } from './ids';
import { FILLED_LEVELS } from './levels';
import { meaningsFrom } from './meanings';
import type { DictionaryKanji } from './sources/kanjidic';
import { shapeOf } from './sources/kanjivg';
import { commonFrom, listIn, markup, type Row, type Written } from './sources/written';

type Dictionary = Map<string, DictionaryKanji>;
type Readings = DictionaryKanji['readings'];

const PER_LEVEL = 34;
const MOST_READINGS = { onyomi: 3, kunyomi: 4, nanori: 2 };
const TYPES: ReadingType[] = ['onyomi', 'kunyomi', 'nanori'];

/** The level of every kanji: the written ones where they are put, then the easiest first. */
export function placeKanji(dictionary: Dictionary, written: Written): Map<string, number> {
  const levels = new Map<string, number>();
  for (const { text, level } of written.kanji) if (level) levels.set(text, level);
  const queue = [...dictionary.values()]
    .filter(({ text, difficulty }) => difficulty < Infinity && !levels.has(text) && shapeOf(text))
    // The one Jōyō kanji beyond U+FFFF, 𠮟, is in few fonts.
    .filter(kanji => kanji.meanings.length > 0 && kanji.text.length === 1)
    .sort((a, b) => a.difficulty - b.difficulty);
  for (const level of FILLED_LEVELS) {
    for (const { text } of queue.splice(0, PER_LEVEL)) levels.set(text, level);
  }
  return levels;
}

/** Teaches the on'yomi that the course's words use most, or a kun'yomi if they use none. */
function chooseReadings(text: string, readings: Readings, words: WordEntry[]) {
  const uses = (reading: string) => words.filter(word => isHeardIn(word, text, reading)).length;
  const isHeard = (type: ReadingType) => readings[type].some(reading => uses(reading) > 0);
  const taught: ReadingType =
    readings.onyomi.length === 0 || (!isHeard('onyomi') && isHeard('kunyomi'))
      ? 'kunyomi'
      : 'onyomi';
  const ranked = readings[taught].toSorted((a, b) => uses(b) - uses(a));
  const [primary, ...others] = ranked.slice(0, MOST_READINGS[taught]);
  if (primary === undefined) throw new Error(`${text} has no reading`);
  return { taught, readings: [primary, ...others] satisfies KanjiEntry['readings'] };
}

function writtenReadings(row: Row, known: Readings) {
  const readings = listIn(row, 'readings');
  const taught = TYPES.find(type =>
    row.taught ? type === row.taught : readings.every(reading => known[type].includes(reading)),
  );
  if (!taught) throw new Error(`KANJIDIC does not read ${row.text} as ${row.readings}`);
  return { taught, readings };
}

function otherReadings(known: Readings, accepted: string[], row: Row | undefined) {
  const others: KanjiEntry['otherReadings'] = {};
  const seen = new Set(accepted);
  // A row that names its type overrules the dictionary, which spells 頁's reading another way.
  for (const type of TYPES.filter(each => each !== row?.taught)) {
    const fresh = known[type].filter(reading => !seen.has(reading)).slice(0, MOST_READINGS[type]);
    for (const reading of fresh) seen.add(reading);
    if (fresh.length > 0) others[type] = fresh;
  }
  if (row?.placeholder !== undefined) others.kunyomi = ['None'];
  return others;
}

function listedMeanings(listed: string[], better: string | undefined) {
  return better ? meaningsFrom([better], listed) : meaningsFrom(listed);
}

/** Every kanji, still without its radicals and look-alikes. */
export function kanjiEntries(
  levels: Map<string, number>,
  dictionary: Dictionary,
  written: Written,
  words: WordEntry[],
): KanjiEntry[] {
  const pairs = written['primary-meanings'].flatMap(row => listIn(row, 'text'));
  const better = new Map(pairs.map(pair => [pair.charAt(0), pair.slice(2)]));
  return [...levels].map(([text, level]) => {
    const id = idOf('kanji', text);
    const row = written.kanji.find(each => each.text === text);
    const listed = dictionary.get(text);
    const known = listed?.readings ?? { onyomi: [], kunyomi: [], nanori: [] };
    const meanings = row?.meanings
      ? commonFrom(row)
      : listedMeanings(listed?.meanings ?? [], better.get(text));
    if (!meanings) throw new Error(`${text} has no meaning`);
    const users = words.filter(word => word.parts.includes(id));
    const chosen = row?.readings ? writtenReadings(row, known) : chooseReadings(text, known, users);
    return {
      id,
      type: 'kanji',
      level,
      text,
      ...meanings,
      ...chosen,
      otherReadings: otherReadings(known, chosen.readings, row),
      parts: [],
      readingMnemonic: markup(row?.readingMnemonic),
      meaningHint: markup(row?.meaningHint),
      readingHint: markup(row?.readingHint),
      ...(row?.lost !== undefined && {
        lostUses: [idOf('lost', `word with ${text}`)],
        similar: [idOf('lost', `kanji like ${text}`)],
      }),
    };
  });
}
