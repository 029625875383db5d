import { editDistance } from './editDistance';

const NUMBER_WORDS = new Set(
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
  hundred thousand million billion trillion once twice thrice half both
  first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth thirtieth fortieth
  fiftieth sixtieth seventieth eightieth ninetieth hundredth thousandth millionth billionth`.split(
    /\s+/,
  ),
);

const digitsOf = (key: string) => key.match(/-?\d+(?:\.\d+)?/g)?.join(' ') ?? '';

/** "Millions" counts as "million", but the pronoun in "ones own" is no number. */
const asNumberWord = (word: string) => word.replace(/(dred|sand|llion)s$/, '$1');

const numberWordsOf = (key: string) =>
  key
    .split(' ')
    .map(asNumberWord)
    .filter(word => NUMBER_WORDS.has(word));

/** "fir3": on a full keyboard the digits lie just above the letters. */
function hasStrayDigit(typed: string): boolean {
  return digitsOf(typed).length === 1 && /[a-z]\d|\d(?!(?:st|nd|rd|th)\b)[a-z]/.test(typed);
}

/** Whether both keys hold the same numbers in digits. */
export function sameDigits(typed: string, expected: string): boolean {
  const wanted = digitsOf(expected);
  if (digitsOf(typed) === wanted) return true;
  return wanted === '' && hasStrayDigit(typed) && numberWordsOf(expected).length === 0;
}

/** Whether a spelt number is changed, added, moved or left out. A misspelt one is none of these. */
export function changesNumberWord(typed: string, expected: string): boolean {
  const wanted = numberWordsOf(expected);
  if (wanted.length === 0) return false;
  let next = 0;
  for (const word of numberWordsOf(typed)) {
    next = wanted.indexOf(word, next) + 1;
    if (next === 0) return true;
  }
  const words = expected.split(' ');
  const distance = editDistance(typed, expected);
  return words.some((word, index) => {
    // "Hundred Million" is "One Hundred Million".
    if (!NUMBER_WORDS.has(word) || (word === 'one' && index === 0)) return false;
    const without = words.filter((_, other) => other !== index).join(' ');
    return editDistance(typed, without) < distance;
  });
}
