import { acceptedMeanings } from './acceptedAnswers';
import type { Attempt } from './attempt';
import { editDistance } from './editDistance';
import { meaningKey } from './keys';
import { changesNumberWord, sameDigits } from './numbers';

/** How many edits an expected meaning of this length forgives. */
export function tolerance(length: number): number {
  if (length <= 3) return 0;
  if (length <= 5) return 1;
  if (length <= 7) return 2;
  return Math.floor(length / 7) + 2;
}

interface NearMiss {
  /** The accepted meaning, as stored. */
  text: string;
  key: string;
  distance: number;
}

const unspaced = (key: string) => key.replace(/ /g, '');

/** The edits between two keys, or Infinity beyond the limit. Spacing alone counts as half of one. */
function distanceBetween(typed: string, expected: string, limit: number): number {
  return unspaced(typed) === unspaced(expected) ? 0.5 : editDistance(typed, expected, limit);
}

function typoDistance(typed: string, expected: string): number {
  const distance = distanceBetween(typed, expected, tolerance(expected.length));
  if (distance === Infinity || !sameDigits(typed, expected)) return Infinity;
  // One key from "sixty" to "sixth" may be a slip, which the rule for different words asks again.
  return distance > 1 && changesNumberWord(typed, expected) ? Infinity : distance;
}

/** The accepted meanings of which the key may be a typo, nearest first. */
export function nearMisses({ subject, synonyms }: Attempt, typed: string): NearMiss[] {
  const barred = subject.blacklist.map(meaningKey);
  return acceptedMeanings(subject, synonyms)
    .map(text => {
      const key = meaningKey(text);
      return { text, key, distance: typoDistance(typed, key) };
    })
    .filter(
      ({ key, distance }) =>
        distance !== Infinity &&
        !barred.includes(key) &&
        !barred.some(bar => distanceBetween(typed, bar, distance) < distance),
    )
    .sort((a, b) => a.distance - b.distance);
}

/** Each ending of a singular, and what it becomes. */
const PLURALS: [RegExp, string][] = [
  // "News" is no plural of "new".
  [/^(?!new$).*[^s]$/, '$&s'],
  [/(s|x|z|ch|sh|o)$/, '$1es'],
  [/y$/, 'ies'],
  [/fe?$/, 'ves'],
  [/man$/, 'men'],
];

function isPluralOf(plural: string, singular: string): boolean {
  return PLURALS.some(
    ([ending, replacement]) =>
      ending.test(singular) && singular.replace(ending, replacement) === plural,
  );
}

/** Whether two keys differ only in spacing or plurals. */
export function isSameWording(a: string, b: string): boolean {
  if (unspaced(a) === unspaced(b)) return true;
  const others = b.split(' ');
  const words = a.split(' ');
  return (
    words.length === others.length &&
    words.every((word, index) => {
      const other = others[index] ?? '';
      return word === other || isPluralOf(word, other) || isPluralOf(other, word);
    })
  );
}
