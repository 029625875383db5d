import type { OutboxEntry } from '../domain/outbox/work';
import { MINUTE } from '../domain/time';
import type { Storage } from '../storage/storage';
import type { Delivery } from './attempt';
import type { SyncContext } from './context';

// A request that has timed out, or outlived the app, can still reach the service. Work is not
// settled while one of its own sends might yet prove that wrong.

/** Longer than a gateway keeps a request waiting. */
const STRAY_LIFE = MINUTE;

/** By entry and attempt, whether the wait is over. A relaunch only begins it again. */
const waits = new WeakMap<Storage, Map<string, boolean>>();

const keyOf = ({ id, attempts }: OutboxEntry) => `${id} ${attempts}`;

/** Ask before the read that is to settle the entry. */
export function mayHaveStray({ storage }: SyncContext, entry: OutboxEntry): boolean {
  return entry.attempts > 0 && !waits.get(storage)?.get(keyOf(entry));
}

export function outwaitStray({ storage, clock }: SyncContext, entry: OutboxEntry): Delivery {
  const over = waits.get(storage) ?? new Map<string, boolean>();
  waits.set(storage, over);
  const key = keyOf(entry);
  if (!over.has(key)) {
    over.set(key, false);
    clock.after(STRAY_LIFE, () => over.set(key, true));
  }
  return { end: 'postponed' };
}
