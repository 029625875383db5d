import { about, type Learner } from './learner';
import type { AboutSubject, StudyMaterial } from './records';
import { invalid } from './refusal';

const MAX_SYNONYMS = 8;
const MAX_SYNONYM_BYTES = 64;
const MAX_NOTE_CHARACTERS = 500;

type MaterialChange = Partial<Omit<StudyMaterial, keyof AboutSubject>>;

const BLANK = { meaning_note: null, reading_note: null, meaning_synonyms: [] };

/** Makes the subject's record or changes it. A field that is left out keeps its value. */
export function saveStudyMaterial(learner: Learner, subjectId: number, change: MaterialChange) {
  const subject = learner.catalogue.get(subjectId);
  const { meaning_synonyms: synonyms = [], meaning_note, reading_note } = change;
  if (synonyms.length > MAX_SYNONYMS) throw invalid('There are too many synonyms');
  if (synonyms.some(synonym => Buffer.byteLength(synonym) > MAX_SYNONYM_BYTES)) {
    throw invalid('A synonym is too long');
  }
  if ([meaning_note, reading_note].some(note => [...(note ?? '')].length > MAX_NOTE_CHARACTERS)) {
    throw invalid('A note is too long');
  }
  const before = learner.materials.of(subjectId)?.data;
  return learner.materials.upsert({
    ...about(subject, learner.now()),
    ...BLANK,
    ...before,
    ...change,
  });
}
