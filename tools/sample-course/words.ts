import { isKana, toHiragana } from 'wanakana';
import type { WordEntry } from '../../stand-in/course/entry';
import { idOf } from './ids';
import { FILLED_LEVELS, FIRST_FILLED_LEVEL } from './levels';
import { answerable, meaningsFrom } from './meanings';
import type { DictionaryWord } from './sources/edict';
import { commonFrom, listIn, markup, type Row, type Written } from './sources/written';

type KanjiLevels = Map<string, number>;

const PER_LEVEL = 105;
/** Newspapers, which the ranks come from, favour compounds over everyday words like 食べる. */
const ONE_KANJI_WEIGHT = { inflecting: 0.1, other: 0.4 };

const GRAMMAR: [RegExp, string][] = [
  [/^n(-t|-adv)?$/, 'noun'],
  [/^pn$/, 'pronoun'],
  [/^num$/, 'numeral'],
  [/^v5/, 'godan verb'],
  [/^v1/, 'ichidan verb'],
  [/^vs$/, 'する verb'],
  [/^vt$/, 'transitive verb'],
  [/^vi$/, 'intransitive verb'],
  [/^adj-i$/, 'い adjective'],
  [/^adj-na$/, 'な adjective'],
  [/^adj-no$/, 'の adjective'],
  [/^adv$/, 'adverb'],
];
// Usually in kana, irregularly spelt, dated, slang or offensive.
const UNSUITABLE = /^(uk|ateji|iK|ik|io|oK|ok|arch|obs|obsc|sl|vulg|derog|sens|X|vs-s|vz)$/;

const kanjiIn = (text: string) => [...new Set(text.match(/[\p{Script=Han}々]/gu))];
const hasOneKanji = ({ text }: { text: string }) => kanjiIn(text).length === 1;
const suits = (sense: DictionaryWord['senses'][number]) =>
  !sense.tags.some(tag => UNSUITABLE.test(tag));

function baseEntry(text: string, readings: WordEntry['readings'], levels: KanjiLevels) {
  const kanji = kanjiIn(text);
  // A reading with katakana in it has a hiragana twin.
  const twins = readings.map(reading => toHiragana(reading, { convertLongVowelMark: false }));
  const [primary, ...others] = readings;
  const alternatives = isKana(text) ? [] : [...new Set([...others, ...twins])];
  return {
    type: isKana(text) ? 'kana_vocabulary' : 'vocabulary',
    level: Math.max(1, ...kanji.map(each => levels.get(each) ?? Infinity)),
    text,
    readings: [primary, ...alternatives.filter(reading => reading !== primary)],
  } satisfies Partial<WordEntry>;
}

const partsOf = (text: string) => kanjiIn(text).map(kanji => idOf('kanji', kanji));

function writtenEntry(row: Row, listed: DictionaryWord[], levels: KanjiLevels): WordEntry {
  const { text, ja, en } = row;
  const readings: WordEntry['readings'] = isKana(text) ? [text] : listIn(row, 'readings');
  const unknown = readings.find(reading => !listed.some(word => word.reading === reading));
  if (unknown && !isKana(text) && row.unlisted === undefined) {
    throw new Error(`EDICT does not read ${text} as ${unknown}`);
  }
  const base = baseEntry(text, readings, levels);
  const level = row.level ?? Math.max(base.level, FIRST_FILLED_LEVEL);
  if (level === Infinity || level < base.level) throw new Error(`${text} comes before its kanji`);
  return {
    id: idOf('word', text),
    ...base,
    level,
    ...commonFrom(row),
    parts: [...partsOf(text), ...(row.lost === undefined ? [] : [idOf('lost', text)])],
    grammar: listIn(row, 'grammar'),
    readingMnemonic: markup(row.readingMnemonic),
    sentence: ja && en ? { ja, en } : undefined,
    recordings: row.silent === undefined ? undefined : [],
  };
}

/** The commonest word with one spelling, at the first level that could hold it. */
function candidate(homographs: DictionaryWord[], levels: KanjiLevels) {
  const common = homographs.filter(each => each.rarity < Infinity);
  const [word, ...rivals] = common.sort((a, b) => a.rarity - b.rarity);
  const sense = word?.senses[0];
  if (!word || !sense || !suits(sense) || !answerable(sense.glosses[0] ?? '')) return null;
  // Nothing on the card would tell a learner which of two different words was meant.
  if (rivals.some(rival => rival.senses[0]?.glosses[0] !== sense.glosses[0])) return null;
  if (!/^[\p{Script=Han}々ぁ-ー]+$/u.test(word.text) || isKana(word.text)) return null;

  const grammar = sense.tags.flatMap(tag => GRAMMAR.find(([code]) => code.test(tag))?.[1] ?? []);
  const isVerb = grammar.some(name => name.endsWith('dan verb'));
  const answers = (glosses: string[]) =>
    glosses.flatMap(gloss => answerable(gloss) ?? []).filter(text => /^To /.test(text) === isVerb);
  const further = word.senses.slice(1).filter(suits);
  const meanings = meaningsFrom(
    answers(sense.glosses),
    answers(further.flatMap(each => each.glosses.slice(0, 2))),
  );
  if (!meanings || grammar.length === 0) return null;
  const base = baseEntry(word.text, [word.reading, ...rivals.map(each => each.reading)], levels);
  const weight =
    ONE_KANJI_WEIGHT[isVerb || grammar.includes('い adjective') ? 'inflecting' : 'other'];
  const rarity = word.rarity * (hasOneKanji(word) ? weight : 1);
  return { rarity, entry: { ...base, ...meanings, grammar: [...new Set(grammar)] } };
}

/** The written words, then on each later level two for every new kanji, and the commonest. */
export function wordEntries(
  dictionary: DictionaryWord[],
  levels: KanjiLevels,
  written: Written,
): WordEntry[] {
  const bySpelling = new Map<string, DictionaryWord[]>();
  for (const word of dictionary) {
    bySpelling.set(word.text, [...(bySpelling.get(word.text) ?? []), word]);
  }
  const entries = written.words.map(row =>
    writtenEntry(row, bySpelling.get(row.text.replace('〜', '')) ?? [], levels),
  );
  for (const { text } of written.words) bySpelling.delete(text);

  let waiting = [...bySpelling.values()]
    .flatMap(homographs => candidate(homographs, levels) ?? [])
    .sort((a, b) => a.rarity - b.rarity)
    .map(({ entry }) => entry);
  for (const level of FILLED_LEVELS) {
    const ready = waiting.filter(word => word.level <= level);
    const forNewKanji = [...levels]
      .filter(([, kanjiLevel]) => kanjiLevel === level)
      .flatMap(([kanji]) => {
        const uses = ready.filter(word => word.text.includes(kanji));
        const best = [uses.find(hasOneKanji), uses.find(word => !hasOneKanji(word))];
        return best.filter(word => word !== undefined);
      });
    const chosen = new Set([...new Set([...forNewKanji, ...ready])].slice(0, PER_LEVEL));
    for (const word of chosen) {
      entries.push({ id: idOf('word', word.text), ...word, level, parts: partsOf(word.text) });
    }
    waiting = waiting.filter(word => !chosen.has(word));
  }
  return entries;
}
