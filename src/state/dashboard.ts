import { HABIT_DAYS, learnHabits } from '../domain/forecast/habits';
import { timeForReviews } from '../domain/forecast/workload';
import { deviceZone } from '../domain/forecast/zone';
import type { Learner } from '../domain/learner';
import type { Arrival } from '../domain/reminders/plan';
import type { SubjectKind } from '../domain/subject';
import { DAY, floorToHour, HOUR } from '../domain/time';
import { readFigures } from '../storage/dashboard';
import { readReturning } from './forecast';
import {
  decidingKanji,
  outlookOf,
  SCHEDULE_TOPICS,
  type Outlook,
  type StagedSubject,
} from './levelUp';
import type { Query } from './query';

/** As many as fit across a small phone. */
const KANJI_SHOWN = 6;

export interface Dashboard {
  /** The instant at which these figures hold. */
  now: number;
  learner: Learner;
  lastSyncAt: number;
  due: { count: number; byKind: Record<SubjectKind, number>; time: number };
  lessons: number;
  /** What arrives by the start of each of the next 24 hours. */
  hours: Arrival[];
  /** The first review still to come. */
  nextAt: number | null;
  /** Nothing is due, and an unsent result should bring a review before `nextAt`. */
  nextAwaitsUpload: boolean;
  outlook: Outlook;
  decidingKanji: StagedSubject[];
}

/** Null until the first sync is complete. */
export const dashboardQuery: Query<Dashboard | null> = {
  topics: [...SCHEDULE_TOPICS, 'history', 'synced', 'time'],
  async load({ storage, clock }) {
    const now = clock.now();
    const figures = await readFigures(storage, now, now - HABIT_DAYS * DAY);
    if (!figures) return null;
    const { lastSyncAt, lessons, arriving, nextAt, recentStudy, level } = figures;
    const { radical = 0, kanji = 0, vocabulary = 0, kana_vocabulary: kana = 0 } = figures.due;
    const count = radical + kanji + vocabulary + kana;
    // The pace needs only the totals, so nothing here grows with the history.
    const evidence = { statistics: [], slots: recentStudy ? [recentStudy] : [], chosenHours: null };
    const returning = count === 0 ? await readReturning(storage) : [];
    return {
      now,
      learner: level.learner,
      lastSyncAt,
      due: {
        count,
        byKind: { radical, kanji, vocabulary: vocabulary + kana },
        time: timeForReviews(count, learnHabits(evidence, now, deviceZone)),
      },
      lessons,
      hours: Array.from({ length: DAY / HOUR }, (_, index) => ({
        at: floorToHour(now) + (index + 1) * HOUR,
        count: arriving[index + 1] ?? 0,
      })),
      nextAt,
      nextAwaitsUpload: returning.some(({ availableAt }) => availableAt < (nextAt ?? Infinity)),
      outlook: outlookOf(level, now),
      decidingKanji: decidingKanji(level, now, KANJI_SHOWN),
    };
  },
};
