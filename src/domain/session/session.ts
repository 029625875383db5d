import type { Ticket } from '../outbox/work';
import type { Question } from '../question';

export type Misses = Partial<Record<Question, number>>;

/** An item as a plan lays it out. */
export interface Card {
  subjectId: number;
  /** In the order in which they are first asked. */
  questions: Question[];
  /** No card is drawn while an earlier group has any left. */
  group: number;
  /** Brought along from an earlier session. */
  misses?: Misses;
  /** Absent in practice, which sends nothing. */
  ticket?: Ticket;
}

/** A card that has come into play. */
export interface Item extends Card {
  /** Those still to be answered rightly. */
  questions: Question[];
  misses: Misses;
  /** Answers counted in this session. */
  answers: number;
}

/** What a session is for, which decides what becomes of a finished item. */
export type Policy =
  | { purpose: 'review' }
  | { purpose: 'lesson'; /** The picked lessons that follow this batch. */ laterIds: number[] }
  | { purpose: 'practice'; title: string };

/** Fixed for the whole session, and so saved once. */
export interface Plan {
  policy: Policy;
  cards: Card[];
  backToBack: boolean;
  /** How many items may be in play at once. */
  width: number;
  seed: number;
}

export interface Prompt {
  subjectId: number;
  question: Question;
}

/** Where a session stands. It is saved after every answer. */
export interface Progress {
  /** How many of the plan's cards have been drawn. */
  drawn: number;
  /** The first is asked next. */
  inPlay: Item[];
  /** At the end of the whole queue. */
  skipped: Item[];
  finished: { subjectId: number; missed: boolean }[];
  right: number;
  wrong: number;
  wrappingUp: boolean;
}

/** A counted answer that is still on screen. */
export interface Mark extends Prompt {
  verdict: 'correct' | 'close' | 'wrong';
}

export interface Session {
  plan: Plan;
  progress: Progress;
  mark: Mark | null;
  /** The last answer, while it can be taken back, and how things stood before it. */
  last: { mark: Mark; item: Item; before: Progress } | null;
}

/** So few items in play keep both halves of an item within memory's reach. */
export const USUAL_WIDTH = 10;

/** The question on screen. Null once the session is over. */
export function promptOf({ mark, progress }: Session): Prompt | null {
  if (mark) return mark;
  const item = progress.inPlay[0];
  return item?.questions[0] ? { subjectId: item.subjectId, question: item.questions[0] } : null;
}

/** The item, if it has been drawn and is not yet finished. */
export function openItem({ inPlay, skipped }: Progress, subjectId: number): Item | undefined {
  return [...inPlay, ...skipped].find(item => item.subjectId === subjectId);
}

export function remainingCount({ plan, progress }: Pick<Session, 'plan' | 'progress'>): number {
  return plan.cards.length - progress.drawn + progress.inPlay.length + progress.skipped.length;
}

/** Null before the first answer. Rounded down, so that 100 means no miss. */
export function percentCorrect({ right, wrong }: Pick<Progress, 'right' | 'wrong'>): number | null {
  return right + wrong === 0 ? null : Math.floor((100 * right) / (right + wrong));
}

export const wasMissed = (item: Item) => Object.values(item.misses).some(count => count > 0);

export const canUndo = (session: Session) => session.last?.mark.verdict === 'wrong';
