// Written out rather than through Intl, which on Hermes crosses into native code on every call.
import { DAY, HOUR, MINUTE } from '../domain/time';

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "14:00" */
export function formatTime(time: number): string {
  const date = new Date(time);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "Tue" */
export function formatWeekday(time: number): string {
  return WEEKDAYS[new Date(time).getDay()] ?? '';
}

/** "Jan" */
export function formatMonth(time: number): string {
  return MONTHS[new Date(time).getMonth()] ?? '';
}

/** "Fri 8 Jan". Given `now`, a date in another year also names its year. */
export function formatDate(time: number, now = time): string {
  const date = new Date(time);
  const year = date.getFullYear() === new Date(now).getFullYear() ? '' : ` ${date.getFullYear()}`;
  return `${formatWeekday(time)} ${date.getDate()} ${formatMonth(time)}${year}`;
}

/** "Fri 8 Jan, 16:00" */
export function formatDateTime(time: number, now = time): string {
  return `${formatDate(time, now)}, ${formatTime(time)}`;
}

/** As short as is clear: "14:00" today, "Tue 09:00" in the next six days, and otherwise in full. */
export function formatMoment(time: number, now: number): string {
  const days = calendarDay(time) - calendarDay(now);
  if (days === 0) return formatTime(time);
  if (days > 0 && days < 7) return `${formatWeekday(time)} ${formatTime(time)}`;
  return formatDateTime(time, now);
}

function calendarDay(time: number): number {
  return Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE) / DAY);
}

/** "just now", "2 min ago", "3 h ago", "4 days ago" */
export function formatAgo(time: number, now: number): string {
  const elapsed = now - time;
  if (elapsed < MINUTE) return 'just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h ago`;
  return `${formatCount(Math.floor(elapsed / DAY), 'day')} ago`;
}

/** "14 min", "2 h 5 min", "3 days 4 h". It is never less than "1 min". */
export function formatDuration(duration: number): string {
  const minutes = Math.max(1, Math.round(duration / MINUTE));
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return withRest(`${Math.floor(minutes / 60)} h`, minutes % 60, 'min');
  const hours = Math.round(minutes / 60);
  return withRest(formatCount(Math.floor(hours / 24), 'day'), hours % 24, 'h');
}

function withRest(whole: string, rest: number, unit: string): string {
  return rest === 0 ? whole : `${whole} ${rest} ${unit}`;
}

/** "about 14 min" */
export function formatEstimate(duration: number): string {
  return `about ${formatDuration(duration)}`;
}

/** "1,204", to the nearest whole number. */
export function formatNumber(value: number): string {
  const digits = String(Math.round(value));
  return digits.length < 4 ? digits : digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "review" for 1, and otherwise "reviews". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return Math.round(count) === 1 ? one : many;
}

/** "1 review", "1,204 reviews" */
export function formatCount(count: number, one: string, many?: string): string {
  return `${formatNumber(count)} ${plural(count, one, many)}`;
}

/** "92%" for 0.92. Only a perfect score is "100%". */
export function formatPercent(fraction: number): string {
  return `${Math.min(Math.round(fraction * 100), fraction < 1 ? 99 : Infinity)}%`;
}
