import { useLayoutEffect, useRef } from 'react';

/** By this long after a card appears, the field has been emptied, and its text is all new. */
const EMPTIED_WITHIN_MS = 1000;

interface Leftover {
  /** What the last card left in the field. */
  old: string;
  /** The field as last reported, with any keys that have followed. */
  field: string;
  until: number;
}

/** A phone's field cannot be emptied while keys keep coming: they follow the last card's text. */
export function useLeftover(turn: number, shown: string) {
  const inField = useRef('');
  const leftover = useRef<Leftover>(null);
  /** Enter has begun the next card, so the field already holds that card's keys. */
  const leaving = useRef(false);
  const begin = (old: string) => (leftover.current = { old, field: old, until: Infinity });

  useLayoutEffect(() => {
    const left = leaving.current ? leftover.current : begin(inField.current);
    if (left) left.until = Date.now() + EMPTIED_WITHIN_MS;
    leaving.current = false;
  }, [turn]);
  useLayoutEffect(() => void (inField.current = shown), [shown]);

  return {
    leave() {
      leaving.current = true;
      begin(shown);
    },
    stay() {
      leaving.current = false;
      leftover.current = null;
    },

    strip(field: string, after: 'key' | 'submit') {
      const left = leftover.current;
      const isStale =
        left &&
        Date.now() < left.until &&
        field.startsWith(left.field) &&
        (after === 'submit' || field !== left.field);
      inField.current = field;
      leftover.current = isStale ? { ...left, field } : null;
      return isStale ? field.slice(left.old.length) : field;
    },
  };
}
