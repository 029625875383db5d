import { useCallback, useState } from 'react';

export interface Ticks {
  ticked: ReadonlySet<number>;
  /** Ticks them all, or if they all are, unticks them. */
  toggleAll: (ids: number[]) => void;
  toggle: (id: number) => void;
}

export function useTicks(): Ticks {
  const [ticked, setTicked] = useState<ReadonlySet<number>>(new Set());
  const toggleAll = useCallback((ids: number[]) => {
    setTicked(before => {
      const after = new Set(before);
      const change = ids.every(id => before.has(id)) ? 'delete' : 'add';
      for (const id of ids) after[change](id);
      return after;
    });
  }, []);
  return { ticked, toggleAll, toggle: useCallback(id => toggleAll([id]), [toggleAll]) };
}
