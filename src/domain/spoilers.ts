import { toRomaji } from 'wanakana';
import { foldText } from './answers/keys';
import { parseMarkup } from './markup';
import type { SubjectCore } from './subject';

const KANA = /[ぁ-ゖ]/g;

/** As English spells a loan or a name: "toukyou" is "tokyo", and "shinbun" may be "shimbun". */
const loosely = (romaji: string) =>
  romaji.replace(/ou|([aiueo])\1/g, long => long.charAt(0)).replace(/m(?=[bmp])/g, 'n');

/**
 * Whether English text, such as a mnemonic or a note, could give a subject's reading away: it
 * marks a reading, spells one in romaji, or has kana that the prompt does not show.
 */
export function mentionsReading(source: string, subject: SubjectCore): boolean {
  const spans = parseMarkup(source);
  if (spans.some(span => span.highlight === 'reading')) return true;
  const text = foldText(spans.map(span => span.text).join(''));
  const prompt = foldText(subject.characters ?? '');
  if (text.match(KANA)?.some(kana => !prompt.includes(kana))) return true;

  const words = loosely(text).split(/[^a-z]+/);
  return subject.readings.some(reading => {
    const romaji = loosely(toRomaji(reading.text).replace(/[^a-z]/g, ''));
    // A short reading is inside too many English words to count unless it stands alone.
    return romaji.length > 4 ? words.join('').includes(romaji) : words.includes(romaji);
  });
}
