import { JAPANESE_FONT } from './japanese';

const KEPT_MS = 3000;

// A live region is heard only if it was in the page before it changed.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
Object.assign(region.style, {
  position: 'fixed',
  top: '0',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
  // Unseen text is still laid out, and each new kanji would be sought among the system's fonts.
  fontFamily: JAPANESE_FONT.fontFamily,
  whiteSpace: 'nowrap',
  contain: 'strict',
});

export function announce(text: string): void {
  // A new node each time, so that the same words are said again.
  const line = region.appendChild(document.createElement('div'));
  line.textContent = text;
  setTimeout(() => line.remove(), KEPT_MS);
}
