import type { WordEntry } from './entry';

/** Whether a word's reading has the given sound at the place where the kanji stands. */
export function isHeardIn(word: WordEntry, kanji: string, sound: string): boolean {
  const [said] = word.readings;
  if (word.text === kanji) return said === sound;
  if (word.text.startsWith(kanji)) return said.startsWith(sound);
  return word.text.endsWith(kanji) ? said.endsWith(sound) : said.includes(sound);
}
