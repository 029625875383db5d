import type { ReadingType, SubjectCore } from '../subject';
import { readingKey } from './keys';

export interface ReadingPart {
  character: string;
  kana: string;
  /** Null on kana. */
  type: ReadingType | null;
}

/** 'がっぱ' → 'かっは' */
export function unvoiced(kana: string): string {
  return kana.normalize('NFD').replace(/[\u3099\u309a]/g, '');
}

/** Whether a kanji's reading can sound like this in a word, where it may be voiced or cut to っ. */
function canSoundLike(reading: string, sound: string): boolean {
  const plainStart = (kana: string) => unvoiced(kana.charAt(0)) + kana.slice(1);
  const forms = [reading, reading.replace(/(.)[つちくき]$/, '$1っ')];
  return forms.some(form => form === sound || form === plainStart(sound));
}

/** Shares a word's reading key out among its characters, or gives null if it does not fit them. */
export function splitReading(
  key: string,
  characters: string,
  kanji: SubjectCore[],
): ReadingPart[] | null {
  const written = [...readingKey(characters).replace(/(.)々/gu, '$1$1')];

  const splitFrom = (index: number, rest: string): ReadingPart[] | null => {
    const character = written[index];
    if (character === undefined) return rest ? null : [];
    const readings = kanji.find(subject => subject.characters === character)?.readings;
    for (const { text, type } of readings ?? [{ text: character, type: null }]) {
      const reading = readingKey(text);
      const kana = rest.slice(0, reading.length);
      const others = canSoundLike(reading, kana) && splitFrom(index + 1, rest.slice(kana.length));
      if (others) return [{ character, kana, type }, ...others];
    }
    return null;
  };
  return splitFrom(0, key);
}
