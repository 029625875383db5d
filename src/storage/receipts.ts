import type { Outcome } from '../domain/outbox/receipt';
import { VISIBLE } from './sql';
import type { Storage, Write } from './storage';

export interface UploadCounts {
  /** Reviews and lesson starts. */
  results: number;
  /** Changes to synonyms and notes. */
  edits: number;
  unseenRefusals: number;
}

export async function readUploadCounts(storage: Storage): Promise<UploadCounts> {
  const counts = await storage.read<UploadCounts>(
    `SELECT json_object(
       'results', count(*) FILTER (WHERE kind <> 'material'),
       'edits', count(*) FILTER (WHERE kind = 'material'),
       'unseenRefusals', (SELECT count(*) FROM receipts WHERE status = 'refused' AND NOT seen))
     FROM outbox`,
  );
  return counts ?? { results: 0, edits: 0, unseenRefusals: 0 };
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

export interface Unaccepted {
  id: number;
  /** Null for a subject that may not be shown. */
  name: string | null;
  outcome: Exclude<Outcome, { status: 'accepted' }>;
}

/** The latest work that was not simply accepted, refusals first. */
export function readUnaccepted(storage: Storage): Promise<Unaccepted[]> {
  return storage.list(
    `SELECT json_group_array(json_object('id', id, 'name', name, 'outcome', json(outcome))) FROM (
       SELECT p.id, coalesce(s.characters, s.meaning) AS name, p.outcome
       FROM receipts p LEFT JOIN subjects s ON s.id = p.subject_id AND ${VISIBLE}
       WHERE p.status <> 'accepted' ORDER BY p.status DESC, p.id DESC LIMIT 200)`,
  );
}

export const markRefusalsSeen = (): Write => ({
  sql: `UPDATE receipts SET seen = 1 WHERE status = 'refused' AND NOT seen`,
  topics: ['outbox'],
});
