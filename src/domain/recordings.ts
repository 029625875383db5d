import { readingKey } from './answers/keys';
import type { Recording, Subject } from './subject';

/**
 * A word's recordings of one reading, a voice each. With no reading named, they are those of the
 * primary reading, or else of the first that has any.
 */
export function recordingsOf(
  { recordings, primaryReading }: Pick<Subject, 'recordings' | 'primaryReading'>,
  reading?: string,
): Recording[] {
  function of(text = '') {
    const key = readingKey(text);
    return recordings.filter(recording => readingKey(recording.reading) === key);
  }
  if (reading !== undefined) return of(reading);
  const primary = of(primaryReading ?? '');
  return primary.length > 0 ? primary : of(recordings[0]?.reading);
}
