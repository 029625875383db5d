import type { AnswerRecord } from '../domain/history';
import type { Storage, Write } from './storage';

export function recordAnswer(record: AnswerRecord): Write {
  const { subjectId, at, purpose, question, verdict, typed, mixUpId, timeSpent, finish } = record;
  return {
    sql: `INSERT INTO answers VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [subjectId, at, purpose, question, verdict, typed, mixUpId, timeSpent, finish],
    topics: ['history'],
  };
}

export function forgetLastAnswer(subjectId: number): Write {
  return {
    sql: `DELETE FROM answers WHERE id = (SELECT max(id) FROM answers WHERE subject_id = ?)`,
    params: [subjectId],
    topics: ['history'],
  };
}

/** How often each other subject has been mixed up with this one, either way round. */
export async function readTimesConfused(
  storage: Storage,
  subjectId: number,
): Promise<Map<number, number>> {
  return new Map(
    await storage.list<[number, number]>(
      `SELECT json_group_array(json_array(other, times)) FROM (
         SELECT other, count(*) AS times FROM (
           SELECT mix_up_id AS other FROM answers WHERE subject_id = ?1 AND mix_up_id IS NOT NULL
           UNION ALL SELECT subject_id FROM answers WHERE mix_up_id = ?1)
         GROUP BY other ORDER BY times DESC)`,
      subjectId,
    ),
  );
}
