import { BURNED_STAGE, PASSING_STAGE } from '../domain/srs';
import type { Topic, Write } from './storage';

// The rules of what a learner may see and be asked, each written once. Throughout storage,
// `l` is the learner, `s` a subject, `a` its assignment and `r` its review statistics.

/** Neither retired nor beyond the subscription. Other subjects appear nowhere. */
export const VISIBLE = `(NOT s.hidden AND s.level <= (SELECT max_level_granted FROM learner))`;

/** A `FROM` clause: every visible subject that has a live assignment. */
export const ASSIGNED = `assignments a CROSS JOIN subjects s
  ON s.id = a.subject_id AND NOT a.hidden AND ${VISIBLE}`;

/** A `FROM` clause: every subject, with its live assignment if it has one. */
export const ANY_SUBJECT = `subjects s LEFT JOIN assignments a ON a.subject_id = s.id AND NOT a.hidden`;

/** The item has a review or a lesson start that the service has yet to take. */
export const UNSENT = `(s.id IN (SELECT subject_id FROM outbox WHERE kind <> 'material'))`;

/** Within the learner's level, with no unsent work, and not on vacation. */
const OPEN = `(s.level <= (SELECT level FROM learner WHERE vacation_started_at IS NULL) AND NOT ${UNSENT})`;

/** Past its lesson, and not burned. */
export const IN_REVIEW = `(a.stage > 0 AND a.stage < ${BURNED_STAGE})`;

/** Has a review at `a.available_at`, now or later. */
export const SCHEDULED = `(${IN_REVIEW} AND a.available_at IS NOT NULL AND ${OPEN})`;

export const dueBy = (time: string) => `(a.available_at <= ${time} AND ${SCHEDULED})`;

export const LESSON = `(a.available_at IS NULL AND a.stage = 0 AND a.unlocked_at IS NOT NULL AND ${OPEN})`;

/** The learner has had its lesson. `a` may be absent. */
export const LEARNED = `(coalesce(a.stage, 0) > 0 OR ${UNSENT})`;

/** `a` may be absent. */
export const LOCKED = `(coalesce(a.stage, 0) = 0 AND a.unlocked_at IS NULL)`;

/** It has reached Guru, whether or not it is still there. */
export const PASSED = `(a.passed_at IS NOT NULL OR a.stage >= ${PASSING_STAGE})`;

export const LESSON_ORDER = `s.level, CASE s.type WHEN 'radical' THEN 0 WHEN 'kanji' THEN 1 ELSE 2 END,
  s.lesson_position, s.id`;

/** A `SubjectBrief`. */
export const BRIEF = `json_object('id', s.id, 'type', s.type, 'level', s.level,
  'characters', s.characters, 'imageUrl', s.image_url,
  'primaryMeaning', s.meaning, 'primaryReading', s.reading)`;

/** A condition as a JSON boolean. */
export const bool = (condition: string) => `json(iif(${condition}, 'true', 'false'))`;

/** The values of a JSON array parameter, for `IN`. */
export const each = (parameter: string) => `(SELECT value FROM json_each(${parameter}))`;

type Cell = string | number | boolean | null;

/** Upserts many rows as one statement, since each call into SQLite costs more than a row does. */
export function upsert(table: string, rows: Cell[][], ...topics: Topic[]): Write[] {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`).join(', ');
  if (!columns) return [];
  const sql = `INSERT OR REPLACE INTO ${table} SELECT ${columns} FROM json_each(?)`;
  return [{ sql, params: [JSON.stringify(rows)], topics }];
}
