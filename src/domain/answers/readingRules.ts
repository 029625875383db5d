import { isAllHiragana } from '../kana/isAllHiragana';
import { kindOf, type ReadingType } from '../subject';
import {
  acceptedMeanings,
  acceptedReadings,
  listedReadings,
  taughtMeanings,
} from './acceptedAnswers';
import { showsCharacters, type Rule } from './attempt';
import { enlargesKana, miscopiesShownKana, miscountsN, spellsOutLongMark } from './kanaSlips';
import { hasMeaning, hasReading, meaningKey, readingKey } from './keys';
import { retry, type RetryRule } from './verdict';

export const READING_TYPE_NAMES: Record<ReadingType, string> = {
  onyomi: 'on’yomi',
  kunyomi: 'kun’yomi',
  nanori: 'nanori',
};

const IMPOSSIBLE_KANA = [/^[んっゃゅょぁぃぅぇぉゎー]/, /んん/, /っ[あいうえお]/];

const exactReading: Rule = ({ subject }, key) => {
  const matched = acceptedReadings(subject).find(text => readingKey(text) === key);
  return matched === undefined ? null : { verdict: 'correct', matched };
};

const meaningForReading: Rule = ({ subject, synonyms }, key) =>
  // A synonym in kana is no English, and must not excuse a wrong reading.
  acceptedMeanings(subject, synonyms).some(text => /[a-z]/i.test(text) && readingKey(text) === key)
    ? retry('meaningForReading', 'We want the reading, not the meaning.')
    : null;

const notKana: Rule = (_, key) =>
  isAllHiragana(key) ? null : retry('notKana', 'Type the whole reading in kana.');

const otherReading: Rule = ({ subject }, key) => {
  const given = subject.readings.find(reading => readingKey(reading.text) === key);
  if (!given) return null;
  const wanted = subject.readings.find(reading => reading.accepted)?.type;
  const hint = wanted && wanted !== given.type ? READING_TYPE_NAMES[wanted] : undefined;
  return retry('otherReading', 'We want the other reading', hint);
};

const twinReading: Rule = (attempt, key) => {
  if (!showsCharacters(attempt) || attempt.subject.type !== 'vocabulary') return null;
  const twin = attempt.twins.find(other => hasReading(listedReadings(other), key));
  if (!twin) return null;
  return retry(
    'twinReading',
    twin.type === 'kanji'
      ? 'We want the vocabulary reading, not the kanji reading.'
      : 'That is another word that is written the same way.',
  );
};

const wordOfSameMeaning: Rule = ({ question, subject, owners }) => {
  if (question !== 'reverse') return null;
  const asked = taughtMeanings(subject).map(meaningKey);
  return owners.some(
    ({ subject: other, learned }) =>
      learned &&
      kindOf(other.type) === 'vocabulary' &&
      asked.some(meaning => hasMeaning(acceptedMeanings(other), meaning)),
  )
    ? retry('wordOfSameMeaning', 'That word means the same. We want another one.')
    : null;
};

function slipRule(
  rule: RetryRule,
  isSlip: (typed: string, expected: string) => boolean,
  reason: string,
): Rule {
  return ({ subject }, key) =>
    acceptedReadings(subject).some(text => isSlip(key, readingKey(text)))
      ? retry(rule, reason)
      : null;
}

const largeKana = slipRule(
  'largeKana',
  enlargesKana,
  'Mind the size of や, ゆ and よ: “kya” types a small one.',
);

const countOfN = slipRule('countOfN', miscountsN, 'Check each n: ん is typed “nn”.');

const vowelForLongMark = slipRule(
  'vowelForLongMark',
  spellsOutLongMark,
  'Katakana’s long vowel is ー, typed with a hyphen.',
);

const impossibleKana: Rule = ({ subject }, key) => {
  // A suffix such as 〜っぽい does open with a small kana.
  const expected = acceptedReadings(subject).map(readingKey);
  return IMPOSSIBLE_KANA.some(shape => shape.test(key) && !expected.some(text => shape.test(text)))
    ? retry('impossibleKana', 'No reading is spelt like that. Check for a typo.')
    : null;
};

const slipInShownKana: Rule = (attempt, key) => {
  if (!showsCharacters(attempt)) return null;
  const characters = readingKey(attempt.subject.characters ?? '');
  return acceptedReadings(attempt.subject).some(text =>
    miscopiesShownKana(key, readingKey(text), characters),
  )
    ? retry('slipInShownKana', 'Check your answer against the kana on the card.')
    : null;
};

export const READING_RULES: Rule[] = [
  exactReading,
  meaningForReading,
  notKana,
  otherReading,
  twinReading,
  wordOfSameMeaning,
  largeKana,
  countOfN,
  vowelForLongMark,
  impossibleKana,
  slipInShownKana,
];
