import { meaningKey } from '../answers/keys';
import { readingsOf } from './readingsOf';
import { FENCE, HEADLINE_TERMS, ID_MARK } from './searchEntry';
import { lexiconOf, respellings, type Lexicon } from './spellings';

export const MOST_RESULTS = 60;
/** No term is longer. */
export const LONGEST_QUERY = 100;
/** With this many found as typed, the query is taken to be spelt as meant. */
const ENOUGH_AS_TYPED = 5;
const SHORTEST_INSIDE_A_WORD = 3;
const KANJI = /[々\u3400-\u9fff]/g;

export interface SearchIndex {
  /** The lines of `searchEntry`, in the order in which equally good matches are listed. */
  text: string;
  /** Built at the first query that may hold a typo. */
  lexicon?: Lexicon;
}

/** The ids of the subjects that match, best first. */
export function search(index: SearchIndex, query: string): number[] {
  if (query.length > LONGEST_QUERY) return [];
  const key = meaningKey(query);
  if (!key) return [];
  const { text } = index;
  const found = new Set<number>();

  /** Adds each subject whose line holds the needle, until there are enough. */
  function collect(needle: string, accept?: (at: number) => boolean) {
    for (let at = 0; found.size < MOST_RESULTS && (at = text.indexOf(needle, at)) >= 0;) {
      const end = text.indexOf('\n', at);
      if (!accept || accept(at))
        found.add(Number(text.slice(text.lastIndexOf(ID_MARK, end) + 1, end)));
      at = end;
    }
  }
  const exactly = (term: string) => collect(FENCE + term + FENCE);
  const isHeadline = (at: number) =>
    text.slice(text.lastIndexOf('\n', at) + 1, at).split(FENCE).length <= HEADLINE_TERMS;

  const readings = readingsOf(query);
  const isPresent = text.includes(key);
  if (isPresent) {
    collect(FENCE + key + FENCE, isHeadline);
    exactly(key);
    exactly(`to ${key}`);
  }
  readings.whole.forEach(exactly);
  if (isPresent) {
    collect(FENCE + key);
    collect(` ${key}`);
  }
  for (const reading of readings.begun) collect(FENCE + reading);
  // Inside a word, a letter or two match everything, and digits would match ids.
  const isEnglish = /^[ -~]+$/.test(key);
  const isNumber = /^\d+$/.test(key);
  if (isPresent && !isNumber && (!isEnglish || key.length >= SHORTEST_INSIDE_A_WORD)) collect(key);

  if (found.size >= ENOUGH_AS_TYPED) return [...found];
  if (isEnglish && !isNumber) {
    const meant = respellings(key, (index.lexicon ??= lexiconOf(text)));
    for (const phrase of meant) {
      exactly(phrase);
      exactly(`to ${phrase}`);
    }
    if (found.size < ENOUGH_AS_TYPED) meant.forEach(phrase => collect(phrase));
  } else if (found.size === 0) {
    // An inflected word or a phrase: its kanji are the next best thing.
    new Set(key.match(KANJI)?.slice(0, 6)).forEach(exactly);
  }
  return [...found];
}
