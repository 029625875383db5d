import { withEdits, NO_JOTTINGS, type MaterialEdit } from '../domain/studyMaterial';
import { LESSON_ORDER, VISIBLE } from './sql';
import type { Storage } from './storage';

/** Every visible subject's search entry, in the course's order, as one text. */
export async function readSearchText(storage: Storage): Promise<string> {
  const text = await storage.text(
    `SELECT group_concat(entry, '') FROM (
       SELECT e.entry FROM subjects s JOIN search_entries e ON e.id = s.id
       WHERE ${VISIBLE} ORDER BY ${LESSON_ORDER})`,
  );
  return text ?? '';
}

/** The synonyms of each visible subject that has any, unsent edits included. */
export async function readAllSynonyms(
  storage: Storage,
): Promise<[subjectId: number, synonyms: string[]][]> {
  const rows = await storage.list<[number, string[] | null, MaterialEdit[]]>(
    `SELECT json_group_array(json_array(s.id, json(m.synonyms), json((
       SELECT json_group_array(work -> 'edit' ORDER BY id) FROM outbox
       WHERE subject_id = s.id AND kind = 'material'))))
     FROM subjects s LEFT JOIN materials m ON m.subject_id = s.id
     WHERE ${VISIBLE} AND s.id IN (
       SELECT subject_id FROM materials WHERE synonyms <> '[]'
       UNION SELECT subject_id FROM outbox WHERE kind = 'material')`,
  );
  return rows.map(([id, synonyms, edits]) => [
    id,
    withEdits({ ...NO_JOTTINGS, synonyms: synonyms ?? [] }, edits).synonyms,
  ]);
}
