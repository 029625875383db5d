const cancel = (event: TouchEvent) => event.preventDefault();

/**
 * `touch-action: none` stops the scrolling, but Chromium still ends a quick stroke with an unseen
 * fling, and spends the next tap on stopping it. A cancelled move starts none. React's own touch
 * listeners are passive, and cannot cancel.
 */
export function ownTouches(view: HTMLElement | null): void {
  view?.addEventListener('touchmove', cancel, { passive: false });
}
