import type { Clock } from '../device/clock';

/** Waits until all of the work has settled, but no longer than this. The rest carries on. */
export function waitAtMost(clock: Clock, patience: number, work: Promise<unknown>[]) {
  return new Promise<void>(resolve => {
    const cancel = clock.after(patience, resolve);
    void Promise.allSettled(work).then(cancel).then(resolve);
  });
}
