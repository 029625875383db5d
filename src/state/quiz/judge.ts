import { checkAnswer } from '../../domain/answers/checkAnswer';
import { diagnoseReading } from '../../domain/answers/diagnoseReading';
import { typedKey } from '../../domain/answers/keys';
import { findMixUp } from '../../domain/answers/mixUp';
import type { Verdict } from '../../domain/answers/verdict';
import { finishKana } from '../../domain/kana/finishKana';
import { facetOf, type TypedQuestion } from '../../domain/question';
import type { SubjectCore } from '../../domain/subject';
import { readTimesConfused } from '../../storage/history';
import type { Storage } from '../../storage/storage';
import { readOwners } from '../../storage/subjects';
import type { QuizItem } from './items';

export interface Feedback {
  /** A reading is in kana, however it was typed. */
  typed: string;
  verdict: Verdict;
  /** `times` includes this one. */
  mixUp?: { subject: SubjectCore; times: number };
  diagnosis?: string;
}

/** The verdict on a typed answer, with its explanation. Null for an empty answer. */
export async function judge(
  storage: Storage,
  item: QuizItem,
  question: TypedQuestion,
  typed: string,
): Promise<Feedback | null> {
  const shown = facetOf(question) === 'reading' ? finishKana(typed) : typed;
  // Most answers are exactly right, and need nothing from the rest of the course.
  const alone = checkAnswer({ ...item, question, typed, owners: [] });
  if (!alone || alone.verdict === 'correct') return alone && { typed: shown, verdict: alone };

  const { id } = item.subject;
  const [owners, timesConfused] = await Promise.all([
    readOwners(storage, typedKey(question, typed), id),
    readTimesConfused(storage, id),
  ]);
  const attempt = { ...item, question, typed, owners };
  const verdict = (owners.length > 0 && checkAnswer(attempt)) || alone;
  if (verdict.verdict !== 'wrong') return { typed: shown, verdict };

  const subject = findMixUp(attempt, timesConfused);
  return {
    typed: shown,
    verdict,
    mixUp: subject ? { subject, times: (timesConfused.get(subject.id) ?? 0) + 1 } : undefined,
    diagnosis: diagnoseReading(attempt) ?? undefined,
  };
}
