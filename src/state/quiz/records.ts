import { lessonResults, resultsOf } from '../../domain/session/results';
import { openItem, remainingCount, wasMissed, type Session } from '../../domain/session/session';
import { justFinished } from '../../domain/session/steps';
import { recordAnswer } from '../../storage/history';
import { enqueue } from '../../storage/outbox';
import { dropOpenMisses, dropProgress, saveOpenMisses, saveProgress } from '../../storage/sessions';
import type { Write } from '../../storage/storage';
import type { Feedback } from './judge';

// What each step of a session writes. A step's writes are always one transaction.

const MAX_TYPED_KEPT = 100;

/** Practice is never resumed, so only its answers are kept. */
export function placeWrites(session: Session): Write[] {
  const { purpose } = session.plan.policy;
  if (purpose === 'practice') return [];
  return [
    remainingCount(session) === 0 ? dropProgress(purpose) : saveProgress(purpose, session.progress),
  ];
}

export function missWrites({ plan, progress }: Session, subjectId: number): Write[] {
  if (plan.policy.purpose !== 'review') return [];
  const item = openItem(progress, subjectId);
  return [item && wasMissed(item) ? saveOpenMisses(item) : dropOpenMisses(subjectId)];
}

/** The course can withdraw a lesson quiz's last card, which finishes the batch with no answer. */
export function cutShortWrites(before: Session, after: Session, at: number): Write[] {
  const ended = remainingCount(before) > 0 && remainingCount(after) === 0;
  if (!ended || after.plan.policy.purpose !== 'lesson') return [];
  return lessonResults(after).map(({ subjectId, work }) => enqueue(subjectId, work, at));
}

/** The history entry for the answer on screen, and any result that it completes. */
export function answerWrites(
  session: Session,
  feedback: Feedback,
  at: number,
  timeSpent: number,
): Write[] {
  const { mark, plan } = session;
  if (!mark) return [];
  const finished = justFinished(session);
  return [
    recordAnswer({
      ...mark,
      at,
      timeSpent,
      purpose: plan.policy.purpose,
      typed: [...feedback.typed.trim().slice(0, 2 * MAX_TYPED_KEPT)]
        .slice(0, MAX_TYPED_KEPT)
        .join(''),
      mixUpId: feedback.mixUp?.subject.id ?? null,
      finish: finished && (wasMissed(finished) ? 'missed' : 'clean'),
    }),
    ...missWrites(session, mark.subjectId),
    ...resultsOf(session).map(({ subjectId, work }) =>
      enqueue(subjectId, work, at, mark.verdict === 'close'),
    ),
  ];
}
