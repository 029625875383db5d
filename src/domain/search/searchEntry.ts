import { acceptedMeanings, listedReadings } from '../answers/acceptedAnswers';
import { meaningKey, readingKey } from '../answers/keys';
import type { SubjectCore } from '../subject';

// Search scans one long text, a line for each subject, because the engine's own `indexOf` runs at
// native speed where a loop over subjects would be interpreted.

/** Stands on both sides of each term. */
export const FENCE = '\t';
/** Follows a line's terms, and precedes its id. */
export const ID_MARK = '\r';
/** A line's first terms, its characters and primary meaning, are what the subject goes by. */
export const HEADLINE_TERMS = 2;

const line = (id: number, terms: string[]) =>
  `${FENCE}${terms.join(FENCE)}${FENCE}${ID_MARK}${id}\n`;

/** A subject's line, normalised once, at sync. */
export function searchEntry(subject: SubjectCore): string {
  const terms = new Set([
    meaningKey(subject.characters ?? ''),
    meaningKey(subject.primaryMeaning),
    ...acceptedMeanings(subject).map(meaningKey),
    ...listedReadings(subject).map(readingKey),
  ]);
  return line(subject.id, [...terms]);
}

export function synonymEntry(subjectId: number, synonyms: string[]): string {
  return line(subjectId, synonyms.map(meaningKey));
}
