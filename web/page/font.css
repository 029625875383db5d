/*
 * The common characters as one file, under the name that the font has on Android. In pieces, most
 * cards would wait for one, and each arrival would lay out all Japanese text again.
 */
@font-face {
  font-family: NotoSansJP;
  font-display: swap;
  src: url('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2');
}
