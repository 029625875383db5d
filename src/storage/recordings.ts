import type { Recording } from '../domain/subject';
import { ASSIGNED, dueBy, LESSON, LESSON_ORDER } from './sql';
import type { Storage } from './storage';

const recordingsWhere = (condition: string, order: string) =>
  `SELECT json_group_array(t.json -> 'recordings' ORDER BY words.position) FROM (
     SELECT s.id, row_number() OVER (ORDER BY ${order}) AS position FROM ${ASSIGNED}
     WHERE s.type IN ('vocabulary', 'kana_vocabulary') AND ${condition} ORDER BY position LIMIT ?1
   ) words CROSS JOIN subject_texts t ON t.id = words.id`;

/** A list for each word that is due by a time, the soonest first. */
export function readDueRecordings(storage: Storage, words: number, by: number) {
  const sql = recordingsWhere(dueBy('?2'), 'a.available_at, s.id');
  return storage.list<Recording[]>(sql, words, by);
}

/** A list for each word whose lesson is waiting, in the course's order. */
export function readLessonRecordings(storage: Storage, words: number) {
  return storage.list<Recording[]>(recordingsWhere(LESSON, LESSON_ORDER), words);
}
