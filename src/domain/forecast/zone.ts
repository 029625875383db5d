import { DAY, HOUR, MINUTE } from '../time';

/** A time zone: how many milliseconds its clocks are ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

export const deviceZone: Zone = instant => -new Date(instant).getTimezoneOffset() * MINUTE;

/** The local date as days since 1970, so that the next day is always one more. */
export function localDay(instant: number, zone: Zone): number {
  return Math.floor((instant + zone(instant)) / DAY);
}

/** What the local clock reads, in milliseconds after 00:00. */
export function timeOfDay(instant: number, zone: Zone): number {
  return (instant + zone(instant)) % DAY;
}

/** An instant that is safely inside a local day, whenever its clocks change. */
export function noonOf(day: number, zone: Zone): number {
  const clock = day * DAY + 12 * HOUR;
  return clock - zone(clock - zone(clock));
}
