import { useState } from 'react';
import { blankSheet, type Sheet } from '../../domain/practice/sheet';

export interface HeldSheet {
  sheet: Sheet;
  setSheet: (change: (sheet: Sheet) => Sheet) => void;
}

/** A fresh sheet for each turn. Held above the pad, which moves when the device is turned. */
export function useSheet(guide: boolean, turn = 0): HeldSheet {
  const [held, setHeld] = useState({ turn, sheet: blankSheet(guide) });
  const sheetOf = (last: typeof held) => (last.turn === turn ? last.sheet : blankSheet(guide));
  return {
    sheet: sheetOf(held),
    setSheet: change => setHeld(last => ({ turn, sheet: change(sheetOf(last)) })),
  };
}
