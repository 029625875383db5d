import type { SubjectKind } from '../domain/subject';

export type Scheme = 'light' | 'dark';

/** A colour for text and icons. `onFill` goes on a subject's fill, and `onInk` on ink. */
export type Tone =
  'ink' | 'muted' | SubjectKind | 'correct' | 'wrong' | 'retry' | 'onFill' | 'onInk';

type Ground = 'background' | 'surface' | 'raised';

export interface Theme {
  scheme: Scheme;
  colors: Record<Ground | Tone | 'line' | 'outline' | 'scrim', string>;
  /** Each kind's colour as a ground for white text. */
  fills: Record<SubjectKind, string>;
}

export const THEMES: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F6F4EF',
      surface: '#FFFFFF',
      raised: '#ECE9E2',
      ink: '#1C1B20',
      muted: '#615E68',
      line: '#DEDAD1',
      outline: '#85818B',
      scrim: '#1C1B2099',
      radical: '#0A62AD',
      kanji: '#B81465',
      vocabulary: '#6D2EC4',
      correct: '#15733F',
      wrong: '#C22D2D',
      retry: '#855400',
      onFill: '#FFFFFF',
      onInk: '#FFFFFF',
    },
    fills: { radical: '#0A6BBD', kanji: '#C8186E', vocabulary: '#7635D0' },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#121116',
      surface: '#1D1C23',
      raised: '#2A2832',
      ink: '#F2F0F5',
      muted: '#A9A5B2',
      line: '#34323D',
      outline: '#7A7685',
      scrim: '#000000B3',
      radical: '#6DB8F7',
      kanji: '#FF86BC',
      vocabulary: '#C3A1FA',
      correct: '#5BD08F',
      wrong: '#FF8C85',
      retry: '#F0B957',
      onFill: '#FFFFFF',
      onInk: '#121116',
    },
    fills: { radical: '#0F5C9C', kanji: '#A3165C', vocabulary: '#5F30A8' },
  },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, pill: 999 } as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;

export const WIDE_FROM = 768;

/** `readable` keeps a line of text near 70 characters, and `wide` holds two columns. */
export const CONTENT_WIDTH = { readable: 600, wide: 1080 } as const;

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  heading: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  large: { fontSize: 20, lineHeight: 28, fontWeight: '400' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 48, lineHeight: 54, fontWeight: '700', letterSpacing: -1 },
} as const;
export type TextVariant = keyof typeof typeScale;
