import { kindOf } from '../subject';
import { acceptedMeanings, acceptedReadings, listedReadings } from './acceptedAnswers';
import { showsCharacters, type Attempt, type Rule } from './attempt';
import { miscountsN } from './kanaSlips';
import { foldText, hasMeaning, hasReading, meaningKey, readingKey } from './keys';
import { changesNumberWord } from './numbers';
import { isSameWording, nearMisses } from './tolerance';
import { retry, WRONG } from './verdict';

const JAPANESE = /[々ぁ-ゖ㐀-鿿]/;
const LETTER_OR_DIGIT = /[a-z\d]/;

function isHomophonesMeaning({ question, subject, owners }: Attempt): boolean {
  if (question !== 'listening') return false;
  const heard = acceptedReadings(subject).map(readingKey);
  return owners.some(
    ({ subject: other }) =>
      kindOf(other.type) === 'vocabulary' &&
      heard.some(sound => hasReading(acceptedReadings(other), sound)),
  );
}

const homophone: Rule = attempt =>
  isHomophonesMeaning(attempt)
    ? retry('homophone', 'That word sounds the same. We want another one.')
    : null;

const blacklisted: Rule = (attempt, key) => {
  const { subject, typed } = attempt;
  if (!hasMeaning(subject.blacklist, key)) return null;
  // "We'll" and "Well" share a key, so there the punctuation decides.
  const spelt = (text: string) => foldText(text) === foldText(typed);
  if (acceptedMeanings(subject).some(spelt) && !subject.blacklist.some(spelt)) return null;
  return homophone(attempt, key) ?? WRONG;
};

const exactMeaning: Rule = ({ subject, synonyms }, key) => {
  const matched = acceptedMeanings(subject, synonyms).find(text => meaningKey(text) === key);
  return matched === undefined ? null : { verdict: 'correct', matched };
};

const promptTypedBack: Rule = (attempt, key) =>
  showsCharacters(attempt) && meaningKey(attempt.subject.characters ?? '') === key
    ? retry('promptTypedBack', 'That is the prompt itself. We want its meaning.')
    : null;

const readingForMeaning: Rule = ({ subject, typed }) => {
  const kana = readingKey(typed);
  return listedReadings(subject)
    .map(readingKey)
    .some(reading => reading === kana || miscountsN(kana, reading))
    ? retry('readingForMeaning', 'We want the meaning, not the reading.')
    : null;
};

const notEnglish: Rule = ({ owners }, key) => {
  // A symbol is an answer like any other once some subject has it as a meaning.
  const unreadable = JAPANESE.test(key) || (!LETTER_OR_DIGIT.test(key) && owners.length === 0);
  return unreadable ? retry('notEnglish', 'Type the meaning in English.') : null;
};

const twinMeaning: Rule = (attempt, key) => {
  if (!showsCharacters(attempt)) return null;
  const twin = attempt.twins.find(other => hasMeaning(acceptedMeanings(other), key));
  if (!twin) return null;
  const [given, wanted] = [kindOf(twin.type), kindOf(attempt.subject.type)];
  return retry(
    'twinMeaning',
    given === wanted
      ? 'That is another item that is written the same way.'
      : `We want the ${wanted} meaning, not the ${given} meaning.`,
  );
};

const verbWithoutTo: Rule = ({ subject, synonyms }, key) =>
  kindOf(subject.type) === 'vocabulary' &&
  hasMeaning(acceptedMeanings(subject, synonyms), `to ${key}`)
    ? retry('verbWithoutTo', 'A verb’s meaning begins with “to”.')
    : null;

const kanjiWithTo: Rule = ({ subject, synonyms }, key) =>
  subject.type === 'kanji' &&
  key.startsWith('to ') &&
  hasMeaning(acceptedMeanings(subject, synonyms), key.slice('to '.length))
    ? retry('kanjiWithTo', 'This is a kanji, so its meaning has no “to”.')
    : null;

const differentWord: Rule = (attempt, key) => {
  const misses = nearMisses(attempt, key);
  const [nearest] = misses;
  if (!nearest || misses.some(miss => isSameWording(key, miss.key))) return null;
  return attempt.owners.length > 0 || changesNumberWord(key, nearest.key)
    ? retry('differentWord', 'That spells a different word. Check it and try again.')
    : null;
};

const typo: Rule = (attempt, key) => {
  const [nearest] = nearMisses(attempt, key);
  return nearest ? { verdict: 'close', matched: nearest.text } : null;
};

export const MEANING_RULES: Rule[] = [
  blacklisted,
  exactMeaning,
  promptTypedBack,
  readingForMeaning,
  notEnglish,
  twinMeaning,
  homophone,
  verbWithoutTo,
  kanjiWithTo,
  differentWord,
  typo,
];
