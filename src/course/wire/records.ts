import * as v from 'valibot';
import type {
  AssignmentRecord,
  LevelProgression,
  Reset,
  ReviewStatistic,
} from '../../domain/progress';
import type { SrsSystem } from '../../domain/srs';
import type { StudyMaterial } from '../../domain/studyMaterial';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { check, instant, integer, optionalInstant, optionalList, optionalText } from './schema';

const resource = <Fields extends v.ObjectEntries>(object: string, fields: Fields) =>
  v.object({
    id: integer,
    object: v.literal(object),
    data_updated_at: instant,
    data: v.object(fields),
  });

const AssignmentResource = resource('assignment', {
  subject_id: integer,
  srs_stage: integer,
  unlocked_at: optionalInstant,
  started_at: optionalInstant,
  available_at: optionalInstant,
  passed_at: optionalInstant,
  hidden: v.nullish(v.boolean(), false),
});

export function readAssignment(json: unknown): AssignmentRecord {
  const { id, data, data_updated_at } = check(AssignmentResource, json);
  return {
    id,
    subjectId: data.subject_id,
    stage: data.srs_stage,
    unlockedAt: data.unlocked_at,
    startedAt: data.started_at,
    availableAt: data.available_at,
    passedAt: data.passed_at,
    hidden: data.hidden,
    updatedAt: data_updated_at,
  };
}

const StatisticResource = resource('review_statistic', {
  subject_id: integer,
  meaning_correct: v.number(),
  meaning_incorrect: v.number(),
  meaning_current_streak: v.number(),
  reading_correct: v.number(),
  reading_incorrect: v.number(),
  reading_current_streak: v.number(),
});

export function readStatistic(json: unknown): ReviewStatistic {
  const { id, data, data_updated_at } = check(StatisticResource, json);
  return {
    id,
    subjectId: data.subject_id,
    meaningRight: data.meaning_correct,
    meaningWrong: data.meaning_incorrect,
    meaningStreak: data.meaning_current_streak,
    readingRight: data.reading_correct,
    readingWrong: data.reading_incorrect,
    readingStreak: data.reading_current_streak,
    updatedAt: data_updated_at,
  };
}

const MaterialResource = resource('study_material', {
  subject_id: integer,
  meaning_synonyms: optionalList(v.string()),
  meaning_note: optionalText,
  reading_note: optionalText,
});

export function readMaterial(json: unknown): StudyMaterial {
  const { id, data } = check(MaterialResource, json);
  return {
    id,
    subjectId: data.subject_id,
    synonyms: data.meaning_synonyms,
    meaningNote: data.meaning_note,
    readingNote: data.reading_note,
  };
}

const ProgressionResource = resource('level_progression', {
  level: integer,
  unlocked_at: optionalInstant,
  started_at: optionalInstant,
  passed_at: optionalInstant,
  abandoned_at: optionalInstant,
});

export function readProgression(json: unknown): LevelProgression {
  const { id, data } = check(ProgressionResource, json);
  return {
    id,
    level: data.level,
    unlockedAt: data.unlocked_at,
    startedAt: data.started_at,
    passedAt: data.passed_at,
    abandonedAt: data.abandoned_at,
  };
}

const ResetResource = resource('reset', { target_level: integer, confirmed_at: optionalInstant });

export function readReset(json: unknown): Reset {
  const { id, data } = check(ResetResource, json);
  return { id, targetLevel: data.target_level, confirmedAt: data.confirmed_at };
}

const UNITS = {
  milliseconds: 1,
  seconds: SECOND,
  minutes: MINUTE,
  hours: HOUR,
  days: DAY,
  weeks: 7 * DAY,
};

const SrsResource = resource('spaced_repetition_system', {
  stages: v.array(
    v.object({
      position: integer,
      interval: v.nullish(v.number(), 0),
      interval_unit: v.nullish(v.picklist(Object.keys(UNITS) as (keyof typeof UNITS)[]), 'seconds'),
    }),
  ),
});

export function readSrsSystem(json: unknown): SrsSystem {
  const { id, data } = check(SrsResource, json);
  const stages = data.stages.sort((a, b) => a.position - b.position);
  return { id, intervals: stages.map(stage => stage.interval * UNITS[stage.interval_unit]) };
}
