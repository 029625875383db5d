import { editDistance } from '../answers/editDistance';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST_CORRECTED = 3;
const MOST_PHRASES = 6;
const SHORTEST_WITH_TWO_TYPOS = 7;

/** The words of a text, for telling what a misspelt one was meant to be. */
export interface Lexicon {
  words: Set<string>;
  /** Each word after a space, to be scanned for a beginning. */
  spaced: string;
}

export function lexiconOf(text: string): Lexicon {
  const words = new Set(text.match(/[a-z]{3,}/g));
  return { words, spaced: ` ${[...words].join(' ')} ` };
}

/** Trying every single edit is a few hundred look-ups, however many words there are. */
function oneEditAway(word: string, { words }: Lexicon): string[] {
  const found = new Set<string>();
  const attempt = (candidate: string) => words.has(candidate) && found.add(candidate);
  for (let at = 0; at <= word.length; at++) {
    const head = word.slice(0, at);
    const tail = word.slice(at);
    const rest = tail.slice(1);
    attempt(head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    attempt(head + rest);
    for (const letter of LETTERS) {
      attempt(head + letter + tail);
      attempt(head + letter + rest);
    }
  }
  found.delete(word);
  return [...found];
}

function wordsBeginning(start: string, { spaced }: Lexicon): string[] {
  const found = [];
  for (let at = spaced.indexOf(` ${start}`); at >= 0; at = spaced.indexOf(` ${start}`, at + 1)) {
    found.push(spaced.slice(at + 1, spaced.indexOf(' ', at + 1)));
  }
  return found;
}

function corrections(word: string, lexicon: Lexicon): string[] {
  if (word.length < SHORTEST_CORRECTED) return [];
  const near = oneEditAway(word, lexicon);
  if (near.length > 0 || word.length < SHORTEST_WITH_TWO_TYPOS || lexicon.words.has(word))
    return near;
  return wordsBeginning(word.slice(0, 3), lexicon).filter(
    other => editDistance(word, other, 2) <= 2,
  );
}

/** What a phrase may have been meant to be: 'to recieve' → ['to receive', 'to relieve'] */
export function respellings(phrase: string, lexicon: Lexicon): string[] {
  const words = phrase.split(' ');
  const unknown = words.filter(
    word => word.length >= SHORTEST_CORRECTED && !lexicon.words.has(word),
  );
  // With every word a real one, any of them may be the slip: "form" for "from".
  if (unknown.length === 0) {
    return words
      .flatMap((word, index) =>
        corrections(word, lexicon).map(fixed =>
          words.map((other, at) => (at === index ? fixed : other)).join(' '),
        ),
      )
      .slice(0, MOST_PHRASES);
  }
  return words.reduce(
    (phrases, word) => {
      const fixes = unknown.includes(word) ? corrections(word, lexicon) : [];
      const choices = fixes.length > 0 ? fixes : [word];
      return phrases
        .flatMap(start => choices.map(choice => `${start} ${choice}`.trim()))
        .slice(0, MOST_PHRASES);
    },
    [''],
  );
}
