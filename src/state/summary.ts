import type { Outcome } from '../domain/outbox/receipt';
import { readReviewOutcomes } from '../storage/receipts';
import type { Query } from './query';

/** What the service made of each item's review. Null while it is waiting to upload. */
export const outcomesQuery: Query<Map<number, Outcome | null>, [subjectIds: number[]]> = {
  topics: ['outbox'],
  load: ({ storage }, subjectIds) => readReviewOutcomes(storage, subjectIds),
};
