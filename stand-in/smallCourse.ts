import type { CommonData, SubjectResource } from './course/subjectResource';
import { DEFAULT_FILES_ORIGIN } from './origins';

export interface CourseSize {
  levels?: number;
  /** This and the rest are for each level. */
  radicals?: number;
  kanji?: number;
  vocabulary?: number;
  kanaVocabulary?: number;
}

const PUBLISHED_AT = '2020-01-01T00:00:00.000000Z';
// No two of these are within a typo of each other.
const QUALITIES =
  'Amber Broken Curious Distant Empty Frozen Gentle Hollow Jagged Lucky Mighty Purple'.split(' ');
const THINGS =
  'Anchor Basket Candle Dolphin Engine Feather Garden Helmet Island Journey Lantern Mirror'.split(
    ' ',
  );
const SYLLABLES = [...'かきくけこさすせそたてとまみむめもらりるれろ'];

/** Writes a number with `digits` for its digits, in at least `places` places. */
function spell(number: number, digits: string[], places: number): string[] {
  if (number === 0 && places <= 0) return [];
  const digit = digits[number % digits.length] ?? '';
  return [digit, ...spell(Math.floor(number / digits.length), digits, places - 1)];
}

const meaningOf = (id: number) =>
  [...spell(Math.floor(id / THINGS.length), QUALITIES, 1), THINGS[id % THINGS.length]].join(' ');
const kanaOf = (id: number, length: number) => spell(id, SYLLABLES, length).join('');
const ideographOf = (id: number) => String.fromCodePoint(0x4e00 + id);
const accepted = { primary: true, accepted_answer: true };

/**
 * A made-up course with all four types, for quick tests and simulations. Ids count from 1, level
 * by level: radicals, kanji, words, kana words. Each kanji is built from one radical of its level,
 * and each word from one kanji. From level 2 on, a level's last radical is image-only.
 */
export function smallCourse(size: CourseSize = {}, filesOrigin = DEFAULT_FILES_ORIGIN) {
  const { levels = 3, radicals = 3, kanji = 5, vocabulary = 6, kanaVocabulary = 1 } = size;
  const subjects: SubjectResource[] = [];
  let nextId = 1;
  const takeIds = (count: number) => Array.from({ length: count }, () => nextId++);

  for (let level = 1; level <= levels; level++) {
    const radicalIds = takeIds(radicals);
    const kanjiIds = takeIds(kanji);
    const wordIds = takeIds(vocabulary);
    const partsOf = (index: number, parts: number[]) =>
      parts.filter((_, at) => at === index % parts.length);
    const usersOf = (index: number, parts: number[], users: number[]) =>
      users.filter((_, at) => at % parts.length === index);
    const envelope = (id: number) => ({
      id,
      url: `${filesOrigin}/subjects/${id}`,
      data_updated_at: PUBLISHED_AT,
    });
    const common = (id: number): CommonData => ({
      created_at: PUBLISHED_AT,
      level,
      slug: meaningOf(id).toLowerCase().replaceAll(' ', '-'),
      hidden_at: null,
      document_url: `${filesOrigin}/pages/${id}`,
      meanings: [{ meaning: meaningOf(id), ...accepted }],
      auxiliary_meanings: [],
      meaning_mnemonic: `Picture the <meaning>${meaningOf(id)}</meaning>.`,
      lesson_position: id - (radicalIds[0] ?? 0),
      spaced_repetition_system_id: level <= 2 ? 2 : 1,
    });
    const word = (id: number, characters: string, pronunciation: string) => ({
      ...common(id),
      characters,
      parts_of_speech: ['noun'],
      context_sentences: [
        { ja: `これは${characters}です。`, en: `This is the ${meaningOf(id).toLowerCase()}.` },
      ],
      pronunciation_audios: [
        {
          url: `${filesOrigin}/small-audio-${id}`,
          content_type: 'audio/mpeg' as const,
          metadata: {
            gender: 'female' as const,
            source_id: id,
            pronunciation,
            voice_actor_id: 1,
            voice_actor_name: 'Sample voice',
            voice_description: 'Silence',
          },
        },
      ],
    });
    const sayIt = (reading: string) => `Say <reading>${reading}</reading>.`;

    radicalIds.forEach((id, index) => {
      const isImageOnly = level > 1 && index === radicals - 1;
      const url = `${filesOrigin}/small-image-${id}`;
      const data = {
        ...common(id),
        characters: isImageOnly ? null : ideographOf(id),
        character_images: isImageOnly
          ? [{ url, content_type: 'image/svg+xml' as const, metadata: { inline_styles: true } }]
          : [],
        amalgamation_subject_ids: usersOf(index, radicalIds, kanjiIds),
      };
      subjects.push({ ...envelope(id), object: 'radical', data });
    });
    kanjiIds.forEach((id, index) => {
      const data = {
        ...common(id),
        characters: ideographOf(id),
        readings: [
          { reading: kanaOf(id, 2), type: 'onyomi' as const, ...accepted },
          {
            reading: `お${kanaOf(id, 2)}`,
            type: 'kunyomi' as const,
            primary: false,
            accepted_answer: false,
          },
        ],
        component_subject_ids: partsOf(index, radicalIds),
        amalgamation_subject_ids: usersOf(index, kanjiIds, wordIds),
        visually_similar_subject_ids: [],
        meaning_hint: null,
        reading_mnemonic: sayIt(kanaOf(id, 2)),
        reading_hint: null,
      };
      subjects.push({ ...envelope(id), object: 'kanji', data });
    });
    wordIds.forEach((id, index) => {
      const parts = partsOf(index, kanjiIds);
      const reading = parts.map(part => kanaOf(part, 2)).join('') + kanaOf(id, 1);
      const data = {
        ...word(id, parts.map(ideographOf).join('') + kanaOf(id, 1), reading),
        readings: [{ reading, ...accepted }],
        component_subject_ids: parts,
        reading_mnemonic: sayIt(reading),
      };
      subjects.push({ ...envelope(id), object: 'vocabulary', data });
    });
    for (const id of takeIds(kanaVocabulary)) {
      const data = word(id, kanaOf(id, 3), kanaOf(id, 3));
      subjects.push({ ...envelope(id), object: 'kana_vocabulary', data });
    }
  }
  return subjects;
}
