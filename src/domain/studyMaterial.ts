import { meaningKey } from './answers/keys';
import type { Facet } from './subject';

export const MAX_NOTE_LENGTH = 500;

/** What the learner has written about a subject. */
export interface Jottings {
  synonyms: string[];
  meaningNote: string;
  readingNote: string;
}

/** The service's record of them: at most one for a subject. */
export interface StudyMaterial extends Jottings {
  id: number;
  subjectId: number;
}

export const NO_JOTTINGS: Jottings = { synonyms: [], meaningNote: '', readingNote: '' };

/** Changes are queued, never lists, so that they merge with what other clients wrote. */
export type MaterialEdit =
  | { change: 'add-synonym'; text: string }
  | { change: 'remove-synonym'; text: string }
  | { change: 'set-note'; facet: Facet; text: string };

/** The fields that an edit alters, or null when it has nothing left to do. */
export function changesOf(edit: MaterialEdit, current: Jottings): Partial<Jottings> | null {
  switch (edit.change) {
    case 'add-synonym':
      return current.synonyms.some(synonym => meaningKey(synonym) === meaningKey(edit.text))
        ? null
        : { synonyms: [...current.synonyms, edit.text] };
    case 'remove-synonym':
      return current.synonyms.includes(edit.text)
        ? { synonyms: current.synonyms.filter(synonym => synonym !== edit.text) }
        : null;
    case 'set-note': {
      const field = edit.facet === 'meaning' ? 'meaningNote' : 'readingNote';
      return current[field] === edit.text ? null : { [field]: edit.text };
    }
  }
}

export function withEdits(saved: Jottings, edits: MaterialEdit[]): Jottings {
  return edits.reduce((current, edit) => ({ ...current, ...changesOf(edit, current) }), saved);
}
