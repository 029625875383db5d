import { answerKeys } from '../answers/keys';
import type { SubjectCore } from '../subject';

/** A subject's line in the text that Search scans, normalised once, at sync. */
export function searchEntry(subject: SubjectCore): string {
  return `\t${[subject.characters ?? '', ...answerKeys(subject)].join('\t')}\t${subject.id}\n`;
}
