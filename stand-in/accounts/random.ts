/** Numbers from 0 up to 1. */
export type Random = () => number;

/** A linear congruential generator, which is plenty for inventing a past. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
