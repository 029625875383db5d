import { HOUR } from '../time';
import { bestCase } from './bestCase';
import type { Habits } from './habits';
import { climbOf, type Level } from './level';
import { levelSimulator } from './simulation';
import { quantile } from './statistics';

const FUTURES = 200;

export interface LikelyDate {
  /** The level-up is as likely before this as after it. */
  at: number;
  /** It comes between these two in four futures out of five. */
  earliest: number;
  latest: number;
}

/**
 * Plays the rest of the level many times as this learner would. It yields after each future, so
 * that the caller can spread the work between frames. Null where the best case has no date.
 */
export function* likelyDate(
  level: Level,
  habits: Habits,
  now: number,
): Generator<void, LikelyDate | null> {
  const best = bestCase(level, now);
  if (!('at' in best)) return null;
  const playFuture = levelSimulator(climbOf(level), habits, now);
  const hours: number[] = [];
  for (let future = 0; future < FUTURES; future++) {
    yield;
    hours.push(playFuture(future));
  }
  const hourAt = (share: number) => (quantile(hours, share) ?? 0) * HOUR;
  return {
    at: Math.max(best.at, hourAt(0.5)),
    earliest: Math.max(best.at, hourAt(0.1)),
    latest: hourAt(0.9) + HOUR,
  };
}
