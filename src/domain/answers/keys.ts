import { finishKana } from '../kana/finishKana';
import { foldKatakana } from '../kana/foldKatakana';
import { isAllHiragana } from '../kana/isAllHiragana';
import { facetOf, type TypedQuestion } from '../question';
import type { SubjectCore } from '../subject';
import { acceptedMeanings, acceptedReadings } from './acceptedAnswers';

const PLAIN_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const NOT_ASCII = /[^ -~]/;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]/gu;
// Currency signs, % and + are no punctuation: "$5" is not "¥5".
const PUNCTUATION = /(?![%#])[\p{P}\p{Cc}\s~^|<>]/gu;
// A full stop or hyphen survives only as a decimal point or a minus sign.
const NUMBER_OR_TEXT = /((?:(?:^|\s)-)?\d+(?:\.\d+)?)|(?:(?!\s-\d)\D)+/g;

/** Case, width, accents, curly quotes and katakana, but no punctuation yet. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase().trim();
  const folded = text
    .replace(INVISIBLE, '')
    .replace(/[‘’‛ʼʻ′´]/g, "'")
    .replace(/[‐-―−]/g, '-')
    // Decomposed, a free-standing voicing mark would gain a space and never join its kana.
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    // What a Japanese keyboard gives for the full stop, comma and hyphen keys.
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/(^|[ -~])ー(?=[a-z\d])/g, '$1-');
  return foldKatakana(folded).trim();
}

function withoutPunctuation(text: string): string {
  return text
    .replace(/['`.]/g, '')
    .replace(/&/g, ' and ')
    .replace(/⁄/g, ' ')
    .replace(PUNCTUATION, ' ');
}

/** 'Ｃａｆé-Owner’s' → 'cafe owners', '-1,000.5' → '-1000.5', '？' → '?' */
export function meaningKey(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  const folded = foldText(text);
  const key = folded
    .replace(/(\d)[, ](?=\d{3}(?!\d))/g, '$1')
    .replace(/(?:^|\s)-?\.(?=\d)/g, start => start.replace('.', '0.'))
    .replace(NUMBER_OR_TEXT, (part, number?: string) => number ?? withoutPunctuation(part))
    .replace(/\s+/g, ' ')
    .trim();
  // A meaning that is only punctuation is compared unstripped.
  return key && folded !== '&' ? key : folded;
}

/** 'ﾋﾞｰﾀﾞﾏ', 'bi-dama' and 'ビーだま' → 'びーだま'. What cannot become kana stays. */
export function readingKey(text: string): string {
  if (isAllHiragana(text)) return text;
  // Accents are kept from foldText, so that "tōkyō" is asked again rather than read as ときょ.
  const kana = finishKana(text.replace(INVISIBLE, '').replace(/゛/g, 'ﾞ').replace(/゜/g, 'ﾟ'));
  return foldKatakana(kana).replace(PUNCTUATION, '');
}

/** The keys under which an answer to some other item can find this subject. */
export function answerKeys(subject: SubjectCore): string[] {
  const keys = new Set([
    // A whitelist entry in kana would be taken for a reading.
    ...acceptedMeanings(subject)
      .map(meaningKey)
      .filter(key => !isAllHiragana(key)),
    ...acceptedReadings(subject).map(readingKey),
  ]);
  keys.delete('');
  return [...keys];
}

export function typedKey(question: TypedQuestion, typed: string): string {
  return facetOf(question) === 'meaning' ? meaningKey(typed) : readingKey(typed);
}

export function hasMeaning(meanings: string[], key: string): boolean {
  return meanings.some(meaning => meaningKey(meaning) === key);
}

export function hasReading(readings: string[], key: string): boolean {
  return readings.some(reading => readingKey(reading) === key);
}
