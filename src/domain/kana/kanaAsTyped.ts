import { toKana } from 'wanakana';

const OPTIONS = {
  IMEMode: 'toHiragana',
  convertLongVowelMark: false,
  // Hepburn spellings that wanakana lacks.
  customKanaMapping: {
    tcha: 'っちゃ',
    tchi: 'っち',
    tchu: 'っちゅ',
    tche: 'っちぇ',
    tcho: 'っちょ',
    dzu: 'づ',
  },
} as const;

// Each run converts alone, so an n typed in the middle of a word still waits for its vowel.
const ROMAJI_RUN = /[a-z][a-z' ]*/g;
// wanakana recurses once per letter, so a pasted page would overflow the stack.
const LONGEST_RUN = 200;

/**
 * Converts the finished syllables and leaves the rest, so it can run after every key.
 * 'としょka' → 'としょか', 'SAN' → 'さn', 'bi-' → 'びー'
 */
export function kanaAsTyped(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[-‐-―−]/g, 'ー')
    .replace(ROMAJI_RUN, run => (run.length > LONGEST_RUN ? run : toKana(run, OPTIONS)));
}
