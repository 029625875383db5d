import { synonymProblem, tidySynonym } from '../domain/answers/synonyms';
import {
  changesOf,
  MAX_NOTE_LENGTH,
  type Jottings,
  type MaterialEdit,
} from '../domain/studyMaterial';
import type { Facet, SubjectCore } from '../domain/subject';
import { readJottings } from '../storage/materials';
import { enqueue } from '../storage/outbox';
import type { App } from './app';

/** Why an edit was not saved, for the learner to read, or null once it is safe on the device. */
export type Problem = string | null;

export function addSynonym(app: App, subject: SubjectCore, text: string): Promise<Problem> {
  return save(app, subject.id, { change: 'add-synonym', text: tidySynonym(text) }, current =>
    synonymProblem(text, subject, current.synonyms),
  );
}

export function removeSynonym(app: App, subjectId: number, text: string): Promise<Problem> {
  return save(app, subjectId, { change: 'remove-synonym', text });
}

/** An empty note deletes the one that was there. */
export function setNote(
  app: App,
  subjectId: number,
  facet: Facet,
  typed: string,
): Promise<Problem> {
  const text = typed.trim();
  const excess = [...text].length - MAX_NOTE_LENGTH;
  return save(app, subjectId, { change: 'set-note', facet, text }, () =>
    excess > 0 ? `Too long by ${excess}: a note can have ${MAX_NOTE_LENGTH} characters.` : null,
  );
}

const lastSaves = new WeakMap<App, Promise<Problem>>();

/** One at a time, so that each edit is checked against the one before: a double tap saves once. */
function save(
  app: App,
  subjectId: number,
  edit: MaterialEdit,
  check?: (current: Jottings) => Problem,
): Promise<Problem> {
  async function queue() {
    const current = await readJottings(app.storage, subjectId);
    const problem = check?.(current) ?? null;
    if (problem === null && changesOf(edit, current)) {
      await app.storage.write(enqueue(subjectId, { kind: 'material', edit }, app.clock.now()));
      void app.syncing.upload();
    }
    return problem;
  }
  const saved = Promise.resolve(lastSaves.get(app))
    .then(queue)
    .catch(() => 'Couldn’t save on this device. Please try again.');
  lastSaves.set(app, saved);
  return saved;
}
