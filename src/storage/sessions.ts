import type { Purpose } from '../domain/history';
import type { Item, Plan, Progress, Session } from '../domain/session/session';
import type { Storage, Write } from './storage';

// One session of each purpose can be saved. Its plan is large, so only its progress is rewritten.

export function savePlan(plan: Plan): Write {
  const sql = `INSERT OR REPLACE INTO session_plans VALUES (?, ?)`;
  return { sql, params: [plan.policy.purpose, JSON.stringify(plan)] };
}

export function saveProgress(purpose: Purpose, progress: Progress): Write {
  const sql = `INSERT OR REPLACE INTO session_progress VALUES (?, ?)`;
  return { sql, params: [purpose, JSON.stringify(progress)], topics: ['session'] };
}

export function dropProgress(purpose: Purpose): Write {
  return {
    sql: `DELETE FROM session_progress WHERE purpose = ?`,
    params: [purpose],
    topics: ['session'],
  };
}

export function readSession(
  storage: Storage,
  purpose: Purpose,
): Promise<Pick<Session, 'plan' | 'progress'> | null> {
  return storage.read(
    `SELECT '{"plan":' || p.json || ',"progress":' || g.json || '}'
     FROM session_progress g JOIN session_plans p USING (purpose) WHERE purpose = ?`,
    purpose,
  );
}

/** Keeps an unfinished review's misses, so that leaving a session does not wipe them. */
export function saveOpenMisses({ subjectId, ticket, misses }: Item): Write {
  const sql = `INSERT OR REPLACE INTO open_misses VALUES (?, ?, ?)`;
  return { sql, params: [subjectId, ticket?.availableAt ?? null, JSON.stringify(misses)] };
}

export function dropOpenMisses(subjectId: number): Write {
  return { sql: `DELETE FROM open_misses WHERE subject_id = ?`, params: [subjectId] };
}
