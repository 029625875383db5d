import type { LevelProgression, Reset } from '../progress';
import { DAY } from '../time';
import { quantile } from './statistics';

/** A stay this many times the median holds a break. Smaller sets more stays aside. */
const BREAK_RATIO = 3;
/** So does one of more days than this, even when there is nothing to compare it with. */
const BREAK_DAYS = 120;
/** The levels up to this one have shorter intervals. */
const LAST_FAST_LEVEL = 2;
/** The typical pace is that of this many of the latest levels. */
const RECENT_LEVELS = 10;

export interface Stay {
  level: number;
  days: number;
  /** `break` is a finished level that took far too long to have been spent studying. */
  kind: 'finished' | 'break' | 'current';
}

export interface Pace {
  /** In order of level. Levels of which the service has no record are absent. */
  stays: Stay[];
  /** Null until a level has been finished without a break. */
  typicalDays: number | null;
}

export interface LevelHistory {
  level: number;
  progressions: LevelProgression[];
  resets: Reset[];
}

/** The latest stay on each level that no reset has wiped. */
function standingStays({ level: current, progressions, resets }: LevelHistory, now: number) {
  const spans = new Map<number, { from: number; passedAt: number | null }>();
  for (const { level, unlockedAt: from, passedAt, abandonedAt } of progressions) {
    if (from === null || level > current) continue;
    // A reset's new stay may be stamped just before the reset is, so it must have ended to be wiped.
    const endedAt = passedAt ?? Infinity;
    const wiped = resets.some(
      ({ targetLevel, confirmedAt }) =>
        level >= targetLevel && confirmedAt !== null && endedAt < confirmedAt,
    );
    if (wiped || abandonedAt !== null) continue;
    if (from > (spans.get(level)?.from ?? -Infinity)) spans.set(level, { from, passedAt });
  }
  return [...spans]
    .flatMap(([level, { from, passedAt }]): Stay[] => {
      const open = passedAt === null && level === current;
      const until = open ? now : (passedAt ?? spans.get(level + 1)?.from);
      if (until === undefined) return [];
      return [
        { level, days: Math.max(0, until - from) / DAY, kind: open ? 'current' : 'finished' },
      ];
    })
    .sort((a, b) => a.level - b.level);
}

/** The lengths of the finished stays, without the fast levels once there are others. */
function comparableDays(stays: Stay[]): number[] {
  const finished = stays.filter(stay => stay.kind === 'finished');
  const ordinary = finished.filter(stay => stay.level > LAST_FAST_LEVEL);
  return (ordinary.length > 0 ? ordinary : finished).map(stay => stay.days);
}

export function paceOf(history: LevelHistory, now: number): Pace {
  const standing = standingStays(history, now);
  const median = quantile(comparableDays(standing), 0.5) ?? Infinity;
  const longest = Math.min(BREAK_DAYS, BREAK_RATIO * median);
  const stays = standing.map((stay): Stay =>
    stay.kind === 'finished' && stay.days > longest ? { ...stay, kind: 'break' } : stay,
  );
  return { stays, typicalDays: quantile(comparableDays(stays).slice(-RECENT_LEVELS), 0.5) };
}
