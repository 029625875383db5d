import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void) {
  window.visualViewport?.addEventListener('resize', onChange);
  return () => window.visualViewport?.removeEventListener('resize', onChange);
}

function coveredHeight(): number {
  const viewport = window.visualViewport;
  // A pinch also shrinks the viewport.
  if (!viewport || viewport.scale !== 1) return 0;
  return Math.max(0, Math.floor(window.innerHeight - viewport.height));
}

export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, coveredHeight);
}
