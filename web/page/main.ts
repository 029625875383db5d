/// <reference types="vite/client" />
import { startDatabaseWorker } from '../../src/device/database/openDatabase.web';
import './font.css';
import { keepAppearance } from './rememberedAppearance';
import { claimTab } from './tabLock';

// These leave the first screen the network and the processor to itself.
const OFFLINE_COPY_DELAY_MS = 1000;
const FONTS_DELAY_MS = 3000;

// This file stays small, so that SQLite loads in its worker while the screens load here.
async function start() {
  startDatabaseWorker();
  keepAppearance();
  const [isActive, { render }] = await Promise.all([claimTab(), import('./render')]);
  render(isActive);
  setTimeout(loadFonts, FONTS_DELAY_MS);
  if (import.meta.env.PROD) setTimeout(keepOfflineCopy, OFFLINE_COPY_DELAY_MS);
}

/** Readies the font before a card needs it, and names the pieces that hold its rarer characters. */
function loadFonts() {
  // Without them, the system's font is used.
  void Promise.allSettled([
    document.fonts.load('1em NotoSansJP'),
    import('@fontsource/noto-sans-jp/400.css'),
  ]);
}

function keepOfflineCopy() {
  navigator.serviceWorker
    .register('/serviceWorker.js')
    .catch(error => console.warn('The app could not be saved for offline use.', error));
}

void start();
