// Every instant in the app is a number: milliseconds since 1970.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The service schedules on UTC hours, which fall at half past in zones such as India. */
export function floorToHour(time: number): number {
  return Math.floor(time / HOUR) * HOUR;
}
