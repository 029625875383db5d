export type RetryRule =
  | 'promptTypedBack'
  | 'notEnglish'
  | 'readingForMeaning'
  | 'twinMeaning'
  | 'verbWithoutTo'
  | 'kanjiWithTo'
  | 'differentWord'
  | 'homophone'
  | 'meaningForReading'
  | 'notKana'
  | 'otherReading'
  | 'twinReading'
  | 'wordOfSameMeaning'
  | 'largeKana'
  | 'countOfN'
  | 'vowelForLongMark'
  | 'impossibleKana'
  | 'slipInShownKana';

export type Verdict =
  /** `matched` is the stored meaning, synonym or reading. A reading picks the recording. */
  | { verdict: 'correct'; matched: string }
  /** `matched` is the exact spelling. */
  | { verdict: 'close'; matched: string }
  /** `reason` is one line that gives nothing away. `hint` names the type of reading wanted. */
  | { verdict: 'retry'; rule: RetryRule; reason: string; hint?: string }
  | { verdict: 'wrong' };

export const WRONG: Verdict = { verdict: 'wrong' };

export function retry(rule: RetryRule, reason: string, hint?: string): Verdict {
  return { verdict: 'retry', rule, reason, ...(hint && { hint }) };
}
