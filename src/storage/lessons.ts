import type { SubjectBrief } from '../domain/subject';
import { ASSIGNED, BRIEF, LESSON, LESSON_ORDER } from './sql';
import type { Storage } from './storage';

/** The lessons that are waiting, in the course's order. */
export function readLessonBriefs(storage: Storage): Promise<SubjectBrief[]> {
  return storage.list(
    `SELECT json_group_array(${BRIEF} ORDER BY ${LESSON_ORDER}) FROM ${ASSIGNED} WHERE ${LESSON}`,
  );
}
