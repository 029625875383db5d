import { useEffect, useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';

/** Props for a scroll view that goes back to its top on each turn. */
export function useScrollToTop(turn: number) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  // In a browser, scrolling lays the page out ahead of the frame, even if nothing moves.
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) ref.current?.scrollTo({ y: 0, animated: false });
    hasScrolled.current = false;
  }, [turn]);
  return { ref, scrollEventThrottle: 16, onScroll: () => void (hasScrolled.current = true) };
}
