const SMALL_WORDS = new Set('a an and as at by for from in of on or the to with'.split(' '));
const LONGEST = 28;
const MOST_WORDS = 4;
// Notes about a word rather than meanings of it, and glosses with a blank to fill.
const CLUTTER = /radical|counter for|kokuji|\b(etc|e\.g|i\.e|esp|suffix|prefix|sign of)\b|\.\./i;

function titleCase(text: string): string {
  return text.replace(/[^ -]+/g, (word, at: number) => {
    const isInside = at > 0 && at + word.length < text.length;
    return isInside && SMALL_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** A dictionary gloss as something that a learner could type, or null if it is no such thing. */
export function answerable(gloss: string): string | null {
  const bare = gloss
    .replace(/\((?:[^()]|\([^()]*\))*\)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const fits = bare.length <= LONGEST && bare.split(' ').length <= MOST_WORDS;
  const isPlain = /^[a-z0-9][a-z0-9 '-]*[a-z0-9]$|^I$/i.test(bare) && !CLUTTER.test(bare);
  return fits && isPlain ? titleCase(bare) : null;
}

const SHOWN = 3;
const WHITELISTED = 5;

/** Shows the first few answers and quietly accepts some more. Null if there are none. */
export function meaningsFrom(shown: string[], further: string[] = []) {
  const [primary, ...others] = new Set(shown);
  if (primary === undefined) return null;
  const meanings: [string, ...string[]] = [primary, ...others.slice(0, SHOWN - 1)];
  const all = [...new Set([...shown, ...further])];
  const whitelist = all.slice(meanings.length, meanings.length + WHITELISTED);
  // "Fair" is two slips from "Unfair", which a tolerant marker would otherwise let through.
  const blacklist = meanings
    .flatMap(
      meaning => /^Un(?!der|i)([a-z]{4,}(?:ed|ly|ble|al|ant|ary|ain))$/.exec(meaning)?.[1] ?? [],
    )
    .map(titleCase)
    .filter(opposite => !all.includes(opposite));
  return {
    meanings,
    ...(whitelist.length > 0 && { whitelist }),
    ...(blacklist.length > 0 && { blacklist }),
  };
}
