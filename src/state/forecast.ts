import { HABIT_DAYS, learnHabits } from '../domain/forecast/habits';
import { intervalsOf } from '../domain/forecast/level';
import { likelyDate } from '../domain/forecast/likelyDate';
import { usualHours } from '../domain/forecast/routine';
import {
  lessonLoad,
  timeForReviews,
  workload,
  WORKLOAD_DAYS,
  type DueGroup,
} from '../domain/forecast/workload';
import { deviceZone, localDay, noonOf } from '../domain/forecast/zone';
import { expectedAfter } from '../domain/outbox/expected';
import type { Settings } from '../domain/settings';
import { DAY, floorToHour } from '../domain/time';
import {
  readCurrentLevel,
  readDueGroups,
  readSlots,
  readSrsSystemIds,
  readStatisticGroups,
  readUnsentResults,
} from '../storage/forecast';
import { readSrsSystems } from '../storage/schedule';
import type { Storage } from '../storage/storage';
import { readSyncState } from '../storage/syncState';
import type { App } from './app';
import { betweenFrames } from './betweenFrames';
import { decidersOf, expectedLevel, SCHEDULE_TOPICS } from './levelUp';
import type { Query } from './query';
import { remembered } from './remembered';

type StudyHours = Settings['studyHours'];

const HABIT_TOPICS = ['learner', 'subjects', 'progress', 'history'] as const;
const FORECAST_TOPICS = [...HABIT_TOPICS, 'outbox'] as const;

const habitsQuery = remembered(
  HABIT_TOPICS,
  async ({ storage, clock }, chosenHours: StudyHours) => {
    const now = clock.now();
    const [statistics, slots] = await Promise.all([
      readStatisticGroups(storage),
      readSlots(storage, now - (HABIT_DAYS + 2) * DAY),
    ]);
    const today = localDay(now, deviceZone);
    return {
      habits: learnHabits({ statistics, slots, chosenHours }, now, deviceZone),
      hasPastDays: slots.some(slot => localDay(slot.at, deviceZone) < today),
    };
  },
);

const loadHabits = async (app: App, hours: StudyHours) =>
  (await habitsQuery.load(app, hours)).habits;

const simulatedQuery = remembered(FORECAST_TOPICS, async (app, hours: StudyHours) => {
  const [stored, habits] = await Promise.all([
    readCurrentLevel(app.storage),
    loadHabits(app, hours),
  ]);
  const { clock } = app;
  return stored && betweenFrames(clock, likelyDate(expectedLevel(stored), habits, clock.now()));
});

/** Null where the best case has no date either. */
export const likelyDateQuery: typeof simulatedQuery = {
  topics: [...simulatedQuery.topics, 'synced'],
  // The end of the first sync changes none of the simulation's topics, so its null would be kept.
  async load(app, hours) {
    const { lastSyncAt } = await readSyncState(app.storage);
    return lastSyncAt === undefined ? null : simulatedQuery.load(app, hours);
  },
};

/** The hours that forecasts go by while the learner has set none. */
export const usualHoursQuery: Query<{ hours: number[]; learned: boolean }> = {
  topics: habitsQuery.topics,
  async load(app) {
    const { habits, hasPastDays } = await habitsQuery.load(app, null);
    return { hours: usualHours(habits.routines), learned: hasPastDays };
  },
};

/** The reviews that unsent results should bring, once the service has them. */
export async function readReturning(storage: Storage): Promise<DueGroup[]> {
  const [unsent, systems] = await Promise.all([
    readUnsentResults(storage),
    readSrsSystems(storage),
  ]);
  return unsent.flatMap(({ srsSystemId, result }) => {
    const { stage, availableAt } = expectedAfter(result, intervalsOf(systems, srsSystemId));
    return availableAt === null ? [] : { srsSystemId, stage, availableAt, count: 1 };
  });
}

export interface WorkloadDay {
  /** The day's noon. */
  at: number;
  reviews: number;
  /** How long they take at the learner's pace. */
  time: number;
}

/** The reviews expected on each day of two weeks. */
export const workloadQuery = remembered(FORECAST_TOPICS, async (app, hours: StudyHours) => {
  const { storage, clock } = app;
  const now = clock.now();
  const [due, returning, systems, habits] = await Promise.all([
    readDueGroups(storage, floorToHour(now), now + (WORKLOAD_DAYS + 1) * DAY),
    readReturning(storage),
    readSrsSystems(storage),
    loadHabits(app, hours),
  ]);
  return workload([...due, ...returning], systems, habits, now).map(
    ({ day, reviews }): WorkloadDay => ({
      at: noonOf(day, deviceZone),
      reviews: Math.round(reviews),
      time: timeForReviews(reviews, habits),
    }),
  );
});

/** The subjects of the waiting lessons that hold up the level-up. */
export const holdingLessonsQuery: Query<number[]> = {
  topics: [...SCHEDULE_TOPICS, 'time'],
  async load({ storage, clock }) {
    const stored = await readCurrentLevel(storage);
    return stored ? decidersOf(stored, clock.now()).lessonIds : [];
  },
};

/** The reviews that these lessons, taken now, can be expected to add in the next seven days. */
export const addedWorkloadQuery: Query<number, [subjectIds: number[]]> = {
  topics: HABIT_TOPICS,
  async load(app, subjectIds) {
    if (subjectIds.length === 0) return 0;
    const [lessons, systems, habits] = await Promise.all([
      readSrsSystemIds(app.storage, subjectIds),
      readSrsSystems(app.storage),
      loadHabits(app, app.settings.store.getState().studyHours),
    ]);
    return Math.round(lessonLoad(lessons, systems, habits, app.clock.now()));
  },
};
