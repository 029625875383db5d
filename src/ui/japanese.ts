import { Platform, type TextStyle } from 'react-native';
import { browserProps } from './browserProps';

/**
 * Without a named font, Android may draw the Chinese form of a kanji. Only the regular weight is
 * bundled: asked for another, Android leaves the font and a browser smears the strokes.
 */
export const JAPANESE_FONT = Platform.select<TextStyle>({
  ios: { fontFamily: 'Hiragino Sans' },
  android: { fontFamily: 'NotoSansJP', fontWeight: '400', includeFontPadding: false },
  default: {
    fontFamily: 'NotoSansJP, NotoSansJPRare, "Hiragino Sans", "Yu Gothic", sans-serif',
    fontWeight: '400',
  },
});

/** Tells the browser and screen readers the language. */
export const JAPANESE_PROPS = browserProps({ lang: 'ja' }) ?? { accessibilityLanguage: 'ja' };

// Radicals, kana, kanji and their punctuation; full-width forms; kanji beyond U+FFFF.
const JAPANESE_RUN =
  /((?:[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]|[\uD840-\uD8BF][\uDC00-\uDFFF])+)/;

/** Alternate runs: the even ones are not Japanese and may be empty, the odd ones are. */
export function splitJapanese(text: string): string[] {
  return text.split(JAPANESE_RUN);
}
