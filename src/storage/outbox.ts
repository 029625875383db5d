import type { Outcome } from '../domain/outbox/receipt';
import type { OutboxEntry, Work } from '../domain/outbox/work';
import { bool, each } from './sql';
import type { Storage, Write } from './storage';

/** Held work is safe on disk, but not sent until `releaseHeld`: the learner may yet take it back. */
export function enqueue(subjectId: number, work: Work, doneAt: number, held = false): Write {
  return {
    sql: `INSERT INTO outbox (kind, subject_id, done_at, work, held) VALUES (?, ?, ?, ?, ?)`,
    params: [work.kind, subjectId, doneAt, JSON.stringify(work), Number(held)],
    topics: work.kind === 'material' ? ['outbox', 'materials'] : ['outbox'],
  };
}

export const releaseHeld = (throughId = Number.MAX_SAFE_INTEGER): Write => ({
  sql: `UPDATE outbox SET held = 0 WHERE held AND id <= ?`,
  params: [throughId],
  topics: ['outbox'],
});

export const withdrawHeld = (subjectIds: number[]): Write => ({
  sql: `DELETE FROM outbox WHERE held AND subject_id IN ${each('?')}`,
  params: [JSON.stringify(subjectIds)],
  topics: ['outbox'],
});

export function readLastHeldId(storage: Storage): Promise<number | null> {
  return storage.read(`SELECT max(id) FROM outbox WHERE held`);
}

export async function countUnsent(storage: Storage): Promise<number> {
  return (await storage.read<number>(`SELECT count(*) FROM outbox`)) ?? 0;
}

export async function hasWorkToSend(storage: Storage): Promise<boolean> {
  return (await storage.read(`SELECT 1 FROM outbox WHERE NOT held LIMIT 1`)) !== null;
}

export interface NextEntry extends OutboxEntry {
  /** The cached assignment is no longer the one that was answered. */
  overtaken: boolean;
}

/** The oldest work after an entry, passing over some kinds. */
export function readNextEntry(
  storage: Storage,
  afterId: number,
  passOver: Work['kind'][],
): Promise<NextEntry | null> {
  return storage.read(
    `SELECT json_object('id', o.id, 'subjectId', o.subject_id, 'doneAt', o.done_at,
       'work', json(o.work), 'attempts', o.attempts, 'refusals', o.refusals,
       'overtaken', ${bool(`a.available_at IS NOT o.work ->> '$.ticket.availableAt'`)})
     FROM outbox o LEFT JOIN assignments a ON a.subject_id = o.subject_id
     WHERE o.id > ?1 AND NOT o.held AND o.kind NOT IN ${each('?2')} ORDER BY o.id LIMIT 1`,
    afterId,
    JSON.stringify(passOver),
  );
}

export function saveTries({ id, attempts, refusals }: OutboxEntry): Write {
  return {
    sql: `UPDATE outbox SET attempts = ?, refusals = ? WHERE id = ?`,
    params: [attempts, refusals, id],
  };
}

/** Moves an entry out of the outbox and leaves a receipt. */
export function settle({ id, work }: OutboxEntry, outcome: Outcome, now: number): Write[] {
  const writes = settleWhere('id = ?1', [id], outcome, now);
  return work.kind === 'material'
    ? writes.map(write => ({ ...write, topics: ['outbox', 'materials'] }))
    : writes;
}

/** Retires the results that a reset has made void: those for its levels, done before it. */
export function settleReset(targetLevel: number, confirmedAt: number, now: number): Write[] {
  return settleWhere(
    `kind <> 'material' AND done_at <= ?2 AND work ->> '$.ticket.unlockedAt' < ?2
     AND subject_id IN (SELECT id FROM subjects WHERE level >= ?1)`,
    [targetLevel, confirmedAt],
    { status: 'refused', cause: 'reset' },
    now,
  );
}

function settleWhere(condition: string, params: number[], outcome: Outcome, now: number): Write[] {
  const next = (offset: number) => `?${params.length + offset}`;
  return [
    {
      sql: `INSERT INTO receipts (kind, subject_id, done_at, work, settled_at, status, outcome)
        SELECT kind, subject_id, done_at, work, ${next(1)}, ${next(2)}, ${next(3)}
        FROM outbox WHERE ${condition} ORDER BY id`,
      params: [...params, now, outcome.status, JSON.stringify(outcome)],
    },
    { sql: `DELETE FROM outbox WHERE ${condition}`, params, topics: ['outbox'] },
  ];
}

/** A refusal stays until the learner has seen it, however old. */
export function pruneReceipts(before: number): Write {
  return {
    sql: `DELETE FROM receipts WHERE settled_at < ? AND (seen OR status <> 'refused')`,
    params: [before],
  };
}
