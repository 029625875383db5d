/** The app's mark: 字, "character", over a line in the colours of the three kinds of subject. */

import { THEMES } from '../../src/ui/tokens';

const { light, dark } = THEMES;

export const PALETTES = {
  light: { paper: light.colors.background, ink: light.colors.ink, ...light.fills },
  dark: {
    paper: dark.colors.background,
    ink: dark.colors.ink,
    radical: dark.colors.radical,
    kanji: dark.colors.kanji,
    vocabulary: dark.colors.vocabulary,
  },
};

export type Palette = typeof PALETTES.light;

export interface Stroke {
  path: string;
  width: number;
  colour: keyof Palette;
}

/** Android's adaptive grid. Launchers show the middle 72, and never crop a circle of 66. */
export const GRID = 108;

export const CHARACTER: Stroke[] = [
  'M54,28.5 V34',
  'M36.5,41.5 V34.5 H71.5 V41.5',
  'M44.5,42.5 H63 L54.5,49.5 V64.5 Q54.5,68 51,68 H47.5',
  'M36,55.5 H72',
].map(path => ({ path, width: 4.4, colour: 'ink' }));

export const MARK: Stroke[] = [
  ...CHARACTER,
  { path: 'M37.5,77.5 H41', width: 3.6, colour: 'radical' },
  { path: 'M46.2,77.5 H53', width: 3.6, colour: 'kanji' },
  { path: 'M58.2,77.5 H70.5', width: 3.6, colour: 'vocabulary' },
];

export type Ground = 'none' | 'square' | 'rounded' | 'round';

const SHOWN = 76;
const CORNERS = { square: 0, rounded: 17, round: SHOWN / 2 };

export function markSvg(palette: Palette, ground: Ground): string {
  const edge = (GRID - SHOWN) / 2;
  const paper =
    ground === 'none'
      ? ''
      : `<rect x="${edge}" y="${edge}" width="${SHOWN}" height="${SHOWN}" rx="${CORNERS[ground]}" fill="${palette.paper}"/>`;
  const strokes = MARK.map(
    ({ path, width, colour }) =>
      `<path d="${path}" stroke="${palette[colour]}" stroke-width="${width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${edge} ${edge} ${SHOWN} ${SHOWN}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paper}${strokes.join('')}</svg>\n`;
}
