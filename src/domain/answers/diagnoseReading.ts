import { facetOf } from '../question';
import { acceptedReadings } from './acceptedAnswers';
import type { Attempt } from './attempt';
import { hasReading, readingKey } from './keys';
import { READING_TYPE_NAMES } from './readingRules';
import { splitReading, unvoiced } from './splitReading';

const LENGTHENING = new RegExp(
  [
    '([あかがさざただなはばぱまやゃらわ])[あー]+',
    '([いきぎしじちぢにひびぴみり])[いー]+',
    '([うくぐすずつづぬふぶぷむゆゅる])[うー]+',
    '([えけげせぜてでねへべぺめれ])[いえー]+',
    '([おこごそぞとどのほぼぽもよょろ])[うおー]+',
  ].join('|'),
  'g',
);

const shortened = (key: string) => key.replace(LENGTHENING, '$1$2$3$4$5');
const withoutSmallTsu = (key: string) => key.replace(/っ/g, '');

/** Says how the typed key misses the expected one, or null if it is not in this way. */
type Diagnosis = (typed: string, expected: string, attempt: Attempt) => string | null;

const longVowel: Diagnosis = (typed, expected) => {
  if (shortened(typed) !== shortened(expected)) return null;
  if (typed.length < expected.length) return `A long vowel is missing: ${expected}, not ${typed}.`;
  if (typed.length > expected.length) return `That vowel is not long: ${expected}, not ${typed}.`;
  return `The long vowel is placed or spelt differently: ${expected}, not ${typed}.`;
};

const smallTsu: Diagnosis = (typed, expected) => {
  const contrast = `${expected}, not ${typed}.`;
  if (withoutSmallTsu(typed) === withoutSmallTsu(expected)) {
    if (typed.length === expected.length) return `The small っ goes elsewhere: ${contrast}`;
    return typed.length < expected.length
      ? `A small っ is missing: ${contrast}`
      : `There is no small っ there: ${contrast}`;
  }
  // 学校 is がっこう, although 学 is がく.
  const contracts = (full: string, short: string) =>
    full.length === short.length &&
    [...short].every(
      (kana, at) =>
        (kana === 'っ' && 'つちくき'.includes(full.charAt(at))) ||
        kana === full[at] ||
        (short[at - 1] === 'っ' && unvoiced(kana) === unvoiced(full.charAt(at))),
    ) &&
    !full.includes('っ') &&
    short.includes('っ');
  if (contracts(typed, expected)) return `A sound shortens to a small っ here: ${contrast}`;
  return contracts(expected, typed) ? `Nothing shortens to a small っ here: ${contrast}` : null;
};

const voicing: Diagnosis = (typed, expected) => {
  if (unvoiced(typed) !== unvoiced(expected)) return null;
  const at = [...expected].findIndex((kana, index) => kana !== typed[index]);
  return `The voicing differs: ${expected} has ${expected.charAt(at)}, not ${typed.charAt(at)}.`;
};

const onKunSwap: Diagnosis = (typed, expected, { subject, components }) => {
  if (subject.type !== 'vocabulary' || !subject.characters) return null;
  const given = splitReading(typed, subject.characters, components);
  const wanted = splitReading(expected, subject.characters, components);
  if (!given || !wanted) return null;
  for (const [at, right] of wanted.entries()) {
    const wrong = given[at];
    if (right.type && wrong?.type && right.type !== wrong.type && right.kana !== wrong.kana) {
      const [rightType, wrongType] = [
        READING_TYPE_NAMES[right.type],
        READING_TYPE_NAMES[wrong.type],
      ];
      return `Here ${right.character} takes its ${rightType} ${right.kana}, not its ${wrongType} ${wrong.kana}.`;
    }
  }
  return null;
};

/** One line on how a wrong reading went wrong, or null for a plain miss. It shows the answer. */
export function diagnoseReading(attempt: Attempt): string | null {
  if (facetOf(attempt.question) !== 'reading') return null;
  const typed = readingKey(attempt.typed);
  const readings = acceptedReadings(attempt.subject);
  if (hasReading(readings, typed)) return null;
  for (const diagnose of [longVowel, smallTsu, voicing, onKunSwap]) {
    for (const reading of readings) {
      const line = diagnose(typed, readingKey(reading), attempt);
      if (line) return line;
    }
  }
  return null;
}
