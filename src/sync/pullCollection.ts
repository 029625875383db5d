import type { CollectionName, Collections, Page } from '../course/courseApi';
import { dropAbsent, saveRecords } from '../storage/cache';
import type { Write } from '../storage/storage';
import { readSyncState, saveSyncState, type Cursor } from '../storage/syncState';
import { patiently, type SyncContext } from './context';
import { notingIn } from './unreadable';

/** Records to a transaction: few enough that an answer never waits long behind one. */
const SLICE = { subjects: 40, others: 250 };
/** No session runs during the first sync, and every transaction rewrites the same index pages. */
const FIRST_SYNC_SLICE = 1000;

/**
 * Brings one collection up to date, and gives its new cursor. Each page is saved with the place to
 * go on from, while the next is on its way. `alongside` adds writes to each slice's transaction.
 */
export async function pullCollection<C extends CollectionName>(
  context: SyncContext,
  collection: C,
  alongside: (records: Collections[C][]) => Write[] = () => [],
): Promise<string | null> {
  const { api, storage, report } = context;
  const { [collection]: cursor, lastSyncAt } = await readSyncState(storage);
  const slice = lastSyncAt
    ? SLICE[collection === 'subjects' ? 'subjects' : 'others']
    : FIRST_SYNC_SLICE;
  const changedAfter = cursor?.changedAfter ?? null;
  let { afterId, saved } = cursor?.partial ?? { afterId: 0, saved: 0 };
  const unreadable = new Set(cursor?.unreadable);

  let page: Page<Collections[C]> = await patiently(context, () =>
    api.page(collection, { changedAfter, afterId }, notingIn(unreadable, collection)),
  );
  if (cursor && !cursor.partial && page.ids.length === 0) return changedAfter;
  // Only the first page's timestamp is safe: a later one may cover an edit to a record already passed.
  const newestChange = (cursor?.partial ?? page).newestChange ?? changedAfter;

  for (;;) {
    const { next, ids, total } = page;
    const nextPage = next && patiently(context, next);
    // If saving fails first, the next page's own failure has no one left to hear it.
    nextPage?.catch(() => {});

    for (const records of slices(page.records, slice)) {
      await storage.write(saveRecords(collection, records), alongside(records));
    }
    saved += ids.length;
    const throughId = nextPage ? (ids.at(-1) ?? afterId) : Number.MAX_SAFE_INTEGER;
    const reached: Cursor = nextPage
      ? { changedAfter, partial: { afterId: throughId, newestChange, saved } }
      : { changedAfter: newestChange };
    await storage.write(
      changedAfter === null ? dropAbsent(collection, { afterId, throughId }, ids) : [],
      saveSyncState({ [collection]: { ...reached, unreadable: [...unreadable] } }),
    );
    report({ download: { collection, saved, total: Math.max(total, saved) } });
    if (!nextPage) return newestChange;
    afterId = throughId;
    page = await nextPage;
  }
}

function* slices<Item>(items: Iterable<Item>, size: number): Iterable<Item[]> {
  let slice: Item[] = [];
  for (const item of items) {
    slice.push(item);
    if (slice.length < size) continue;
    yield slice;
    slice = [];
  }
  if (slice.length) yield slice;
}
