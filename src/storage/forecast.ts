import type { StatisticGroup } from '../domain/forecast/accuracy';
import type { LevelItem } from '../domain/forecast/level';
import type { DueGroup } from '../domain/forecast/workload';
import type { StudySlot } from '../domain/history';
import type { Learner } from '../domain/learner';
import type { UnsentResult } from '../domain/outbox/expected';
import type { Arrival } from '../domain/reminders/plan';
import type { SrsSystem } from '../domain/srs';
import type { SubjectBrief } from '../domain/subject';
import { ANY_SUBJECT, ASSIGNED, bool, BRIEF, each, SCHEDULED, UNSENT, VISIBLE } from './sql';
import type { Storage } from './storage';

/** An outbox entry `o` whose result the assignment does not show yet. */
const AWAITED = `o.subject_id = s.id AND o.kind <> 'material'
  AND a.available_at IS o.work ->> '$.ticket.availableAt' AND a.stage = o.work ->> '$.ticket.stage'`;

const UNSENT_RESULT = `json_object('stage', a.stage, 'doneAt', o.done_at,
  'misses', coalesce((o.work ->> 'wrongMeaning') + (o.work ->> 'wrongReading'), 0))`;

export interface LevelRow extends Omit<LevelItem, keyof SubjectBrief> {
  subject: SubjectBrief;
  /** It has unsent work, and so is neither due nor a lesson. */
  held: boolean;
  unsent: UnsentResult | null;
}

export interface StoredLevel {
  learner: Learner;
  rows: LevelRow[];
  systems: SrsSystem[];
}

const KANJI = `s.level = l.level AND s.type = 'kanji' AND ${VISIBLE}`;

const LEVEL_ROWS = `SELECT json_group_array(json_object('subject', ${BRIEF},
    'srsSystemId', s.srs_system_id, 'componentIds', c.json -> 'componentIds',
    'assignment', iif(a.id IS NULL, NULL, json_object('stage', a.stage, 'unlockedAt', a.unlocked_at,
      'availableAt', a.available_at, 'passedAt', a.passed_at)),
    'reviews', coalesce(r.meaning_right, 0), 'misses', coalesce(r.meaning_wrong + r.reading_wrong, 0),
    'held', ${bool(UNSENT)}, 'unsent', json((SELECT ${UNSENT_RESULT} FROM outbox o WHERE ${AWAITED}))))
  FROM ${ANY_SUBJECT} JOIN subject_cores c ON c.id = s.id
  LEFT JOIN statistics r ON r.subject_id = s.id
  WHERE ${VISIBLE} AND s.id IN (
    SELECT s.id FROM subjects s WHERE ${KANJI} UNION
    SELECT part.value FROM subjects s JOIN subject_cores c ON c.id = s.id,
      json_each(c.json, '$.componentIds') part WHERE ${KANJI})`;

/** A `StoredLevel`: the kanji of `l`'s level, and their components. */
export const LEVEL = `json_object(
  'learner', json_object('id', l.id, 'username', l.username, 'level', l.level,
    'maxLevelGranted', l.max_level_granted, 'vacationStartedAt', l.vacation_started_at),
  'rows', json((${LEVEL_ROWS})),
  'systems', json((SELECT json_group_array(json_object('id', id, 'intervals', json(intervals))) FROM srs_systems)))`;

/** A `FROM` clause for the learner, empty while the first sync has only part of their progress. */
export const SYNCED_LEARNER = `learner l JOIN sync_state synced ON synced.name = 'lastSyncAt'`;

export function readCurrentLevel(storage: Storage): Promise<StoredLevel | null> {
  return storage.read(`SELECT ${LEVEL} FROM ${SYNCED_LEARNER}`);
}

/** Every review that is due or to come, by its time. */
export function readArrivals(storage: Storage): Promise<Arrival[]> {
  return storage.list(
    `SELECT json_group_array(json_object('at', at, 'count', count)) FROM (
       SELECT a.available_at AS at, count(*) AS count FROM ${ASSIGNED} WHERE ${SCHEDULED} GROUP BY 1)`,
  );
}

/** The reviews before `until`. Those that are overdue count as due at `from`. */
export function readDueGroups(storage: Storage, from: number, until: number): Promise<DueGroup[]> {
  return storage.list(
    `SELECT json_group_array(json_object('srsSystemId', system, 'stage', stage, 'availableAt', at, 'count', count))
     FROM (SELECT s.srs_system_id AS system, a.stage, max(a.available_at, ?1) AS at, count(*) AS count
       FROM ${ASSIGNED} WHERE ${SCHEDULED} AND a.available_at < ?2 GROUP BY 1, 2, 3)`,
    from,
    until,
  );
}

export function readUnsentResults(
  storage: Storage,
): Promise<{ srsSystemId: number; result: UnsentResult }[]> {
  return storage.list(
    `SELECT json_group_array(json_object('srsSystemId', s.srs_system_id, 'result', ${UNSENT_RESULT}))
     FROM outbox o CROSS JOIN ${ASSIGNED} WHERE a.subject_id = o.subject_id AND ${AWAITED}`,
  );
}

export function readSrsSystemIds(
  storage: Storage,
  subjectIds: number[],
): Promise<{ srsSystemId: number }[]> {
  return storage.list(
    `SELECT json_group_array(json_object('srsSystemId', srs_system_id)) FROM subjects WHERE id IN ${each('?')}`,
    JSON.stringify(subjectIds),
  );
}

export function readStatisticGroups(storage: Storage): Promise<StatisticGroup[]> {
  return storage.list(
    `SELECT json_group_array(json_object('type', type, 'reviews', reviews, 'misses', misses, 'count', count))
     FROM (SELECT s.type, r.meaning_right AS reviews, r.meaning_wrong + r.reading_wrong AS misses, count(*) AS count
       FROM statistics r CROSS JOIN subjects s ON s.id = r.subject_id WHERE ${VISIBLE} GROUP BY 1, 2, 3)`,
  );
}

/** A `StudySlot` that is the sum of a group of them. */
export const SLOT_TOTAL = `json_object('at', min(at), 'rightAnswers', sum(right_answers),
  'wrongAnswers', sum(wrong_answers), 'finishedItems', sum(finished_items),
  'cleanItems', sum(clean_items), 'lessons', sum(lessons), 'timeSpent', sum(time_spent))`;

/** Not so of a slot whose only answer was undone. */
export const STUDIED = `right_answers + wrong_answers + lessons > 0`;

export function readSlots(storage: Storage, since: number): Promise<StudySlot[]> {
  return storage.list(
    `SELECT '[' || group_concat(slot) || ']' FROM (SELECT ${SLOT_TOTAL} AS slot FROM study_slots
       WHERE at >= ? AND ${STUDIED} GROUP BY at)`,
    since,
  );
}
