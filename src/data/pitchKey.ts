import { toHiragana } from 'wanakana';

const bare = (text: string) => text.normalize('NFKC').replace(/[〜~\s]/g, '');
const fold = (text: string) => toHiragana(text, { passRomaji: true, convertLongVowelMark: false });

/** Readings are folded to hiragana. Spellings are not, since カキ and かき are different words. */
export function pitchKey(characters: string, reading: string): string {
  const written = bare(characters);
  const spoken = fold(bare(reading));
  return fold(written) === spoken ? written : `${written}:${spoken}`;
}
