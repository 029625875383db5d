import {
  markRefusalsSeen,
  readUnaccepted,
  type Unaccepted,
  readUploadCounts,
  type UploadCounts,
} from '../storage/receipts';
import type { App } from './app';
import type { Query } from './query';

export const uploadCountsQuery: Query<UploadCounts> = {
  topics: ['outbox'],
  load: ({ storage }) => readUploadCounts(storage),
};

export const unacceptedQuery: Query<Unaccepted[]> = {
  topics: ['outbox'],
  load: ({ storage }) => readUnaccepted(storage),
};

/** If this cannot be saved, the warning simply stays. */
export function acknowledgeRefusals({ storage }: App): void {
  storage.write(markRefusalsSeen()).catch(() => {});
}
