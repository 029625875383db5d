import { SAME_WRITE, type Ticket } from '../domain/outbox/work';
import type { Candidate } from '../domain/session/plans';
import type { Misses } from '../domain/session/session';
import type { SrsSystem } from '../domain/srs';
import type { SubjectType } from '../domain/subject';
import { HOUR } from '../domain/time';
import {
  ANY_SUBJECT,
  ASSIGNED,
  dueBy,
  each,
  IN_REVIEW,
  LESSON,
  LESSON_ORDER,
  PASSED,
  UNSENT,
  VISIBLE,
} from './sql';
import type { Storage } from './storage';

type CandidateRow = [
  subjectId: number,
  type: SubjectType,
  level: number,
  srsSystemId: number,
  passed: 0 | 1,
  assignmentId: number,
  stage: number,
  unlockedAt: number | null,
  availableAt: number | null,
  reviews: number,
  misses: Misses | null,
  updatedAt: number | null,
];

// A sync that broke off can leave statistics counting a review that the assignment has yet to show.
const REVIEWS = `coalesce(r.meaning_right, 0)
  - coalesce(r.updated_at > a.updated_at + ${SAME_WRITE} AND r.updated_at >= a.available_at, 0)`;

const CANDIDATE = `json_array(s.id, s.type, s.level, s.srs_system_id, ${PASSED}, a.id, a.stage,
  a.unlocked_at, a.available_at, ${REVIEWS}, json(m.misses), a.updated_at)`;

// Misses follow an item into a later session only while it is still the same review.
const CANDIDATES = `${ASSIGNED} LEFT JOIN statistics r ON r.subject_id = s.id
  LEFT JOIN open_misses m ON m.subject_id = s.id AND m.available_at = a.available_at`;

function toCandidate(row: CandidateRow): Candidate {
  const ticket: Ticket = {
    assignmentId: row[5],
    stage: row[6],
    unlockedAt: row[7],
    availableAt: row[8],
    reviews: row[9],
    updatedAt: row[11] ?? undefined,
  };
  return {
    subjectId: row[0],
    type: row[1],
    level: row[2],
    srsSystemId: row[3],
    passed: row[4] === 1,
    ticket,
    misses: row[10],
  };
}

export async function readDue(storage: Storage, now: number): Promise<Candidate[]> {
  const sql = `SELECT json_group_array(${CANDIDATE}) FROM ${CANDIDATES} WHERE ${dueBy('?')}`;
  return (await storage.list<CandidateRow>(sql, now)).map(toCandidate);
}

/** The lessons that are waiting, in the course's order. */
export async function readLessons(storage: Storage): Promise<Candidate[]> {
  const sql = `SELECT json_group_array(${CANDIDATE} ORDER BY ${LESSON_ORDER}) FROM ${CANDIDATES} WHERE ${LESSON}`;
  return (await storage.list<CandidateRow>(sql)).map(toCandidate);
}

export function readSrsSystems(storage: Storage): Promise<SrsSystem[]> {
  return storage.list(
    `SELECT json_group_array(json_object('id', id, 'intervals', json(intervals))) FROM srs_systems`,
  );
}

/** The subjects on which the cache and the service's report of what is due at an hour disagree. */
export function readDisputed(storage: Storage, hour: number, dueIds: number[]): Promise<number[]> {
  return storage.list(
    `WITH due AS (SELECT s.id FROM ${ASSIGNED} WHERE ${dueBy('?1')})
     SELECT json_group_array(id) FROM (
       SELECT id FROM due WHERE id NOT IN ${each('?2')}
       UNION ALL
       SELECT s.id FROM ${ANY_SUBJECT}
       WHERE s.id IN ${each('?2')} AND ${VISIBLE} AND NOT ${UNSENT}
         AND NOT coalesce(a.available_at < ?1 + ${HOUR} AND ${IN_REVIEW}, 0))`,
    hour,
    JSON.stringify(dueIds),
  );
}

export function readConfirmedResetIds(storage: Storage): Promise<number[]> {
  return storage.list(`SELECT json_group_array(id) FROM resets WHERE confirmed_at IS NOT NULL`);
}

/** A subject's level, whether or not it is visible. */
export function readLevel(storage: Storage, subjectId: number): Promise<number | null> {
  return storage.read(`SELECT level FROM subjects WHERE id = ?`, subjectId);
}
