import { audiosOf } from './audios';
import type { CourseFile, Entry, KanjiEntry, ReadingType, WordEntry } from './entry';
import packed from './generated/course.json';
import type { CommonData, SubjectResource } from './subjectResource';
import * as template from './templates';

const { chime, entries } = packed as unknown as CourseFile;

// A reserved name: these links are there for the shape, and lead nowhere.
const SITE = 'https://sample.invalid';
const CREATED_AT = '2020-01-06T09:00:00.000000Z';
const UPDATED_AT = '2021-03-01T12:30:45.123456Z';
const READING_TYPES: ReadingType[] = ['onyomi', 'kunyomi', 'nanori'];

interface Context {
  filesOrigin: string;
  lessonPosition: number;
  parts: Entry[];
  users: Entry[];
}

/** The whole course in order of id, as fresh objects that the caller may change. */
export function sampleCourse(filesOrigin: string): SubjectResource[] {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  const users = new Map(entries.map((entry): [number, Entry[]] => [entry.id, []]));
  for (const entry of entries) for (const id of partIds(entry)) users.get(id)?.push(entry);

  let lessonPosition = 0;
  return entries
    .map((entry, index) => {
      lessonPosition = entries[index - 1]?.level === entry.level ? lessonPosition + 1 : 0;
      return resourceOf(entry, {
        filesOrigin,
        lessonPosition,
        parts: partIds(entry).flatMap(id => byId.get(id) ?? []),
        users: users.get(entry.id) ?? [],
      });
    })
    .sort((a, b) => a.id - b.id);
}

const partIds = (entry: Entry) => (entry.type === 'radical' ? [] : entry.parts);

function resourceOf(entry: Entry, context: Context): SubjectResource {
  const { id } = entry;
  const envelope = { id, url: `${SITE}/v2/subjects/${id}`, data_updated_at: UPDATED_AT };
  switch (entry.type) {
    case 'radical': {
      const data = Object.assign(commonData(entry, context), {
        characters: entry.text,
        character_images: (entry.images ?? []).map(image => ({
          ...image,
          url: `${context.filesOrigin}/${image.url}`,
        })),
        amalgamation_subject_ids: context.users.map(user => user.id),
        meaning_mnemonic: entry.meaningMnemonic ?? template.radicalMnemonic(entry, context.users),
      });
      return { ...envelope, object: 'radical', data };
    }
    case 'kanji':
      return { ...envelope, object: 'kanji', data: kanjiData(entry, context) };
    case 'kana_vocabulary':
      return { ...envelope, object: 'kana_vocabulary', data: wordData(entry, context) };
    case 'vocabulary': {
      const data = Object.assign(wordData(entry, context), {
        readings: acceptedReadings(entry),
        component_subject_ids: [...entry.parts],
        reading_mnemonic:
          entry.readingMnemonic ?? template.wordReadingMnemonic(entry, context.parts),
      });
      return { ...envelope, object: 'vocabulary', data };
    }
  }
}

function commonData(entry: Entry, context: Context): Omit<CommonData, 'meaning_mnemonic'> {
  const { meanings, unaccepted = [], whitelist = [], blacklist = [] } = entry;
  const slug = entry.type === 'radical' ? meanings[0].toLowerCase().replace(/ /g, '-') : entry.text;
  return {
    created_at: CREATED_AT,
    level: entry.level,
    slug,
    hidden_at: entry.hidden ? UPDATED_AT : null,
    document_url: `${SITE}/${entry.type}/${encodeURIComponent(slug)}`,
    meanings: [...meanings, ...unaccepted].map((meaning, index) => ({
      meaning,
      primary: index === 0,
      accepted_answer: index < meanings.length,
    })),
    auxiliary_meanings: [
      ...whitelist.map(meaning => ({ meaning, type: 'whitelist' as const })),
      ...blacklist.map(meaning => ({ meaning, type: 'blacklist' as const })),
    ],
    lesson_position: context.lessonPosition,
    spaced_repetition_system_id: entry.level <= 2 ? 2 : 1,
  };
}

function acceptedReadings({ readings }: KanjiEntry | WordEntry) {
  return readings.map((reading, index) => ({
    reading,
    primary: index === 0,
    accepted_answer: true,
  }));
}

function kanjiData(kanji: KanjiEntry, context: Context) {
  const { parts, users } = context;
  return Object.assign(commonData(kanji, context), {
    characters: kanji.text,
    // Grouped by type, so that the primary reading is not always the first.
    readings: READING_TYPES.flatMap(type => [
      ...(type === kanji.taught ? acceptedReadings(kanji).map(each => ({ ...each, type })) : []),
      ...(kanji.otherReadings[type] ?? []).map(reading => ({
        reading,
        primary: false,
        accepted_answer: false,
        type,
      })),
    ]),
    component_subject_ids: [...kanji.parts],
    amalgamation_subject_ids: [...users.map(user => user.id), ...(kanji.lostUses ?? [])],
    visually_similar_subject_ids: [...(kanji.similar ?? [])],
    meaning_mnemonic: kanji.meaningMnemonic ?? template.kanjiMeaningMnemonic(kanji, parts),
    meaning_hint: kanji.meaningHint ?? null,
    reading_mnemonic: kanji.readingMnemonic ?? template.kanjiReadingMnemonic(kanji, users),
    reading_hint: kanji.readingHint ?? null,
  });
}

function wordData(word: WordEntry, context: Context) {
  return Object.assign(commonData(word, context), {
    characters: word.text,
    meaning_mnemonic: word.meaningMnemonic ?? template.wordMeaningMnemonic(word, context.parts),
    parts_of_speech: [...word.grammar],
    context_sentences: [{ ...(word.sentence ?? template.wordSentence(word)) }],
    pronunciation_audios: audiosOf(word, chime, context.filesOrigin),
  });
}
