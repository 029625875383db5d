import { timeOfDay, type Zone } from '../forecast/zone';
import { DAY, HOUR, MINUTE } from '../time';

/** iOS keeps only 64 scheduled notifications for an app. */
const MOST_REMINDERS = 50;
/** Every zone's hours begin on a UTC quarter of an hour. */
const QUARTER = 15 * MINUTE;

/** Local hours from 0 to 23. They may span midnight. Equal hours leave nothing quiet. */
export interface QuietHours {
  from: number;
  until: number;
}

export interface Arrival {
  /** The reviews' `availableAt`. */
  at: number;
  count: number;
}

export interface ReminderRequest {
  /** All that is in review, in any order, including what is due already. */
  arrivals: Arrival[];
  minimum: number;
  quietHours: QuietHours | null;
  onVacation: boolean;
  /** Remind only when these reviews, which decide the level-up, arrive. Null: for any review. */
  onlyFor: { at: number; subjectIds: number[] }[] | null;
}

export interface PlannedReminder {
  at: number;
  title: string;
  body: string;
}

function isQuiet(instant: number, { from, until }: QuietHours, zone: Zone): boolean {
  const hour = timeOfDay(instant, zone) / HOUR;
  return from <= until ? hour >= from && hour < until : hour >= from || hour < until;
}

/** Steps forward instead of adding hours, since the clocks may change before the quiet ends. */
function firstAllowed(instant: number, quietHours: QuietHours | null, zone: Zone): number {
  let at = instant;
  while (quietHours && isQuiet(at, quietHours, zone)) at = (Math.floor(at / QUARTER) + 1) * QUARTER;
  return at;
}

/** Gives how many have arrived by an instant. Instants must be asked for in order. */
function runningTotal(arrivals: Arrival[]): (instant: number) => number {
  const waiting = [...arrivals].sort((a, b) => b.at - a.at);
  let total = 0;
  return instant => {
    while ((waiting.at(-1)?.at ?? Infinity) <= instant) total += waiting.pop()?.count ?? 0;
    return total;
  };
}

function wording(due: number, deciding: number) {
  const title = due === 1 ? '1 review is due' : `${due} reviews are due`;
  if (deciding === 0) return { title, body: 'Tap to review.' };
  const decide = deciding === 1 ? 'decides' : 'decide';
  return {
    title,
    body: `${due === 1 ? 'It' : `${deciding} of them`} ${decide} when you level up.`,
  };
}

/** The reminders to schedule, soonest first. Each counts all that is due when it fires. */
export function planReminders(
  request: ReminderRequest,
  now: number,
  zone: Zone,
): PlannedReminder[] {
  if (request.onVacation) return [];
  const deciding = request.onlyFor?.map(({ at, subjectIds }) => ({ at, count: subjectIds.length }));
  const dueBy = runningTotal(request.arrivals);
  const decidingBy = runningTotal(deciding ?? []);
  // What arrived earlier in the present quiet hours has yet to be announced.
  const since = now - DAY;
  const occasions = (deciding ?? request.arrivals).filter(
    ({ at, count }) => at > since && count > 0,
  );

  const plan: PlannedReminder[] = [];
  let at = since;
  for (const occasion of occasions.sort((a, b) => a.at - b.at)) {
    if (occasion.at <= at) continue;
    at = firstAllowed(occasion.at, request.quietHours, zone);
    if (at <= now) continue;
    const due = dueBy(at);
    if (due >= Math.max(1, request.minimum)) plan.push({ at, ...wording(due, decidingBy(at)) });
    if (plan.length === MOST_REMINDERS) break;
  }
  return plan;
}
