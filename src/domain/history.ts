import type { Question } from './question';

export type Purpose = 'review' | 'lesson' | 'practice';

/** One counted answer. The history lives on the device only: the service keeps none. */
export interface AnswerRecord {
  subjectId: number;
  at: number;
  purpose: Purpose;
  question: Question;
  verdict: 'correct' | 'close' | 'wrong';
  /** Empty when the answer was drawn or self-graded. */
  typed: string;
  /** The item that a wrong answer would have been right for. */
  mixUpId: number | null;
  timeSpent: number;
  /** Set on the answer that finished its item. */
  finish: 'clean' | 'missed' | null;
}

/** A quarter of an hour of study, so that every time zone's days and hours can be rebuilt. */
export interface StudySlot {
  at: number;
  /** All but `lessons` count reviews only. */
  rightAnswers: number;
  wrongAnswers: number;
  finishedItems: number;
  /** Finished with no miss. */
  cleanItems: number;
  lessons: number;
  timeSpent: number;
}
