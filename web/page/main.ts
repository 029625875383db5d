/// <reference types="vite/client" />
import { startDatabaseWorker } from '../../src/device/database/openDatabase.web';
import { keepAppearance } from './rememberedAppearance';
import { claimTab } from './tabLock';

// Leaves the first screen the network and the processor to itself.
const OFFLINE_COPY_DELAY_MS = 1000;

// This file stays small, so that SQLite loads in its worker while the screens load here.
async function start() {
  startDatabaseWorker();
  keepAppearance();
  const [isActive, { render }] = await Promise.all([claimTab(), import('./render')]);
  render(isActive);
  setTimeout(() => void import('@fontsource/noto-sans-jp/400.css'));
  if (import.meta.env.PROD) setTimeout(keepOfflineCopy, OFFLINE_COPY_DELAY_MS);
}

function keepOfflineCopy() {
  navigator.serviceWorker
    .register('/serviceWorker.js')
    .catch(error => console.warn('The app could not be saved for offline use.', error));
}

void start();
