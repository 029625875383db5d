import { countUnsent } from '../storage/outbox';
import {
  markRefusalsSeen,
  readSettled,
  readUploadCounts,
  readWaiting,
  type Upload,
  type UploadCounts,
} from '../storage/receipts';
import { readSyncState } from '../storage/syncState';
import type { App } from './app';
import type { Query } from './query';

export type { Upload, UploadCounts };

export type UploadLog = Record<'waiting' | 'refused' | 'recorded' | 'accepted', Upload[]>;

const MOST_ACCEPTED = 100;

export const uploadCountsQuery: Query<UploadCounts> = {
  topics: ['outbox'],
  load: ({ storage }) => readUploadCounts(storage),
};

export const uploadLogQuery: Query<UploadLog> = {
  topics: ['outbox', 'learner', 'synced'],
  async load({ storage }) {
    const [waiting, refused, recorded, accepted] = await Promise.all([
      readWaiting(storage),
      readSettled(storage, 'refused'),
      readSettled(storage, 'recorded'),
      readSettled(storage, 'accepted', MOST_ACCEPTED),
    ]);
    return { waiting, refused, recorded, accepted };
  },
};

export const lastSyncQuery: Query<number | null> = {
  topics: ['synced'],
  load: async ({ storage }) => (await readSyncState(storage)).lastSyncAt ?? null,
};

/** If this cannot be saved, the warning simply stays. */
export function acknowledgeRefusals({ storage }: App): void {
  storage.write(markRefusalsSeen()).catch(() => {});
}

/**
 * Signs out only if all the unsent work reached the service and the learner has not called it off.
 * A refusal stops it too, since signing out would delete the only record of it.
 */
export async function uploadThenSignOut(
  { account, storage, syncing }: App,
  calledOff: AbortSignal,
): Promise<'signed-out' | 'called-off' | 'unsent' | 'refused'> {
  const before = await readUploadCounts(storage);
  // Not `upload`, which passes over whatever the last sync set aside.
  await syncing.sync();
  const [unsent, after] = await Promise.all([countUnsent(storage), readUploadCounts(storage)]);
  if (calledOff.aborted) return 'called-off';
  if (unsent > 0) return 'unsent';
  if (after.unseenRefusals > before.unseenRefusals) return 'refused';
  await account.signOut();
  return 'signed-out';
}
