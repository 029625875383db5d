import { createStore } from 'zustand/vanilla';
import { COLLECTION_NAMES } from '../course/courseApi';
import { CourseError } from '../course/courseError';
import { createWaniKaniClient } from '../course/waniKaniClient';
import { forgetCursors } from '../storage/syncState';
import { IDLE, type SyncStatus } from '../sync/context';
import { createSyncer, type Syncer } from '../sync/syncer';
import type { Ground } from './ground';

export { REQUESTS_PER_MINUTE } from '../course/rateLimit';
export type { SyncStatus };

/** Syncs for whichever account is signed in, and does nothing while none is. */
export function createSyncing({ config, device, storage, clock }: Ground) {
  const store = createStore<SyncStatus>(() => IDLE);
  let syncer: Syncer | null = null;
  let lastStop = Promise.resolve();

  async function openApi(signal: AbortSignal) {
    const token = await device.secrets.readToken();
    if (token === null) throw new CourseError({ kind: 'unauthorised' });
    return createWaniKaniClient({ apiUrl: config.apiUrl, token, http: device.http, clock, signal });
  }

  /** There is never a second syncer, since both would send the same work. */
  function start() {
    syncer ??= createSyncer({ storage, clock, openApi, report: store.setState });
  }

  /** Once this resolves nothing more is written, even if an earlier stop was still under way. */
  function stop() {
    lastStop = Promise.all([lastStop, syncer?.stop()]).then(() => store.setState(IDLE));
    syncer = null;
    return lastStop;
  }

  const sync = async () => syncer?.sync();

  return {
    store,
    start,
    stop,
    sync,
    upload: async () => syncer?.upload(),
    /** Fetches every record anew. The cache stays usable, and unsent work and history stay. */
    async downloadAgain() {
      if (!syncer) return;
      // A sync under way would write its cursors back.
      const stopped = stop();
      await stopped;
      try {
        await storage.write(forgetCursors(COLLECTION_NAMES));
      } finally {
        // Whoever has stopped syncing since, to change the account, decides whether it starts.
        if (lastStop === stopped) start();
      }
      await sync();
    },
  };
}

export type Syncing = ReturnType<typeof createSyncing>;
