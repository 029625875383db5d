import type { Subject, SubjectBrief, SubjectCore } from '../domain/subject';
import { bool, BRIEF, each, LEARNED, VISIBLE } from './sql';
import type { Storage } from './storage';

// Related ids may dangle or be withheld, so each of these gives the visible ones, in the order asked.

export async function readBriefs(storage: Storage, ids: number[]): Promise<SubjectBrief[]> {
  if (ids.length === 0) return [];
  return storage.list(
    `SELECT json_group_array(${BRIEF} ORDER BY wanted.key)
     FROM json_each(?) wanted CROSS JOIN subjects s ON s.id = wanted.value WHERE ${VISIBLE}`,
    JSON.stringify(ids),
  );
}

export async function readSubjects(storage: Storage, ids: number[]): Promise<Subject[]> {
  const halves = await storage.list<[SubjectCore, Omit<Subject, keyof SubjectCore>]>(
    `SELECT '[' || group_concat('[' || c.json || ',' || t.json || ']', ',' ORDER BY wanted.key) || ']'
     FROM json_each(?) wanted CROSS JOIN subjects s ON s.id = wanted.value
     JOIN subject_cores c ON c.id = s.id JOIN subject_texts t ON t.id = s.id WHERE ${VISIBLE}`,
    JSON.stringify(ids),
  );
  return halves.map(([core, texts]) => ({ ...core, ...texts }));
}

/** A subject's components, and the other subjects that are written the same way. */
export async function readRelatives(storage: Storage, subject: SubjectCore) {
  const found = await storage.list<SubjectCore>(
    `SELECT '[' || group_concat(c.json) || ']' FROM subjects s JOIN subject_cores c ON c.id = s.id
     WHERE (s.id IN ${each('?1')} OR s.characters = ?2) AND s.id <> ?3 AND ${VISIBLE}`,
    JSON.stringify(subject.componentIds),
    subject.characters,
    subject.id,
  );
  return {
    components: subject.componentIds.flatMap(id => found.find(other => other.id === id) ?? []),
    twins: found.filter(
      other => other.characters !== null && other.characters === subject.characters,
    ),
  };
}

/**
 * The other subjects to which a normalised answer is a right one. Levels beyond the subscription
 * count, unlearned, so that a verdict is the same for everyone; nothing of them is shown.
 */
export function readOwners(
  storage: Storage,
  key: string,
  askedId: number,
): Promise<{ subject: SubjectCore; learned: boolean }[]> {
  return storage.list(
    `SELECT '[' || group_concat(
       '{"subject":' || c.json || ',"learned":' || ${bool(`${LEARNED} AND ${VISIBLE}`)} || '}') || ']'
     FROM answer_keys k CROSS JOIN subjects s ON s.id = k.id JOIN subject_cores c ON c.id = s.id
     LEFT JOIN assignments a ON a.subject_id = s.id WHERE k.key = ? AND s.id <> ? AND NOT s.hidden`,
    key,
    askedId,
  );
}

/** The radicals that cannot be shown without their image. */
export function readImageOnly(
  storage: Storage,
): Promise<{ id: number; imageUrl: string | null }[]> {
  return storage.list(
    `SELECT json_group_array(json_object('id', s.id, 'imageUrl', s.image_url))
     FROM subjects s WHERE s.characters IS NULL AND ${VISIBLE}`,
  );
}

export function readImageUrls(storage: Storage): Promise<string[]> {
  return storage.list(
    `SELECT json_group_array(s.image_url) FROM subjects s WHERE s.image_url IS NOT NULL AND ${VISIBLE}`,
  );
}
