import { NO_JOTTINGS, withEdits, type Jottings, type MaterialEdit } from '../domain/studyMaterial';
import type { Storage } from './storage';

/** The service's synonyms and notes for a subject, with the learner's unsent edits applied. */
export async function readJottings(storage: Storage, subjectId: number): Promise<Jottings> {
  const found = await storage.read<{ saved: Jottings | null; edits: MaterialEdit[] }>(
    `SELECT json_object(
       'saved', json((SELECT json_object('synonyms', json(synonyms), 'meaningNote', meaning_note,
         'readingNote', reading_note) FROM materials WHERE subject_id = ?1)),
       'edits', json((SELECT json_group_array(work -> 'edit' ORDER BY id)
         FROM outbox WHERE subject_id = ?1 AND kind = 'material')))`,
    subjectId,
  );
  return withEdits(found?.saved ?? NO_JOTTINGS, found?.edits ?? []);
}
