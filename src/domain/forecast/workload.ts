import { BURNED_STAGE, PASSING_STAGE, type SrsSystem } from '../srs';
import { HOUR } from '../time';
import { oddsOf } from './accuracy';
import type { Habits } from './habits';
import { intervalsOf } from './level';
import { dayOrigins, type Routine } from './routine';
import { sum } from './statistics';
import { localDay } from './zone';

export const WORKLOAD_DAYS = 14;
const LESSON_LOAD_DAYS = 7;

/** Assignments in review, grouped by the first three fields. */
export interface DueGroup {
  srsSystemId: number;
  stage: number;
  availableAt: number;
  count: number;
}

export interface DayLoad {
  /** See `localDay`. `noonOf` turns it back into an instant. */
  day: number;
  /** The expected number, not rounded. */
  reviews: number;
}

/** A run of days from today: its sittings, and the sitting that each hour's reviews wait for. */
interface Diary {
  sittings: { hour: number; day: number }[];
  sittingAfter: number[];
}

/**
 * The routine replayed from each of its days in turn. Every date meets every kind of day exactly
 * once, so the mean over the diaries has no sampling noise. Hours and days count from now.
 */
function diariesOf(habits: Habits, dayCount: number, now: number): Diary[] {
  const originOf = dayOrigins(habits.zone);
  const today = localDay(now, habits.zone);
  const thisHour = Math.floor(now / HOUR);
  const replay = (routine: Routine, start: number): Diary => {
    // The app is open, so what is due already belongs to today.
    const diary: Diary = { sittings: [{ hour: 0, day: 0 }], sittingAfter: [0] };
    for (let day = 0; day < dayCount; day++) {
      for (const time of routine[(start + day) % routine.length] ?? []) {
        const hour = Math.floor((originOf(today + day) + time) / HOUR) - thisHour;
        if (hour < diary.sittingAfter.length) continue;
        while (diary.sittingAfter.length <= hour) diary.sittingAfter.push(diary.sittings.length);
        diary.sittings.push({ hour, day });
      }
    }
    return diary;
  };
  return habits.routines.flatMap(routine => routine.map((_, start) => replay(routine, start)));
}

/** The expected reviews on each day, found by passing fractions of items from stage to stage. */
function propagate(
  due: DueGroup[],
  systems: SrsSystem[],
  habits: Habits,
  dayCount: number,
  now: number,
): number[] {
  const { clean, twoSteps } = oddsOf(habits.accuracy.missShare, 2, habits.accuracy.repeatFactor);
  const diaries = diariesOf(habits, dayCount, now);
  const thisHour = Math.floor(now / HOUR);
  const totals = new Array<number>(dayCount).fill(0);

  for (const id of new Set(due.map(group => group.srsSystemId))) {
    const waits = intervalsOf(systems, id).map(interval => Math.floor(interval / HOUR));
    const arrivals = due
      .filter(group => group.srsSystemId === id && group.stage > 0)
      .map(({ stage, availableAt, count }) => ({
        stage,
        count,
        hour: Math.max(0, Math.floor(availableAt / HOUR) - thisHour),
      }));

    for (const { sittings, sittingAfter } of diaries) {
      const waiting = new Float64Array(sittings.length * BURNED_STAGE);
      const add = (stage: number, hour: number, count: number) => {
        const sitting = sittingAfter[hour];
        if (sitting === undefined || stage >= BURNED_STAGE) return;
        const cell = sitting * BURNED_STAGE + stage;
        waiting[cell] = (waiting[cell] ?? 0) + count;
      };
      for (const { stage, hour, count } of arrivals) add(stage, hour, count);

      sittings.forEach(({ hour, day }, sitting) => {
        for (let stage = 1; stage < BURNED_STAGE; stage++) {
          const count = waiting[sitting * BURNED_STAGE + stage];
          if (!count) continue;
          totals[day] = (totals[day] ?? 0) + count / diaries.length;
          const step = stage >= PASSING_STAGE ? 2 : 1;
          const slipped = Math.max(1, stage - step);
          const fallen = Math.max(1, stage - 2 * step);
          add(stage + 1, hour + (waits[stage + 1] ?? 0), count * clean);
          add(slipped, hour + (waits[slipped] ?? 0), count * (1 - clean - twoSteps));
          add(fallen, hour + (waits[fallen] ?? 0), count * twoSteps);
        }
      });
    }
  }
  return totals;
}

/** The reviews that the learner can expect to do today and on the next 13 days, with no lessons. */
export function workload(
  due: DueGroup[],
  systems: SrsSystem[],
  habits: Habits,
  now: number,
): DayLoad[] {
  const today = localDay(now, habits.zone);
  const totals = propagate(due, systems, habits, WORKLOAD_DAYS, now);
  return totals.map((reviews, index) => ({ day: today + index, reviews }));
}

/** The reviews that these lessons, taken now, can be expected to add today and on the next 6 days. */
export function lessonLoad(
  lessons: { srsSystemId: number }[],
  systems: SrsSystem[],
  habits: Habits,
  now: number,
): number {
  const due = systems
    .map(({ id, intervals }) => ({
      srsSystemId: id,
      stage: 1,
      availableAt: now + (intervals[1] ?? 0),
      count: lessons.filter(lesson => lesson.srsSystemId === id).length,
    }))
    .filter(group => group.count > 0);
  return sum(propagate(due, systems, habits, LESSON_LOAD_DAYS, now), reviews => reviews);
}

/** How many milliseconds this many reviews take at the learner's own pace. */
export function timeForReviews(count: number, habits: Habits): number {
  return count * habits.reviewTime;
}
