import type { LevelHistory } from '../domain/forecast/pace';
import type { StudySlot } from '../domain/history';
import { PASSING_STAGE } from '../domain/srs';
import type { SubjectBrief, SubjectKind } from '../domain/subject';
import { DAY, HOUR } from '../domain/time';
import { SLOT_TOTAL, STUDIED, SYNCED_LEARNER } from './forecast';
import {
  ANY_SUBJECT,
  ASSIGNED,
  bool,
  BRIEF,
  LESSON_ORDER,
  LOCKED,
  PASSED,
  UNSENT,
  VISIBLE,
} from './sql';
import type { Storage } from './storage';

const KIND = `iif(s.type = 'kana_vocabulary', 'vocabulary', s.type)`;

interface Overview {
  stages: { kind: SubjectKind; stage: number; count: number }[];
  /** The learner's level, or the last that their subscription covers. */
  level: number;
  levelItems: { kind: SubjectKind; passed: number; total: number }[];
  history: LevelHistory;
}

/** Null until the first sync is complete. */
export function readOverview(storage: Storage): Promise<Overview | null> {
  const level = `min(l.level, l.max_level_granted)`;
  return storage.read(
    `SELECT json_object('level', ${level},
       'stages', json((SELECT json_group_array(json_object('kind', kind, 'stage', stage, 'count', count))
         FROM (SELECT ${KIND} AS kind, a.stage, count(*) AS count FROM ${ASSIGNED} GROUP BY 1, 2))),
       'levelItems', json((SELECT json_group_array(json_object('kind', kind, 'passed', passed, 'total', total))
         FROM (SELECT ${KIND} AS kind, count(*) AS total,
             count(*) FILTER (WHERE ${PASSED}) AS passed
           FROM ${ANY_SUBJECT} WHERE s.level = ${level} AND ${VISIBLE} GROUP BY 1))),
       'history', json_object('level', l.level,
         'progressions', json((SELECT json_group_array(json_object('id', id, 'level', level,
           'unlockedAt', unlocked_at, 'startedAt', started_at, 'passedAt', passed_at,
           'abandonedAt', abandoned_at)) FROM progressions)),
         'resets', json((SELECT json_group_array(json_object('id', id, 'targetLevel', target_level,
           'confirmedAt', confirmed_at)) FROM resets))))
     FROM ${SYNCED_LEARNER}`,
  );
}

export function readStageItems(
  storage: Storage,
  stages: { first: number; last: number },
  kind: SubjectKind | null,
  limit?: number,
): Promise<{ subject: SubjectBrief; stage: number }[]> {
  const listed = `a.stage BETWEEN ?1 AND ?2 AND (?3 IS NULL OR ${KIND} = ?3)`;
  const first = `s.id IN (SELECT s.id FROM ${ASSIGNED} WHERE ${listed} ORDER BY ${LESSON_ORDER} LIMIT ?4)`;
  return storage.list(
    `SELECT json_group_array(json_object('subject', ${BRIEF}, 'stage', a.stage) ORDER BY ${LESSON_ORDER})
     FROM ${ASSIGNED} WHERE ${limit === undefined ? listed : first}`,
    stages.first,
    stages.last,
    kind,
    ...(limit === undefined ? [] : [limit]),
  );
}

export function readLevelItems(
  storage: Storage,
  level: number,
): Promise<{ subject: SubjectBrief; stage: number; locked: boolean; unsent: boolean }[]> {
  return storage.list(
    `SELECT json_group_array(json_object('subject', ${BRIEF}, 'stage', coalesce(a.stage, 0),
       'locked', ${bool(LOCKED)},
       'unsent', ${bool(UNSENT)}) ORDER BY ${LESSON_ORDER})
     FROM ${ANY_SUBJECT} WHERE s.level = ? AND ${VISIBLE}`,
    level,
  );
}

/** The last level that has anything to show. */
export async function readLastLevel(storage: Storage): Promise<number> {
  const sql = `SELECT s.level FROM subjects s WHERE ${VISIBLE} ORDER BY 1 DESC LIMIT 1`;
  return (await storage.read<number>(sql)) ?? 1;
}

/** The kanji that stand at Guru or above. */
export function readKnownKanji(storage: Storage): Promise<string[]> {
  return storage.list(
    `SELECT json_group_array(s.characters) FROM ${ASSIGNED}
     WHERE s.type = 'kanji' AND a.stage >= ${PASSING_STAGE}`,
  );
}

/**
 * The whole history, summed into about one slot for each day of a zone this far ahead of UTC.
 * Slots within an hour of midnight stay apart, since summer time can put them on the other day.
 */
export function readSlotsByDay(storage: Storage, offset: number): Promise<StudySlot[]> {
  const local = `(at + CAST(?1 AS INTEGER))`;
  return storage.list(
    `SELECT '[' || group_concat(slot) || ']' FROM (SELECT ${SLOT_TOTAL} AS slot FROM study_slots
       WHERE ${STUDIED} GROUP BY iif((${local} + ${HOUR}) % ${DAY} < ${2 * HOUR}, at, ${local} / ${DAY}))`,
    offset,
  );
}
