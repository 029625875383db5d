import { COLLECTION_NAMES, type CollectionName, type PassOver } from '../course/courseApi';
import { unreachable } from '../course/courseError';
import { saveRecords } from '../storage/cache';
import { readSyncState, saveSyncState } from '../storage/syncState';
import { patiently, type SyncContext } from './context';

// A record that cannot be read must not stop every sync. It is noted, and asked for until it can.

/** More than this is not a stray record, but a reply of the wrong shape. */
const MOST_UNREADABLE = 10;
/** Without any one of these, the rest of the cache would mislead. */
const INDISPENSABLE: CollectionName[] = ['resets', 'srsSystems'];

export const notingIn =
  (unreadable: Set<number>, collection: CollectionName): PassOver =>
  id => {
    if (unreadable.add(id).size > MOST_UNREADABLE || INDISPENSABLE.includes(collection))
      throw unreachable();
  };

export async function retryUnreadable(context: SyncContext): Promise<void> {
  const { api, storage } = context;
  const state = await readSyncState(storage);
  for (const collection of COLLECTION_NAMES) {
    const cursor = state[collection];
    const ids = cursor?.unreadable;
    if (!ids?.length) continue;
    const unreadable: number[] = [];
    const { records } = await patiently(context, () =>
      api.page(collection, { ids }, id => void unreadable.push(id)),
    );
    const saved = saveRecords(collection, [...records]);
    await storage.write(saved, saveSyncState({ [collection]: { ...cursor, unreadable } }));
  }
}
