/**
 * A stroke is a starting point followed by relative cubic curves. Its numbers are stored as whole
 * steps in a source map's variable-length digits, at about a quarter of the size of the SVG.
 */
export const STEPS_PER_UNIT = 5;

const FIRST_DIGIT = '?'.charCodeAt(0);
const BASE = 32;
const STROKE_SEPARATOR = ',';

/** ASCII, because Hermes doubles the size of a string that holds any other character. */
export const strokesKey = (character: string) =>
  Array.from(character, part => part.codePointAt(0)?.toString(16)).join('+');

function packNumber(steps: number): string {
  let rest = steps < 0 ? -2 * steps - 1 : 2 * steps;
  let digits = '';
  for (; rest >= BASE; rest = Math.floor(rest / BASE)) {
    digits += String.fromCharCode(FIRST_DIGIT + BASE + (rest % BASE));
  }
  return digits + String.fromCharCode(FIRST_DIGIT + rest);
}

function unpackNumbers(digits: string): number[] {
  const numbers: number[] = [];
  let value = 0;
  let place = 1;
  for (let index = 0; index < digits.length; index++) {
    const digit = digits.charCodeAt(index) - FIRST_DIGIT;
    value += (digit % BASE) * place;
    place *= BASE;
    if (digit >= BASE) continue;
    numbers.push((value % 2 ? -(value + 1) / 2 : value / 2) / STEPS_PER_UNIT);
    value = 0;
    place = 1;
  }
  return numbers;
}

export const packStrokes = (strokes: number[][]) =>
  strokes.map(steps => steps.map(packNumber).join('')).join(STROKE_SEPARATOR);

/** Gives an SVG path for each stroke. */
export const unpackStrokes = (packed: string) =>
  packed.split(STROKE_SEPARATOR).map(digits => {
    const [x, y, ...curves] = unpackNumbers(digits);
    return `M${x} ${y}c${curves.join(' ')}`;
  });
