import type { Subject, SubjectCore } from '../../domain/subject';
import { readJottings } from '../../storage/materials';
import type { Storage } from '../../storage/storage';
import { readRelatives, readSubjects } from '../../storage/subjects';

/** All that it takes to show a card and to recognise a right answer. */
export interface QuizItem {
  subject: Subject;
  synonyms: string[];
  components: SubjectCore[];
  twins: SubjectCore[];
}

async function readItem(storage: Storage, id: number): Promise<QuizItem | null> {
  const [[subject], { synonyms }] = await Promise.all([
    readSubjects(storage, [id]),
    readJottings(storage, id),
  ]);
  return subject ? { subject, synonyms, ...(await readRelatives(storage, subject)) } : null;
}

/** The items in play, read ahead so that the next card never waits. Null: no longer in the course. */
export function createItemCache(storage: Storage) {
  const items = new Map<number, Promise<QuizItem | null>>();
  // A synonym counts from the moment that it is saved. An edit to the course counts from the end of
  // its sync, since reading again after each of a download's writes would make every card wait.
  storage.watch(['materials', 'synced'], () => items.clear());

  function get(id: number) {
    let item = items.get(id);
    if (!item) {
      item = readItem(storage, id);
      item.catch(() => items.delete(id));
      items.set(id, item);
    }
    return item;
  }

  return {
    get,
    keepOnly(ids: number[]) {
      for (const id of items.keys()) if (!ids.includes(id)) items.delete(id);
      ids.forEach(id => void get(id));
    },
  };
}
