/** Levels before this one hold only what written/ gives them. */
export const FIRST_FILLED_LEVEL = 5;

const LAST_LEVEL = 60;

export const FILLED_LEVELS = Array.from(
  { length: LAST_LEVEL - FIRST_FILLED_LEVEL + 1 },
  (_, index) => FIRST_FILLED_LEVEL + index,
);
