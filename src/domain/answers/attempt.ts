import type { TypedQuestion } from '../question';
import type { SubjectCore } from '../subject';
import type { Verdict } from './verdict';

export interface Owner {
  subject: SubjectCore;
  learned: boolean;
}

/** An answer, and as much of the course as it takes to judge it. */
export interface Attempt {
  question: TypedQuestion;
  typed: string;
  subject: SubjectCore;
  synonyms: string[];
  components: SubjectCore[];
  /** Other subjects with the same characters. */
  twins: SubjectCore[];
  /** Other live subjects whose `answerKeys` hold the `typedKey`. Never decides a `correct`. */
  owners: Owner[];
}

/** Gives a verdict on the attempt, whose typed key is `key`, or leaves it to the next rule. */
export type Rule = (attempt: Attempt, key: string) => Verdict | null;

export function showsCharacters({ question }: Attempt): boolean {
  return question === 'meaning' || question === 'reading';
}
