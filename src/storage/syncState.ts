import type { CollectionName } from '../course/courseApi';
import { each, upsert } from './sql';
import type { Storage, Write } from './storage';

export interface Cursor {
  /** The service's own timestamp, exactly as given. Null until the collection has a record. */
  changedAfter: string | null;
  /** Where an interrupted download goes on from, and the cursor that it will end with. */
  partial?: { afterId: number; newestChange: string | null; saved: number };
  /** Records before the cursor that could not be read, and are still wanted. */
  unreadable?: number[];
}

export type SyncState = Partial<Record<CollectionName, Cursor>> & {
  /** Absent until the first sync is complete. Otherwise only for display. */
  lastSyncAt?: number;
  /** The service's clock minus the device's, as last seen. */
  clockOffset?: number;
  /** The assignments' cursor when level progressions were last fetched. */
  progressionsAsOf?: string | null;
};

export async function readSyncState(storage: Storage): Promise<SyncState> {
  return (await storage.read(`SELECT json_group_object(name, json(value)) FROM sync_state`)) ?? {};
}

export function saveSyncState(changes: SyncState): Write[] {
  const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
  return 'lastSyncAt' in changes
    ? upsert('sync_state', rows, 'synced')
    : upsert('sync_state', rows);
}

/** Makes the next sync download these collections whole. */
export function forgetCursors(collections: readonly CollectionName[]): Write {
  return {
    sql: `DELETE FROM sync_state WHERE name IN ${each('?')}`,
    params: [JSON.stringify(collections)],
  };
}
