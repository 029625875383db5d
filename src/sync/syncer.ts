import type { CourseApi } from '../course/courseApi';
import { failureOf } from '../course/courseError';
import type { ServiceClock } from '../course/serviceClock';
import { MINUTE, SECOND } from '../domain/time';
import { readLearner } from '../storage/account';
import { hasWorkToSend } from '../storage/outbox';
import type { Storage } from '../storage/storage';
import type { SyncContext, SyncProblem, SyncStatus } from './context';
import { pull } from './pull';
import { nothingSetAside, push } from './push';

const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
/** A backlog gives way to a wanted fetch within its first minute, and then every four or so. */
const SENDS_BEFORE_FETCH = { first: 45, later: 250 };

export interface Syncer {
  /** Sends what is unsent, then fetches. Resolves when syncing is next idle, and never rejects. */
  sync(): Promise<void>;
  /** Sends what is unsent. */
  upload(): Promise<void>;
  /** Ends syncing for good. Once this resolves, nothing more is written. */
  stop(): Promise<void>;
}

interface Options {
  storage: Storage;
  clock: ServiceClock;
  /** A client with the stored token. It rejects while that cannot be read. */
  openApi(signal: AbortSignal): Promise<CourseApi>;
  report(changes: Partial<SyncStatus>): void;
}

/** Runs one sync at a time, and tries again with back-off while one has failed or work is unsent. */
export function createSyncer({ storage, clock, openApi, report }: Options): Syncer {
  const stopper = new AbortController();
  const { signal } = stopper;
  const wanted = { push: false, pull: false };
  let setAside = nothingSetAside();
  let api: CourseApi | null = null;
  let running: Promise<void> | null = null;
  let retryDelay = FIRST_RETRY;
  // A new syncer owes a sync, should whatever started it fail before asking for one.
  let cancelRetry: (() => void) | null = clock.after(FIRST_RETRY, () => void sync());
  let syncsAskedFor = 0;

  async function work(): Promise<void> {
    api ??= await openApi(signal);
    const context: SyncContext = { api, storage, clock, signal, report };
    let sendsBeforeFetch = SENDS_BEFORE_FETCH.first;
    let retriedAfterVacation = false;
    while (wanted.push || wanted.pull) {
      wanted.push = false;
      const end = await push(
        context,
        setAside,
        sent => sent >= (wanted.pull ? sendsBeforeFetch : SENDS_BEFORE_FETCH.later),
      );
      if (end === 'done') report({ missingPermissions: [...setAside.kinds.values()] });
      if (end !== 'paused' && !wanted.pull) continue;

      wanted.pull = false;
      report({ activity: 'downloading' });
      await pull(context);
      report({ download: null, problem: null });
      sendsBeforeFetch = SENDS_BEFORE_FETCH.later;
      // The rest of a backlog, or work held for a vacation that this fetch may have ended.
      const again = end === 'paused' || (end === 'vacation' && !retriedAfterVacation);
      retriedAfterVacation ||= end === 'vacation';
      if (again && (await hasWorkToSend(storage))) wanted.push = true;
      // What that work unlocks is fetched too.
      const heldWork =
        again && wanted.push && (await readLearner(storage))?.vacationStartedAt === null;
      wanted.pull ||= end === 'paused' || heldWork;
    }
  }

  async function run(): Promise<void> {
    let problem: SyncProblem | null;
    let unfinished: boolean;
    do {
      const askedBefore = syncsAskedFor;
      try {
        await work();
        unfinished = await hasWorkToSend(storage);
        problem = null;
      } catch (error) {
        problem = problemOf(error);
        unfinished = true;
        // A sync asked for meanwhile gets a try of its own: the network may just have come back.
        wanted.push = wanted.pull = syncsAskedFor > askedBefore && !signal.aborted;
      }
    } while (wanted.push || wanted.pull);
    running = null;
    if (signal.aborted) return;
    report({ activity: 'idle', download: null, pausedUntil: null, ...(problem && { problem }) });
    if (unfinished && problem !== 'revoked') scheduleRetry();
    else retryDelay = FIRST_RETRY;
  }

  function scheduleRetry() {
    if (cancelRetry) return;
    cancelRetry = clock.after(retryDelay, () => void sync());
    retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY);
  }

  function upload(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    wanted.push = true;
    return (running ??= run());
  }

  function sync(): Promise<void> {
    cancelRetry?.();
    cancelRetry = null;
    setAside = nothingSetAside();
    syncsAskedFor++;
    wanted.pull = true;
    if (!running && !signal.aborted) report({ activity: 'downloading' });
    return upload();
  }

  return {
    sync,
    upload,
    async stop() {
      stopper.abort();
      cancelRetry?.();
      await running;
    },
  };
}

function problemOf(error: unknown): SyncProblem {
  const kind = failureOf(error)?.kind;
  if (kind === 'unauthorised') return 'revoked';
  if (kind === 'hibernating') return 'hibernating';
  return kind ? 'unreachable' : 'storage';
}
