import { typedKey } from './answers/keys';
import { facetOf, type TypedQuestion } from './question';
import type { Facet } from './subject';

/** Where the learner stands on one subject. */
export type Standing =
  | { is: 'locked' }
  | { is: 'lesson'; available: boolean }
  /** Its stage is unknown until the service has taken its result. */
  | { is: 'unsent' }
  /** There is no review once it is burned, on vacation, or while it is above the learner's level. */
  | { is: 'learned'; stage: number; reviewAt: number | null };

export interface WrongAnswer {
  question: TypedQuestion;
  typed: string;
}

export interface RepeatedMiss {
  facet: Facet;
  typed: string;
  times: number;
}

/** The wrong answers, most frequent first. Spellings that would be marked alike count as one. */
export function countMisses(answers: WrongAnswer[]): RepeatedMiss[] {
  const misses = new Map<string, RepeatedMiss>();
  for (const { question, typed } of answers) {
    const facet = facetOf(question);
    const key = `${facet} ${typedKey(question, typed)}`;
    const miss = misses.get(key) ?? { facet, typed: typed.trim(), times: 0 };
    misses.set(key, { ...miss, times: miss.times + 1 });
  }
  return [...misses.values()].sort((a, b) => b.times - a.times);
}
