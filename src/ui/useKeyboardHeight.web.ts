import { useSyncExternalStore } from 'react';

// Measuring forces a layout, so it is done when the viewport changes and not at every render.
let covered = 0;

function subscribe(onChange: () => void) {
  function measure() {
    covered = coveredHeight();
    onChange();
  }
  window.visualViewport?.addEventListener('resize', measure);
  return () => window.visualViewport?.removeEventListener('resize', measure);
}

function coveredHeight(): number {
  const viewport = window.visualViewport;
  // A pinch also shrinks the viewport.
  if (!viewport || viewport.scale !== 1) return 0;
  return Math.max(0, Math.floor(window.innerHeight - viewport.height));
}

export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, () => covered);
}
