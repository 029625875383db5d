import type { CollectionName, CourseApi } from '../course/courseApi';
import { failureOf } from '../course/courseError';
import type { ServiceClock } from '../course/serviceClock';
import type { Permission } from '../domain/outbox/work';
import type { Storage } from '../storage/storage';

export type SyncProblem = 'unreachable' | 'revoked' | 'hibernating' | 'storage';

export interface SyncStatus {
  activity: 'idle' | 'uploading' | 'downloading';
  /** The collection being fetched, while there is anything in it to save. */
  download: { collection: CollectionName; saved: number; total: number } | null;
  /** Until when the rate limit holds everything up. */
  pausedUntil: number | null;
  /** Why the last run stopped short. */
  problem: SyncProblem | null;
  missingPermissions: Permission[];
}

export const IDLE: SyncStatus = {
  activity: 'idle',
  download: null,
  pausedUntil: null,
  problem: null,
  missingPermissions: [],
};

/** What every part of a sync works with. */
export interface SyncContext {
  api: CourseApi;
  storage: Storage;
  clock: ServiceClock;
  /** Aborted when syncing is stopped for good, as at sign-out. */
  signal: AbortSignal;
  report(changes: Partial<SyncStatus>): void;
}

/** Runs a task, and runs it again from its start each time that the rate limit has passed. */
export async function patiently<Result>(
  context: SyncContext,
  task: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await task();
    } catch (error) {
      const failure = failureOf(error);
      if (failure?.kind !== 'rate-limited' || context.signal.aborted) throw error;
      context.report({ pausedUntil: context.clock.now() + failure.wait });
      await sleep(context, failure.wait);
      context.report({ pausedUntil: null });
    }
  }
}

function sleep({ clock, signal }: SyncContext, delay: number): Promise<void> {
  return new Promise(resolve => {
    const wake = () => {
      cancel();
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const cancel = clock.after(delay, wake);
    signal.addEventListener('abort', wake);
  });
}
