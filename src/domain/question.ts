import type { Facet } from './subject';

/**
 * - `meaning`, `reading`: see the item, give that half of it.
 * - `listening`: hear the word, give its meaning.
 * - `reverse`: see the English, give the reading.
 */
export type TypedQuestion = Facet | 'listening' | 'reverse';

/** `writing`: see the meaning and reading, draw the kanji. */
export type Question = TypedQuestion | 'writing';

/** Which half of an item the answer is. */
export function facetOf(question: TypedQuestion): Facet {
  return question === 'meaning' || question === 'listening' ? 'meaning' : 'reading';
}
