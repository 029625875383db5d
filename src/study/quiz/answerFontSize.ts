/** Safari zooms in on a field whose text is smaller than the least. */
const SIZE = { least: 16, usual: 22 };
/** The margins, the mark and the button. */
const BESIDE_FIELD = 150;
/** Of a kana's width. */
const LETTER_WIDTH = 0.55;

/** Shrinks a long answer, so that all of it is in view when it is marked. */
export function answerFontSize(text: string, screenWidth: number): number {
  const ems = [...text].reduce((sum, key) => sum + (key <= '~' ? LETTER_WIDTH : 1), 0);
  const fitting = Math.floor((screenWidth - BESIDE_FIELD) / ems);
  return Math.max(SIZE.least, Math.min(SIZE.usual, fitting));
}
