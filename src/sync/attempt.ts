import { failureOf } from '../course/courseError';
import type { Outcome } from '../domain/outbox/receipt';
import type { OutboxEntry, Permission } from '../domain/outbox/work';
import { saveTries, settle } from '../storage/outbox';
import type { Write } from '../storage/storage';
import type { SyncContext } from './context';
import { refreshLearner } from './refreshLearner';

/** How sending one entry ended. A failure that concerns every entry is thrown instead. */
export type Delivery =
  | { end: 'settled' }
  /** This entry must wait, and the rest may go on. */
  | { end: 'postponed' }
  | { end: 'vacation' }
  | { end: 'no-permission'; permission: Permission };

/** Sends that fail while reads succeed. After this many, the entry stops holding up the rest. */
const PATIENCE = 3;

export async function conclude(
  context: SyncContext,
  entry: OutboxEntry,
  outcome: Outcome,
  ...writes: (Write | Write[])[]
): Promise<Delivery> {
  await context.storage.write(...writes, settle(entry, outcome, context.clock.now()));
  return { end: 'settled' };
}

/** Tells whether a time has gone by since now, as when the device slept between a read and a write. */
export function lapsesAfter({ clock }: SyncContext, duration: number): () => boolean {
  // The device's time, since a reply may correct the service's.
  const deviceTime = () => clock.now() - clock.offset();
  const from = deviceTime();
  return () => Math.abs(deviceTime() - from) > duration;
}

/**
 * Makes an entry's one write. The attempt is on disk before the request leaves, and is taken off
 * only when the service has clearly said no, so a crash or a lost reply always leaves the doubt.
 * Nothing is sent once what the write was decided on has lapsed.
 */
export async function attempt(
  context: SyncContext,
  entry: OutboxEntry,
  permission: Permission,
  hasLapsed: () => boolean,
  write: () => Promise<Delivery>,
): Promise<Delivery | { end: 'lapsed' } | { end: 'refused'; message: string }> {
  const { storage } = context;
  await storage.write(saveTries({ ...entry, attempts: entry.attempts + 1 }));
  if (hasLapsed()) {
    await storage.write(saveTries(entry));
    return { end: 'lapsed' };
  }
  try {
    return await write();
  } catch (error) {
    const failure = failureOf(error);
    if (failure?.kind === 'unreachable' && entry.attempts + 1 >= PATIENCE)
      return { end: 'postponed' };
    if (!failure || failure.kind === 'unreachable') throw error;

    const refusals = entry.refusals + Number(failure.kind === 'refused');
    await storage.write(saveTries({ ...entry, refusals }));
    if (failure.kind === 'refused') return { end: 'refused', message: failure.message };
    if (failure.kind === 'rate-limited' || failure.kind === 'hibernating') throw error;
    // A revoked token and a missing permission can look alike. Only the first fails a read.
    await refreshLearner(context);
    return { end: 'no-permission', permission };
  }
}

/** Clears an entry's refusals, whose cause turned out to be one that passes. */
export async function excuse(
  context: SyncContext,
  entry: OutboxEntry,
  end: 'vacation' | 'postponed',
): Promise<Delivery> {
  await context.storage.write(saveTries({ ...entry, refusals: 0 }));
  return { end };
}

export async function fetchOne<C extends 'assignments' | 'statistics' | 'materials'>(
  { api }: SyncContext,
  collection: C,
  subjectId: number,
) {
  const { records } = await api.page(collection, { subjectIds: [subjectId] });
  return [...records].find(record => record.subjectId === subjectId);
}
