import { useDeferredValue, type ReactNode } from 'react';

/** Shows changes a moment after its parent does, so that the mark and the next card come first. */
export function Trailing({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
