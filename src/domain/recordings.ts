import { readingKey } from './answers/keys';
import type { Recording, Subject } from './subject';

/** The course may list a reading twice, in hiragana and in katakana. Each sound is kept once. */
export function distinctReadings(readings: string[]): string[] {
  const keys = readings.map(readingKey);
  return readings.filter((reading, index) => keys.indexOf(readingKey(reading)) === index);
}

/** One reading's recordings, a voice each. The service keeps no order, so they go by name. */
export function recordingsOf(recordings: Recording[], reading: string): Recording[] {
  const key = readingKey(reading);
  const matching = recordings.filter(recording => readingKey(recording.reading) === key);
  return matching
    .filter((one, index) => matching.findIndex(other => other.voice === one.voice) === index)
    .sort((a, b) => (a.voice < b.voice ? -1 : 1));
}

/** Those of the primary reading, or else of any one reading that has some. */
export function usualRecordings({ recordings, primaryReading }: Subject): Recording[] {
  const primary = recordingsOf(recordings, primaryReading ?? '');
  return primary.length > 0 ? primary : recordingsOf(recordings, recordings[0]?.reading ?? '');
}

/** For each of a word's readings, the recording that is played unless another voice is asked for. */
export function firstVoices(recordings: Recording[]): Recording[] {
  return distinctReadings(recordings.map(({ reading }) => reading)).flatMap(reading =>
    recordingsOf(recordings, reading).slice(0, 1),
  );
}
