import { foldText, readingKey } from '../answers/keys';
import { isAllHiragana } from '../kana/isAllHiragana';

const LONG_VOWELS: Record<string, string> = { ā: 'aa', ī: 'ii', ū: 'uu', ē: 'ei', ō: 'ou' };
const UNFINISHED_SYLLABLE = /[bcdfghj-np-tv-z]{1,3}$/;

/**
 * The readings that romaji may spell. As typed on a keyboard, 女 is "onnna", but in a book it is
 * "onna", so both are tried. `begun` leaves out a last syllable that is still being typed.
 */
export function readingsOf(query: string): { whole: string[]; begun: string[] } {
  const romaji = foldText(
    query
      .normalize('NFC')
      .toLowerCase()
      .replace(/[āīūēō]/g, vowel => LONG_VOWELS[vowel] ?? vowel),
  );
  const whole = spell(romaji);
  const begun = romaji.replace(UNFINISHED_SYLLABLE, '');
  return { whole, begun: begun === romaji ? whole : [...whole, ...spell(begun)] };
}

// Both ways go through one conversion: wanakana rebuilds its tables whenever its options change.
function spell(romaji: string): string[] {
  const asInABook = romaji.replace(/ /g, '').replace(/nn(?=[aiueoy])/g, "n'n");
  return [...new Set([romaji, asInABook])].map(readingKey).filter(kana => isAllHiragana(kana));
}
