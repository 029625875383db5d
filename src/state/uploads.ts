import { readUploadCounts, type UploadCounts } from '../storage/receipts';
import type { Query } from './query';

export const uploadCountsQuery: Query<UploadCounts> = {
  topics: ['outbox'],
  load: ({ storage }) => readUploadCounts(storage),
};
