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
/** Gathering more lines than this costs more than the scans that it saves. */
const MOST_LINES_GATHERED = 1000;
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
  const found = new Set<number>();
  const narrowed = new Map<string, string>();

  /** Adds each subject whose line holds the term between these two, until there are enough. */
  function collect(before: string, term: string, after = '', accept?: typeof isHeadline) {
    if (found.size >= MOST_RESULTS) return;
    const text = narrowed.get(term) ?? linesWith(term, index.text);
    narrowed.set(term, text);
    const needle = before + term + after;
    for (let at = 0; found.size < MOST_RESULTS && (at = text.indexOf(needle, at)) >= 0;) {
      const end = text.indexOf('\n', at);
      if (!accept || accept(text, at))
        found.add(Number(text.slice(text.lastIndexOf(ID_MARK, end) + 1, end)));
      at = end;
    }
  }
  const exactly = (term: string) => collect(FENCE, term, FENCE);
  const asVerb = (term: string) => collect(`${FENCE}to `, term, FENCE);
  const anywhere = (term: string) => collect('', term);

  const readings = readingsOf(query);
  collect(FENCE, key, FENCE, isHeadline);
  exactly(key);
  asVerb(key);
  readings.whole.forEach(exactly);
  collect(FENCE, key);
  collect(' ', key);
  for (const reading of readings.begun) collect(FENCE, reading);
  // Inside a word, a letter or two match everything, and digits would match ids.
  const isEnglish = /^[ -~]+$/.test(key);
  const isNumber = /^\d+$/.test(key);
  if (!isNumber && (!isEnglish || key.length >= SHORTEST_INSIDE_A_WORD)) anywhere(key);

  if (found.size >= ENOUGH_AS_TYPED) return [...found];
  if (isEnglish && !isNumber) {
    const meant = respellings(key, (index.lexicon ??= lexiconOf(index.text)));
    for (const phrase of meant) {
      exactly(phrase);
      asVerb(phrase);
    }
    if (found.size < ENOUGH_AS_TYPED) meant.forEach(anywhere);
  } else if (found.size === 0) {
    // An inflected word or a phrase: its kanji are the next best thing.
    new Set(key.match(KANJI)?.slice(0, 6)).forEach(exactly);
  }
  return [...found];
}

const lineStart = (text: string, at: number) => text.lastIndexOf('\n', at) + 1;

function isHeadline(text: string, at: number): boolean {
  return text.slice(lineStart(text, at), at).split(FENCE).length <= HEADLINE_TERMS;
}

/** One scan of the whole text then serves every way of matching a term. Too many lines: all of them. */
function linesWith(term: string, text: string): string {
  const lines = [];
  for (let at = 0; (at = text.indexOf(term, at)) >= 0;) {
    if (lines.length === MOST_LINES_GATHERED) return text;
    const end = text.indexOf('\n', at) + 1;
    lines.push(text.slice(lineStart(text, at), end));
    at = end;
  }
  return lines.join('');
}
