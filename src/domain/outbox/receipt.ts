export type RecordedCause = 'elsewhere' | 'earlier-upload' | 'unchanged';
export type RefusalCause = 'reset' | 'retired' | 'subscription' | 'synonyms-full' | 'unexplained';

/** What became of a piece of work. `stage` is the item's stage on the service afterwards. */
export type Outcome =
  | { status: 'accepted'; stage: number | null }
  | { status: 'recorded'; cause: RecordedCause; stage: number | null }
  | { status: 'refused'; cause: RefusalCause; serviceMessage?: string };

const EXPLANATIONS: Record<RecordedCause | RefusalCause, string> = {
  elsewhere: 'Already done on the website or in another app.',
  'earlier-upload':
    'The service already had it, from an upload whose reply was lost or from another app.',
  unchanged: 'The service’s copy was already that way.',
  reset: 'This item’s progress was reset on the website.',
  retired: 'The course has retired this item.',
  subscription: 'This level is beyond what your subscription covers.',
  'synonyms-full': 'The item already has as many synonyms as the service allows.',
  unexplained: 'The service refused it, also when sent again.',
};

/** Why a piece of work was not simply accepted, in words for the learner. */
export function explainOutcome(outcome: Exclude<Outcome, { status: 'accepted' }>): string {
  const said = outcome.status === 'refused' && outcome.serviceMessage;
  return EXPLANATIONS[outcome.cause] + (said ? ` It said: “${said}”` : '');
}
