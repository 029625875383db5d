export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** UTC with six fractional digits. The width is fixed, so two of them compare as strings. */
export type Timestamp = string;

export const timestamp = (ms: number): Timestamp => new Date(ms).toISOString().replace('Z', '000Z');

export const floorToHour = (ms: number) => Math.floor(ms / HOUR) * HOUR;

const ISO_8601 = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(\d+))?(Z|[+-]\d\d:\d\d)$/;

/** Takes any number of fractional digits and any zone. */
export function parseTimestamp(text: string): Timestamp | null {
  const [, seconds, fraction = '', zone] = ISO_8601.exec(text) ?? [];
  const ms = Date.parse(`${seconds}${zone}`);
  if (Number.isNaN(ms)) return null;
  return `${timestamp(ms).slice(0, 20)}${fraction.padEnd(6, '0').slice(0, 6)}Z`;
}

/** Later than `last` even when the clock has not moved, so that `updated_after` loses nothing. */
export function stampAfter(last: Timestamp, now: number): Timestamp {
  const lastMs = Date.parse(last);
  if (Math.floor(now) > lastMs) return timestamp(now);
  const micros = Number(last.slice(23, 26)) + 1;
  if (micros === 1000) return timestamp(lastMs + 1);
  return `${last.slice(0, 23)}${String(micros).padStart(3, '0')}Z`;
}
