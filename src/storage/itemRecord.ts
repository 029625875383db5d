import type { Standing, WrongAnswer } from '../domain/standing';
import { ANY_SUBJECT, bool, LEARNED, LESSON, LOCKED, SCHEDULED, UNSENT } from './sql';
import type { Storage } from './storage';

export function readStanding(storage: Storage, subjectId: number): Promise<Standing | null> {
  return storage.read(
    `SELECT CASE
       WHEN ${UNSENT} THEN json_object('is', 'unsent')
       WHEN ${LOCKED} THEN json_object('is', 'locked')
       WHEN NOT ${LEARNED} THEN json_object('is', 'lesson', 'available', ${bool(LESSON)})
       ELSE json_object('is', 'learned', 'stage', a.stage,
         'reviewAt', iif(${SCHEDULED}, a.available_at, NULL)) END
     FROM ${ANY_SUBJECT} WHERE s.id = ?`,
    subjectId,
  );
}

export interface Tally {
  right: number;
  wrong: number;
  streak: number;
}

/** The service's count of review answers, or null before the first review. */
export function readTallies(
  storage: Storage,
  subjectId: number,
): Promise<{ meaning: Tally; reading: Tally } | null> {
  const tally = (facet: string) =>
    `json_object('right', ${facet}_right, 'wrong', ${facet}_wrong, 'streak', ${facet}_streak)`;
  return storage.read(
    `SELECT json_object('meaning', ${tally('meaning')}, 'reading', ${tally('reading')})
     FROM statistics WHERE subject_id = ? AND meaning_right + meaning_wrong > 0`,
    subjectId,
  );
}

/** Every wrong answer typed for a subject, the latest first. */
export function readWrongAnswers(storage: Storage, subjectId: number): Promise<WrongAnswer[]> {
  return storage.list(
    `SELECT json_group_array(json_object('question', question, 'typed', typed) ORDER BY id DESC)
     FROM answers WHERE subject_id = ? AND verdict = 'wrong' AND typed <> ''`,
    subjectId,
  );
}
