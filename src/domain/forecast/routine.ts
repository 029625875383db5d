import type { StudySlot } from '../history';
import { HOUR } from '../time';
import { localDay, noonOf, timeOfDay, type Zone } from './zone';

/** This many days off in a row are a break, which says nothing about an ordinary week. */
const BREAK_DAYS = 5;
/** Slots less than this far apart are one sitting, which reviews what was due when it began. */
const PAUSE = HOUR;
const LONGEST_SITTING = 3 * HOUR;

/** The local times of one day's sittings, in order, in milliseconds after 00:00. Empty if missed. */
type StudyDay = number[];

/** Days that are each as likely as the others to be what tomorrow is like. */
export type Routine = StudyDay[];

const atHours = (hours: number[]): StudyDay => hours.map(hour => hour * HOUR);

/** Weeks of someone who studies once, twice or three times a day, and takes one day off. */
const USUAL_ROUTINES: Routine[] = [
  [[20], [21], [19], [20], [21], [20], []],
  [[8, 20], [8, 21], [9, 19], [20], [8, 21], [10, 20], []],
  [[8, 19], [12, 21], [8, 13, 21], [8, 20], [9, 21], [11, 20], []],
  [
    [8, 13, 21],
    [7, 12, 20],
    [8, 12, 17, 22],
    [8, 21],
    [8, 13, 20],
    [10, 15, 21],
    [9, 21],
  ],
].map(week => week.map(atHours));

/** The whole days since the first slot, missed ones included, less any breaks. */
function pastDays(slots: StudySlot[], today: number, zone: Zone): Routine {
  const byDay = new Map<number, StudyDay>();
  let begunAt = -Infinity;
  let lastAt = -Infinity;
  for (const at of slots.map(slot => slot.at).sort((a, b) => a - b)) {
    const goesOn = at - lastAt < PAUSE && at - begunAt < LONGEST_SITTING;
    lastAt = at;
    if (goesOn) continue;
    begunAt = at;
    const day = localDay(at, zone);
    if (day < today) byDay.set(day, [...(byDay.get(day) ?? []), timeOfDay(at, zone)]);
  }
  const studied = [...byDay];
  return studied.flatMap(([day, times], index) => {
    const missed = (studied[index + 1]?.[0] ?? today) - day - 1;
    return [times, ...Array.from({ length: missed < BREAK_DAYS ? missed : 0 }, () => [])];
  });
}

/**
 * The routines that the learner may be following, each as likely as the others. Their own days
 * replace the usual ones day by day, until after a week only their own routine is left.
 */
export function learnRoutines(
  slots: StudySlot[],
  chosenHours: number[] | null,
  now: number,
  zone: Zone,
): Routine[] {
  const own = pastDays(slots, localDay(now, zone), zone);
  const blended = USUAL_ROUTINES.filter(week => week.length > own.length).map(week => [
    ...own,
    ...week.slice(own.length),
  ]);
  const routines = blended.length > 0 ? blended : [own];
  if (!chosenHours?.length) return routines;
  const chosen = atHours([...new Set(chosenHours)].sort((a, b) => a - b));
  return routines.map(routine => routine.map(day => (day.length > 0 ? chosen : day)));
}

/** The local hours, 0 to 23, that best sum up the routines: as many as a day has sittings. */
export function usualHours(routines: Routine[]): number[] {
  const days = routines.flat().filter(day => day.length > 0);
  const starts = days.flat().map(time => Math.floor(time / HOUR));
  const counts = new Map<number, number>();
  for (const hour of starts) counts.set(hour, (counts.get(hour) ?? 0) + 1);
  const hours: number[] = [];
  for (const [hour] of [...counts].sort((a, b) => b[1] - a[1])) {
    if (hours.every(other => Math.abs(other - hour) > 1)) hours.push(hour);
  }
  return hours.slice(0, Math.round(starts.length / days.length)).sort((a, b) => a - b);
}

/** Gives the instant to which a local day's times are added. Asks the zone once for each day. */
export function dayOrigins(zone: Zone): (day: number) => number {
  const known = new Map<number, number>();
  return day => {
    const origin = known.get(day) ?? noonOf(day, zone) - 12 * HOUR;
    known.set(day, origin);
    return origin;
  };
}
