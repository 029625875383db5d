import { facetOf } from '../question';
import type { Attempt } from './attempt';
import { foldText, typedKey } from './keys';
import { MEANING_RULES } from './meaningRules';
import { READING_RULES } from './readingRules';
import { WRONG, type Verdict } from './verdict';

export type { Attempt };

/** The verdict of the first rule that has one, or null for an empty answer. */
export function checkAnswer(attempt: Attempt): Verdict | null {
  if (!foldText(attempt.typed)) return null;
  const key = typedKey(attempt.question, attempt.typed);
  for (const rule of facetOf(attempt.question) === 'meaning' ? MEANING_RULES : READING_RULES) {
    const verdict = rule(attempt, key);
    if (verdict) return verdict;
  }
  return WRONG;
}
