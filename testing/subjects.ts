import type { Subject } from '../src/domain/subject';

type Sketch = Partial<Omit<Subject, 'meanings' | 'readings'>> & {
  meanings?: (string | Subject['meanings'][number])[];
  readings?: (string | Subject['readings'][number])[];
};

let nextId = 100_000;

/** A whole subject from the few fields that a test cares about. The first of a list is primary. */
export function aSubject(sketch: Sketch = {}): Subject {
  const type = sketch.type ?? 'vocabulary';
  const meanings = (sketch.meanings ?? ['Thing']).map((text, index) =>
    typeof text === 'string' ? { text, primary: index === 0, accepted: true } : text,
  );
  const readings = (sketch.readings ?? []).map((text, index) =>
    typeof text === 'string'
      ? {
          text,
          primary: index === 0,
          accepted: true,
          type: type === 'kanji' ? ('onyomi' as const) : null,
        }
      : text,
  );
  return {
    id: nextId++,
    level: 1,
    characters: '物',
    imageUrl: null,
    primaryMeaning: meanings.find(meaning => meaning.primary)?.text ?? '',
    primaryReading: readings.find(reading => reading.primary)?.text ?? null,
    lessonPosition: 0,
    srsSystemId: 1,
    hidden: false,
    whitelist: [],
    blacklist: [],
    componentIds: [],
    usedInIds: [],
    lookAlikeIds: [],
    meaningMnemonic: '',
    meaningHint: null,
    readingMnemonic: null,
    readingHint: null,
    partsOfSpeech: [],
    sentences: [],
    recordings: [],
    ...sketch,
    type,
    meanings,
    readings,
  };
}
