import { type Evidence, learnHabits } from '../src/domain/forecast/habits';
import type { Level, LevelItem } from '../src/domain/forecast/level';
import type { Zone } from '../src/domain/forecast/zone';
import type { StudySlot } from '../src/domain/history';
import { DAY, HOUR } from '../src/domain/time';

export const utc: Zone = () => 0;

/** A real zone, by its IANA name, whatever zone the tests run in. */
export function zoneNamed(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return instant => {
    const offset = format.format(instant).split('GMT')[1] || 'Z';
    return -Date.parse(`1970-01-01T00:00${offset}`);
  };
}

/** Midnight UTC on a Monday. */
export const MONDAY = Date.parse('2026-06-01T00:00Z');
export const hours = (count: number) => MONDAY + count * HOUR;

export const SYSTEMS = [
  { id: 1, intervals: [0, 4, 8, 23, 47, 167, 335, 719, 2879, 0].map(wait => wait * HOUR) },
  { id: 2, intervals: [0, 2, 4, 8, 23, 167, 335, 719, 2879, 0].map(wait => wait * HOUR) },
];

export const lesson = { stage: 0, unlockedAt: 0, availableAt: null, passedAt: null };
export const passed = { stage: 5, unlockedAt: 0, availableAt: hours(99), passedAt: 1 };
export const due = (stage: number, hour: number) => ({
  ...lesson,
  stage,
  availableAt: hours(hour),
});

export function kanji(
  id: number,
  assignment: LevelItem['assignment'],
  rest: Partial<LevelItem> = {},
): LevelItem {
  const fresh = { componentIds: [], srsSystemId: 1, reviews: 0, misses: 0 };
  return { id, type: 'kanji', level: 8, assignment, ...fresh, ...rest };
}

export const radical: typeof kanji = (id, assignment, rest) =>
  kanji(id, assignment, { type: 'radical', ...rest });

/** That many alike kanji, with ids from `firstId`. */
export const several = (
  count: number,
  firstId: number,
  assignment: LevelItem['assignment'],
  rest?: Partial<LevelItem>,
) => Array.from({ length: count }, (_, index) => kanji(firstId + index, assignment, rest));

export function levelOf(items: LevelItem[], learner: Partial<Level['learner']> = {}): Level {
  const usual = { id: 'a', username: 'a', level: 8, maxLevelGranted: 60, vacationStartedAt: null };
  return { learner: { ...usual, ...learner }, items, systems: SYSTEMS };
}

export function slot(at: number, counts: Partial<StudySlot> = {}): StudySlot {
  const flawless = { rightAnswers: 100, wrongAnswers: 0, finishedItems: 50, cleanItems: 50 };
  return { at, ...flawless, lessons: 0, timeSpent: 500_000, ...counts };
}

/** A slot at each of these UTC hours on each of the days before `MONDAY`. */
export const dailySlots = (days: number, atHours: number[], counts?: Partial<StudySlot>) =>
  Array.from({ length: days }, (_, day) =>
    atHours.map(hour => slot(hours(hour) - (days - day) * DAY, counts)),
  ).flat();

export const habitsOf = (evidence: Partial<Evidence> = {}, zone = utc, now = MONDAY) =>
  learnHabits({ statistics: [], slots: [], chosenHours: null, ...evidence }, now, zone);

/** Statistics of a learner with a long record of this many misses in an item's ten reviews. */
export const recordOf = (misses: number): Evidence['statistics'] => [
  { type: 'kanji', reviews: 10, misses, count: 2000 },
];

export function runToEnd<T>(steps: Generator<void, T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
