import type { SubjectCore } from '../subject';
import { hasMeaning, meaningKey } from './keys';

export const MAX_SYNONYMS = 8;
const MAX_SYNONYM_LENGTH = 64;

/** The text as it is saved: the learner's own spelling, without stray or invisible spacing. */
export function tidySynonym(text: string): string {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

const utf8Length = (text: string) => encodeURIComponent(text).replace(/%../g, '.').length;

/** Why the text cannot be added to the subject's existing synonyms, or null if it can. */
export function synonymProblem(
  text: string,
  subject: SubjectCore,
  existing: string[],
): string | null {
  const synonym = tidySynonym(text);
  const key = meaningKey(synonym);
  if (!key) return 'Type a synonym first.';
  if (hasMeaning(existing, key)) return 'Already added.';
  if (hasMeaning(subject.blacklist, key)) {
    return 'The course marks that meaning wrong for this item, so it can’t be a synonym.';
  }
  if (existing.length >= MAX_SYNONYMS) {
    return `An item can have ${MAX_SYNONYMS} synonyms. Delete one first.`;
  }
  if ([...synonym].length > MAX_SYNONYM_LENGTH) {
    return `Too long: a synonym can have ${MAX_SYNONYM_LENGTH} characters.`;
  }
  // The service seems to count bytes, and a refusal here is kinder than one at the next sync.
  if (utf8Length(synonym) > MAX_SYNONYM_LENGTH) {
    return `Too long: of the ${MAX_SYNONYM_LENGTH} characters allowed, accented and Japanese ones count as two or three.`;
  }
  return null;
}
