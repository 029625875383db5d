import type { Outcome } from '../domain/outbox/receipt';
import type { Storage } from './storage';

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
