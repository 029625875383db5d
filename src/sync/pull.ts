import { dropAssignments, dropProgressFrom, saveRecords } from '../storage/cache';
import { settleReset } from '../storage/outbox';
import { readConfirmedResetIds, readDisputed } from '../storage/schedule';
import { forgetCursors, readSyncState, saveSyncState } from '../storage/syncState';
import { patiently, type SyncContext } from './context';
import { pullCollection } from './pullCollection';
import { refreshLearner } from './refreshLearner';
import { retryUnreadable } from './unreadable';

/** As many ids as fit in an address. Past that, fetching every assignment is simpler. */
const MAX_DISPUTED = 200;

/** Brings the whole cache up to date. With nothing new, that is eight requests. */
export async function pull(context: SyncContext): Promise<void> {
  const { storage, clock } = context;
  await patiently(context, () => refreshLearner(context));
  await pullResets(context);
  await pullCollection(context, 'srsSystems');
  await pullCollection(context, 'subjects');
  // A failure between these two leaves them out of step, which a result's ticket allows for.
  await pullCollection(context, 'statistics');
  const assignmentsAsOf = await pullCollection(context, 'assignments');
  await pullCollection(context, 'materials');

  // A level begins or ends only when assignments change.
  const { progressions, progressionsAsOf } = await readSyncState(storage);
  if (!progressions || progressionsAsOf !== assignmentsAsOf) {
    await pullCollection(context, 'progressions');
    await storage.write(saveSyncState({ progressionsAsOf: assignmentsAsOf }));
  }

  await retryUnreadable(context);
  await crossCheckDue(context);
  await storage.write(saveSyncState({ lastSyncAt: clock.now(), clockOffset: clock.offset() }));
}

/** What a reset wipes may never show up as a change, so it is dropped and fetched whole. */
async function pullResets(context: SyncContext): Promise<void> {
  const known = await readConfirmedResetIds(context.storage);
  await pullCollection(context, 'resets', resets =>
    resets.flatMap(({ id, targetLevel, confirmedAt }) =>
      confirmedAt === null || known.includes(id)
        ? []
        : [
            ...settleReset(targetLevel, confirmedAt, context.clock.now()),
            ...dropProgressFrom(targetLevel),
            forgetCursors(['assignments', 'statistics', 'progressions']),
          ],
    ),
  );
}

/** Fetches again any assignment about which the cache and the service's own due list disagree. */
async function crossCheckDue(context: SyncContext): Promise<void> {
  const { api, storage } = context;
  const report = await patiently(context, () => api.dueReport());
  const subjectIds = await readDisputed(storage, report.hour, report.subjectIds);
  if (subjectIds.length > MAX_DISPUTED) {
    await storage.write(forgetCursors(['assignments']));
    await pullCollection(context, 'assignments');
  } else if (subjectIds.length > 0) {
    // One that cannot be read is dropped with the rest: it is known to be wrong.
    const { records } = await patiently(context, () =>
      api.page('assignments', { subjectIds }, () => {}),
    );
    await storage.write(dropAssignments(subjectIds), saveRecords('assignments', [...records]));
  }
}
