import type { LessonWork, ReviewWork } from '../outbox/work';
import { remainingCount, type Session } from './session';
import { justFinished } from './steps';

export interface Result {
  subjectId: number;
  work: ReviewWork | LessonWork;
}

/** What the answer on screen gives the service to hear: a review, a whole batch, or nothing. */
export function resultsOf(session: Session): Result[] {
  const item = justFinished(session);
  if (!item?.ticket) return [];
  if (session.plan.policy.purpose === 'lesson') {
    return remainingCount(session) === 0 ? lessonResults(session) : [];
  }
  const { meaning: wrongMeaning = 0, reading: wrongReading = 0 } = item.misses;
  return [
    {
      subjectId: item.subjectId,
      work: { kind: 'review', ticket: item.ticket, wrongMeaning, wrongReading },
    },
  ];
}

/** A start for each item of a lesson quiz that has been answered rightly. */
export function lessonResults({ plan, progress }: Pick<Session, 'plan' | 'progress'>): Result[] {
  return plan.cards.flatMap(({ subjectId, ticket }) =>
    ticket && progress.finished.some(item => item.subjectId === subjectId)
      ? { subjectId, work: { kind: 'lesson', ticket } }
      : [],
  );
}
