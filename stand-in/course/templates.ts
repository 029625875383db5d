import type { Entry, KanjiEntry, RadicalEntry, WordEntry } from './entry';
import { isHeardIn } from './isHeardIn';

// The text of subjects that have none written. It claims nothing that the dictionaries do not.

const TYPE_NAMES = { onyomi: 'on’yomi', kunyomi: 'kun’yomi', nanori: 'name reading' };

const tag = (name: string, text: string) => `<${name}>${text}</${name}>`;
const named = (entry: Entry) =>
  tag(entry.type === 'kana_vocabulary' ? 'vocabulary' : entry.type, entry.meanings[0]);
const spelt = (entry: Entry) => `${tag('ja', entry.text ?? '')} (${named(entry)})`;

function list(items: string[], conjunction = 'and'): string {
  const last = items.at(-1) ?? '';
  return items.length < 2 ? last : `${items.slice(0, -1).join(', ')} ${conjunction} ${last}`;
}

function readAs({ readings }: KanjiEntry | WordEntry): string {
  return list(
    readings.map(reading => tag('reading', reading)),
    'or',
  );
}

export function radicalMnemonic(radical: RadicalEntry, users: Entry[]): string {
  const examples = users.filter(user => user.text !== radical.text).slice(0, 3);
  const where = examples.length > 0 ? ` Look for it in ${list(examples.map(spelt))}.` : '';
  return `This shape is called ${named(radical)}.${where}`;
}

export function kanjiMeaningMnemonic(kanji: KanjiEntry, parts: Entry[]): string {
  const [first] = parts;
  if (first?.text === kanji.text) {
    return `This kanji has the same shape as the radical ${named(first)}. It means ${named(kanji)}.`;
  }
  const picture =
    parts.length > 1
      ? 'Put them together in one scene, and let that scene stand for'
      : 'Let the other strokes turn it into a picture that stands for';
  return `Find ${list(parts.map(named))} in this kanji. ${picture} ${named(kanji)}.`;
}

export function kanjiReadingMnemonic(kanji: KanjiEntry, users: Entry[]): string {
  const example = users.find(
    (user): user is WordEntry =>
      user.type === 'vocabulary' && isHeardIn(user, kanji.text, kanji.readings[0]),
  );
  const heard = example
    ? `You can hear it in ${spelt(example)}, read ${tag('ja', example.readings[0])}.`
    : `Say it aloud while you think of ${named(kanji)}.`;
  return `Learn the ${TYPE_NAMES[kanji.taught]} first: ${readAs(kanji)}. ${heard}`;
}

function wordClass({ grammar }: WordEntry) {
  if (grammar.includes('godan verb') || grammar.includes('ichidan verb')) return 'verb';
  if (grammar.includes('する verb')) return 'action';
  if (grammar.includes('い adjective') || grammar[0] === 'な adjective') return 'adjective';
  return 'word';
}

export function wordMeaningMnemonic(word: WordEntry, parts: Entry[]): string {
  const kind = wordClass(word);
  const meaning =
    kind === 'action'
      ? `It means ${named(word)}. Add ${tag('ja', 'する')} to use it as a verb.`
      : `The ${kind} means ${named(word)}.`;
  if (parts.length === 0) return `This is usually written in kana alone. ${meaning}`;
  if (parts[0]?.text === word.text) return `Here ${spelt(parts[0])} stands alone. ${meaning}`;
  return parts.length > 1
    ? `This joins ${list(parts.map(spelt))}. ${meaning}`
    : `This is built on ${list(parts.map(spelt))}. ${meaning}`;
}

export function wordReadingMnemonic(word: WordEntry, parts: Entry[]): string {
  const heard = (readingsOf: (kanji: KanjiEntry) => string[] | undefined) =>
    parts.flatMap(part => {
      if (part.type !== 'kanji') return [];
      const reading = readingsOf(part)?.find(text => isHeardIn(word, part.text, text));
      return reading ? [`${tag('ja', reading)} for ${tag('ja', part.text)}`] : [];
    });
  const start = `It is read ${readAs(word)}.`;
  const learnt = heard(kanji => kanji.readings);
  if (learnt.length > 0) return `${start} You have already learnt ${list(learnt)}.`;
  const native = heard(kanji => kanji.otherReadings.kunyomi);
  if (native.length > 0) return `${start} This uses the kun’yomi: ${list(native)}.`;
  return `${start} That is not quite what you learnt with the kanji, so say it aloud a few times.`;
}

// Each quotes the word rather than using it, since no frame is natural for every verb or noun.
const SENTENCES = {
  verb: ['「…」という動詞の使い方を練習しました。', 'I practised using the verb “…”.'],
  action: [
    '「…」に「する」を付けると、動詞になります。',
    'Adding する turns the word for “…” into a verb.',
  ],
  adjective: ['「…」という形容詞で文を作りました。', 'I made a sentence with the adjective “…”.'],
  word: ['今日、「…」という言葉を覚えました。', 'Today I learnt the word for “…”.'],
} as const;

export function wordSentence(word: WordEntry): { ja: string; en: string } {
  const [ja, en] = SENTENCES[wordClass(word)];
  return { ja: ja.replace('…', word.text), en: en.replace('…', word.meanings[0]) };
}
