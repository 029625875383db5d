/// <reference types="vite/client" />
import { startDatabaseWorker } from '../../src/device/database/openDatabase.web';
import './font.css';
import { keepAppearance } from './rememberedAppearance';
import { claimTab } from './tabLock';

// These leave the first screen the network and the processor to itself.
const OFFLINE_COPY_DELAY_MS = 1000;
const FONT_DELAY_MS = 3000;

// This file stays small, so that SQLite loads in its worker while the screens load here.
async function start() {
  startDatabaseWorker();
  keepAppearance();
  declareRareCharacters();
  const [isActive, { render }] = await Promise.all([claimTab(), import('./render')]);
  render(isActive);
  setTimeout(readyFont, FONT_DELAY_MS);
  if (import.meta.env.PROD) setTimeout(keepOfflineCopy, OFFLINE_COPY_DELAY_MS);
}

// If either of these two fails, the system's font is used.

/** This fetches no font. Any later, it would have all of the text on screen laid out again. */
function declareRareCharacters() {
  import('@fontsource/noto-sans-jp/400.css').catch(() => {});
}

/** Loads the common characters before a card needs them. */
function readyFont() {
  document.fonts.load('1em NotoSansJP').catch(() => {});
}

function keepOfflineCopy() {
  navigator.serviceWorker
    .register('/serviceWorker.js')
    .catch(error => console.warn('The app could not be saved for offline use.', error));
}

void start();
