import { bestCase, earliestPass, type BestCase } from '../domain/forecast/bestCase';
import { deciders, type Deciders } from '../domain/forecast/deciders';
import {
  isLocked,
  climbOf,
  intervalsOf,
  type Level,
  type LevelItem,
  type LevelProgress,
} from '../domain/forecast/level';
import type { Learner } from '../domain/learner';
import { expectedAfter } from '../domain/outbox/expected';
import type { SubjectBrief } from '../domain/subject';
import { readCurrentLevel, type LevelRow, type StoredLevel } from '../storage/forecast';
import type { Query } from './query';

export const SCHEDULE_TOPICS = ['learner', 'subjects', 'progress', 'outbox'] as const;

/** A subject, and its stage as the service last gave it. */
export interface StagedSubject {
  subject: SubjectBrief;
  stage: number;
  locked: boolean;
}

/** `uploading`: enough kanji should pass as soon as the service has the unsent results. */
export type Outlook = BestCase | { kind: 'uploading'; progress: LevelProgress };

interface LevelUp {
  learner: Learner;
  outlook: Outlook;
  /** Whether the dates count on results that the service has yet to confirm. */
  provisional: boolean;
  reviews: { at: number; items: StagedSubject[] }[];
  lessons: StagedSubject[];
}

function itemOf({ subject, componentIds, srsSystemId, assignment, reviews, misses }: LevelRow) {
  const { id, type, level } = subject;
  return { id, type, level, componentIds, srsSystemId, assignment, reviews, misses };
}

/** The level as it should be once the unsent results are in. Dates come from this, and counts never. */
export function expectedLevel({ learner, rows, systems }: StoredLevel): Level {
  const items = rows.map((row): LevelItem => {
    if (!row.unsent || !row.assignment) return itemOf(row);
    const expected = expectedAfter(row.unsent, intervalsOf(systems, row.srsSystemId));
    return { ...itemOf(row), assignment: { ...row.assignment, ...expected } };
  });
  return { learner, items, systems };
}

export function outlookOf(stored: StoredLevel, now: number): Outlook {
  const expected = bestCase(expectedLevel(stored), now);
  if (!('progress' in expected)) return expected;
  const { progress } = climbOf({ ...stored, items: stored.rows.map(itemOf) });
  const unconfirmed = expected.kind === 'passed' && progress.passed < progress.needed;
  return unconfirmed ? { kind: 'uploading', progress } : { ...expected, progress };
}

/** Without items that have unsent work: the learner can do nothing about those. */
export function decidersOf(stored: StoredLevel, now: number): Deciders {
  const held = new Set(stored.rows.filter(row => row.held).map(row => row.subject.id));
  const open = (ids: number[]) => ids.filter(id => !held.has(id));
  const { reviews, lessonIds } = deciders(expectedLevel(stored), now);
  return {
    reviews: reviews
      .map(({ at, subjectIds }) => ({ at, subjectIds: open(subjectIds) }))
      .filter(({ subjectIds }) => subjectIds.length > 0),
    lessonIds: open(lessonIds),
  };
}

/** The kanji that have yet to pass, in the order in which they can. Too many: those that set the date. */
export function decidingKanji(stored: StoredLevel, now: number, most: number): StagedSubject[] {
  const { kanji, progress } = climbOf(expectedLevel(stored));
  const end = Math.max(most, progress.needed - progress.passed);
  const ids = kanji
    .map(climber => ({ id: climber.item.id, at: earliestPass(climber, now) }))
    .sort((a, b) => a.at - b.at)
    .slice(end - most, end)
    .map(({ id }) => id);
  return staged(stored, ids);
}

function staged({ rows }: StoredLevel, ids: number[]): StagedSubject[] {
  return ids
    .flatMap(id => rows.find(row => row.subject.id === id) ?? [])
    .map(row => ({
      subject: row.subject,
      stage: row.assignment?.stage ?? 0,
      locked: isLocked(row),
    }));
}

/** The best case, and what decides it. Null until the first sync is complete. */
export const levelUpQuery: Query<LevelUp | null> = {
  topics: [...SCHEDULE_TOPICS, 'synced', 'time'],
  async load({ storage, clock }) {
    const stored = await readCurrentLevel(storage);
    if (!stored) return null;
    const now = clock.now();
    const { reviews, lessonIds } = decidersOf(stored, now);
    return {
      learner: stored.learner,
      outlook: outlookOf(stored, now),
      provisional: stored.rows.some(row => row.unsent),
      reviews: reviews.map(({ at, subjectIds }) => ({ at, items: staged(stored, subjectIds) })),
      lessons: staged(stored, lessonIds),
    };
  },
};
