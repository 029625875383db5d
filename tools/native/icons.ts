// Draws every icon and launch image from mark.ts: `npx tsx tools/native/icons.ts`. Needs Chromium.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  CHARACTER,
  GRID,
  MARK,
  markSvg,
  PALETTES,
  type Ground,
  type Palette,
  type Stroke,
} from './mark';

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/KanjiVocabularyStudy/Images.xcassets';
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const { light, dark } = PALETTES;

const PICTURES: [file: string, pixels: number, palette: Palette, ground: Ground][] = [
  ['assets/icon-192.png', 192, light, 'square'],
  ['assets/icon-512.png', 512, light, 'square'],
  [`${CATALOGUE}/AppIcon.appiconset/light.png`, 1024, light, 'square'],
  [`${CATALOGUE}/AppIcon.appiconset/dark.png`, 1024, dark, 'none'],
  [`${CATALOGUE}/LaunchMark.imageset/light.png`, 600, light, 'none'],
  [`${CATALOGUE}/LaunchMark.imageset/dark.png`, 600, dark, 'none'],
];
for (const [density, pixels] of Object.entries(DENSITIES)) {
  PICTURES.push(
    [`${RES}/mipmap-${density}/ic_launcher.png`, pixels, light, 'rounded'],
    [`${RES}/mipmap-${density}/ic_launcher_round.png`, pixels, light, 'round'],
  );
}

function write(file: string, content: string | Buffer) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

/** An Android vector drawable of the square of side `shown` whose top left corner is at `from`. */
function drawable(
  strokes: Stroke[],
  colourOf: (stroke: Stroke) => string,
  { dp = GRID, shown = GRID, from = [0, 0] as [number, number] } = {},
) {
  const paths = strokes.map(
    stroke =>
      `    <path android:pathData="${stroke.path}" android:strokeColor="${colourOf(stroke)}" android:strokeWidth="${stroke.width}" android:strokeLineCap="round" android:strokeLineJoin="round" />`,
  );
  return `<!-- Drawn by tools/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${shown}" android:viewportHeight="${shown}">
  <group android:translateX="${-from[0]}" android:translateY="${-from[1]}">
${paths.join('\n')}
  </group>
</vector>
`;
}

function writeVectors() {
  const white = () => '#FFFFFF';
  const inColour = (palette: Palette) => (stroke: Stroke) => palette[stroke.colour];
  write('assets/icon.svg', markSvg(light, 'rounded'));
  write(`${RES}/drawable/ic_launcher_foreground.xml`, drawable(MARK, inColour(light)));
  write(`${RES}/drawable/ic_launcher_monochrome.xml`, drawable(MARK, white));
  write(
    `${RES}/drawable/ic_notification.xml`,
    drawable(CHARACTER, white, { dp: 24, shown: 50, from: [29, 23] }),
  );
  write(`${RES}/drawable/launch_mark.xml`, drawable(MARK, inColour(light), { dp: 288 }));
  write(`${RES}/drawable-night/launch_mark.xml`, drawable(MARK, inColour(dark), { dp: 288 }));
}

async function writePictures() {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const [file, pixels, palette, ground] of PICTURES) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<body style="margin:0;display:grid">${markSvg(palette, ground)}`);
      // The App Store refuses an icon with an alpha channel.
      write(file, await page.screenshot({ omitBackground: ground !== 'square' }));
    }
  } finally {
    await browser.close();
  }
}

writeVectors();
void writePictures();
