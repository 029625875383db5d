import type { Outcome } from '../domain/outbox/receipt';
import type { MaterialEdit } from '../domain/studyMaterial';
import type { SubjectBrief } from '../domain/subject';
import { BRIEF, VISIBLE } from './sql';
import type { Storage, Write } from './storage';

export interface UploadCounts {
  /** Reviews and lesson starts. */
  results: number;
  /** Changes to synonyms and notes. */
  edits: number;
  /** How much has gone since the newest unsent work was done: the progress through a backlog. */
  sent: number;
  unseenRefusals: number;
}

export async function readUploadCounts(storage: Storage): Promise<UploadCounts> {
  const counts = await storage.read<UploadCounts>(
    `SELECT json_object(
       'results', count(*) FILTER (WHERE kind <> 'material'),
       'edits', count(*) FILTER (WHERE kind = 'material'),
       'sent', (SELECT count(*) FROM receipts WHERE settled_at >= (SELECT max(done_at) FROM outbox)),
       'unseenRefusals', (SELECT count(*) FROM receipts WHERE status = 'refused' AND NOT seen))
     FROM outbox`,
  );
  return counts ?? { results: 0, edits: 0, sent: 0, unseenRefusals: 0 };
}

/** What became of each subject's latest review. Null while it is unsent. */
export async function readReviewOutcomes(
  storage: Storage,
  subjectIds: number[],
): Promise<Map<number, Outcome | null>> {
  return new Map(
    await storage.list<[number, Outcome | null]>(
      `SELECT json_group_array(json_array(wanted.value, json((
         SELECT outcome FROM receipts WHERE subject_id = wanted.value AND kind = 'review'
           AND NOT EXISTS (SELECT 1 FROM outbox WHERE subject_id = wanted.value AND kind = 'review')
         ORDER BY id DESC LIMIT 1))))
       FROM json_each(?) wanted`,
      JSON.stringify(subjectIds),
    ),
  );
}

/** A piece of work, sent or not. */
export interface Upload {
  /** Unique among the unsent, and among the sent. */
  id: number;
  /** Null for a subject that may not be shown. */
  subject: SubjectBrief | null;
  doneAt: number;
  /** A result's kind, or the edit. */
  what: 'review' | 'lesson' | MaterialEdit;
  /** Null while it is unsent. */
  outcome: Outcome | null;
}

const uploads = (rows: string, order: string) =>
  `SELECT json_group_array(json_object(
     'id', u.id, 'subject', json(iif(s.id IS NULL, NULL, ${BRIEF})), 'doneAt', u.done_at,
     'what', json(iif(u.kind = 'material', u.work -> '$.edit', json_quote(u.kind))),
     'outcome', json(u.outcome)) ORDER BY ${order})
   FROM (${rows}) u LEFT JOIN subjects s ON s.id = u.subject_id AND ${VISIBLE}`;

/** In the order in which it will be sent. */
export function readWaiting(storage: Storage): Promise<Upload[]> {
  return storage.list(uploads(`SELECT *, NULL AS outcome FROM outbox`, 'u.id'));
}

/** The newest first. With no `limit`, all that are kept. */
export function readSettled(
  storage: Storage,
  status: Outcome['status'],
  limit = -1,
): Promise<Upload[]> {
  const rows = `SELECT * FROM receipts WHERE status = ? ORDER BY id DESC LIMIT ?`;
  return storage.list(uploads(rows, 'u.id DESC'), status, limit);
}

export const markRefusalsSeen = (): Write => ({
  sql: `UPDATE receipts SET seen = 1 WHERE status = 'refused' AND NOT seen`,
  topics: ['outbox'],
});
