import type { SubjectCore } from '../subject';

/** The meanings that the learner is shown and may give. */
export function taughtMeanings(subject: SubjectCore): string[] {
  return subject.meanings.filter(meaning => meaning.accepted).map(meaning => meaning.text);
}

export function acceptedMeanings(subject: SubjectCore, synonyms: string[] = []): string[] {
  return [...taughtMeanings(subject), ...subject.whitelist, ...synonyms];
}

/** A kana-only word lists no reading: it is its own. */
export function acceptedReadings(subject: SubjectCore): string[] {
  if (subject.type === 'kana_vocabulary' && subject.characters) return [subject.characters];
  return subject.readings.filter(reading => reading.accepted).map(reading => reading.text);
}

/** Accepted or not. */
export function listedReadings(subject: SubjectCore): string[] {
  return subject.readings.length > 0
    ? subject.readings.map(reading => reading.text)
    : acceptedReadings(subject);
}
