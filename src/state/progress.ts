import { loadSchoolGrades, type SchoolGrade } from '../data/grades';
import { accuracyOf, streakOf, studyDays, type Streak } from '../domain/forecast/calendar';
import { paceOf, type Pace } from '../domain/forecast/pace';
import { sum } from '../domain/forecast/statistics';
import { deviceZone, localDay } from '../domain/forecast/zone';
import { STAGE_GROUP_ORDER, STAGE_GROUPS, stageGroupOf, type StageGroup } from '../domain/srs';
import { kindOf, SUBJECT_KINDS, type SubjectBrief, type SubjectKind } from '../domain/subject';
import {
  readKnownKanji,
  readLastLevel,
  readLevelItems,
  readSlotsByDay,
  readStageItems,
  readOverview,
} from '../storage/progress';
import type { StagedSubject } from './levelUp';
import type { Query } from './query';
import { remembered } from './remembered';

const STANDING_TOPICS = ['learner', 'subjects', 'progress'] as const;

export interface Overview {
  groups: { group: StageGroup; total: number; byKind: Record<SubjectKind, number> }[];
  /** The learner's level, or the last that their subscription covers. */
  level: number;
  levelItems: { kind: SubjectKind; passed: number; total: number }[];
  pace: Pace;
}

/** Null until the first sync is complete. */
export const overviewQuery: Query<Overview | null> = {
  topics: [...STANDING_TOPICS, 'synced'],
  async load({ storage, clock }) {
    const stored = await readOverview(storage);
    if (!stored) return null;
    const groups = STAGE_GROUP_ORDER.map(group => {
      const rows = stored.stages.filter(({ stage }) => stageGroupOf(stage) === group);
      const byKind = { radical: 0, kanji: 0, vocabulary: 0 };
      for (const { kind, count } of rows) byKind[kind] += count;
      return { group, total: sum(rows, row => row.count), byKind };
    });
    return {
      groups,
      level: stored.level,
      levelItems: SUBJECT_KINDS.flatMap(kind => stored.levelItems.filter(row => row.kind === kind)),
      pace: paceOf(stored.history, clock.now()),
    };
  },
};

export const stageItemsQuery: Query<
  { subject: SubjectBrief; stage: number }[],
  [group: StageGroup, kind: SubjectKind | null, limit?: number]
> = {
  topics: STANDING_TOPICS,
  load: ({ storage }, group, kind, limit) =>
    readStageItems(storage, STAGE_GROUPS[group], kind, limit),
};

/** `unsent` items have no known stage until the service has answered. */
export type Shelf = StageGroup | 'unsent' | 'lesson' | 'locked';

const SHELVES: Shelf[] = ['unsent', ...STAGE_GROUP_ORDER, 'lesson', 'locked'];

export interface KindGrid {
  kind: SubjectKind;
  shelves: { shelf: Shelf; items: StagedSubject[] }[];
}

/** A level's items by kind and then by stage, without the empty parts. */
export const levelGridQuery: Query<KindGrid[], [level: number]> = {
  topics: [...STANDING_TOPICS, 'outbox'],
  async load({ storage }, level) {
    const rows = (await readLevelItems(storage, level)).map(({ unsent, ...item }) => ({
      item,
      kind: kindOf(item.subject.type),
      shelf: unsent ? 'unsent' : item.locked ? 'locked' : (stageGroupOf(item.stage) ?? 'lesson'),
    }));
    return SUBJECT_KINDS.map(kind => ({
      kind,
      shelves: SHELVES.map(shelf => ({
        shelf,
        items: rows.filter(row => row.kind === kind && row.shelf === shelf).map(row => row.item),
      })).filter(({ items }) => items.length > 0),
    })).filter(({ shelves }) => shelves.length > 0);
  },
};

export const lastLevelQuery: Query<number> = {
  topics: ['learner', 'subjects'],
  load: ({ storage }) => readLastLevel(storage),
};

/** Accuracy is that of this many days, up to today. */
export const ACCURACY_DAYS = 30;

export interface Activity {
  /** As `localDay` counts. */
  today: number;
  /** The reviews and lessons finished on each day of study, oldest first. */
  days: { day: number; items: number }[];
  streak: Streak;
  accuracy: number | null;
}

/** From the history on this device: the service keeps none. */
export const activityQuery = remembered(
  ['history'],
  async ({ storage, clock }): Promise<Activity> => {
    const now = clock.now();
    const today = localDay(now, deviceZone);
    const days = studyDays(await readSlotsByDay(storage, deviceZone(now)), deviceZone);
    return {
      today,
      days: days.map(({ day, finishedItems, lessons }) => ({
        day,
        items: finishedItems + lessons,
      })),
      streak: streakOf(days, today),
      accuracy: accuracyOf(days.filter(({ day }) => day > today - ACCURACY_DAYS)),
    };
  },
);

export interface KnownKanji {
  grade: SchoolGrade['grade'];
  known: number;
  total: number;
}

/** How many of each school grade's kanji stand at Guru or above. Together they are the Jōyō list. */
export const knownKanjiQuery: Query<KnownKanji[]> = {
  topics: STANDING_TOPICS,
  async load({ storage }) {
    const [grades, characters] = await Promise.all([loadSchoolGrades(), readKnownKanji(storage)]);
    const known = new Set(characters);
    return grades.map(({ grade, kanji }) => {
      const all = [...kanji];
      return { grade, known: all.filter(one => known.has(one)).length, total: all.length };
    });
  },
};
