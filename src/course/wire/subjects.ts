import * as v from 'valibot';
import type { Reading, Subject } from '../../domain/subject';
import { check, integer, optionalList, optionalText } from './schema';

const SubjectType = v.picklist(['radical', 'kanji', 'vocabulary', 'kana_vocabulary']);
const answerFlags = { primary: v.boolean(), accepted_answer: v.boolean() };
const ids = optionalList(v.number());

const SubjectResource = v.object({
  id: integer,
  object: SubjectType,
  data: v.object({
    level: integer,
    characters: optionalText,
    hidden_at: optionalText,
    lesson_position: v.nullish(v.number(), 0),
    spaced_repetition_system_id: v.nullish(v.number(), 1),
    meanings: v.array(v.object({ meaning: v.string(), ...answerFlags })),
    auxiliary_meanings: optionalList(v.object({ meaning: v.string(), type: v.string() })),
    readings: optionalList(v.object({ reading: v.string(), type: optionalText, ...answerFlags })),
    component_subject_ids: ids,
    amalgamation_subject_ids: ids,
    visually_similar_subject_ids: ids,
    meaning_mnemonic: optionalText,
    meaning_hint: optionalText,
    reading_mnemonic: optionalText,
    reading_hint: optionalText,
    parts_of_speech: optionalList(v.string()),
    context_sentences: optionalList(v.object({ en: optionalText, ja: optionalText })),
    character_images: optionalList(
      v.object({
        url: v.string(),
        content_type: v.string(),
        metadata: v.nullish(v.object({ inline_styles: v.nullish(v.boolean()) })),
      }),
    ),
    pronunciation_audios: optionalList(
      v.object({
        url: v.string(),
        content_type: v.string(),
        metadata: v.nullish(
          v.object({ pronunciation: optionalText, voice_actor_name: optionalText }),
        ),
      }),
    ),
  }),
});

type SubjectData = v.InferOutput<typeof SubjectResource>['data'];

/** Null for a type of subject that the service has added since this was written. */
export function readSubject(resource: { object: string }): Subject | null {
  if (!v.is(SubjectType, resource.object)) return null;
  const { id, object: type, data } = check(SubjectResource, resource);
  const meanings = data.meanings.map(({ meaning, primary, accepted_answer }) => ({
    text: meaning.trim(),
    primary,
    accepted: accepted_answer,
  }));
  const readings = readingsOf(data);
  const auxiliary = (list: string) =>
    data.auxiliary_meanings.filter(entry => entry.type === list).map(entry => entry.meaning);
  return {
    id,
    type,
    level: data.level,
    characters: data.characters || null,
    imageUrl: imageOf(data),
    primaryMeaning: primaryOf(meanings) ?? '',
    primaryReading: primaryOf(readings),
    lessonPosition: data.lesson_position,
    srsSystemId: data.spaced_repetition_system_id,
    hidden: data.hidden_at !== '',
    meanings,
    whitelist: auxiliary('whitelist'),
    blacklist: auxiliary('blacklist'),
    readings,
    componentIds: data.component_subject_ids,
    lookAlikeIds: data.visually_similar_subject_ids,
    usedInIds: data.amalgamation_subject_ids,
    meaningMnemonic: data.meaning_mnemonic,
    meaningHint: data.meaning_hint || null,
    readingMnemonic: data.reading_mnemonic || null,
    readingHint: data.reading_hint || null,
    partsOfSpeech: data.parts_of_speech,
    sentences: data.context_sentences,
    // MP3 is the one format that both phones play.
    recordings: data.pronunciation_audios
      .filter(audio => audio.content_type === 'audio/mpeg')
      .map(({ url, metadata }) => ({
        url,
        reading: metadata?.pronunciation ?? '',
        voice: metadata?.voice_actor_name ?? '',
      })),
  };
}

function primaryOf(answers: { text: string; primary: boolean }[]): string | null {
  return (answers.find(answer => answer.primary) ?? answers[0])?.text ?? null;
}

function readingsOf(data: SubjectData): Reading[] {
  return data.readings
    .filter(({ reading }) => reading !== 'None')
    .map(({ reading, type, primary, accepted_answer }) => ({
      text: reading,
      type: type === 'onyomi' || type === 'kunyomi' || type === 'nanori' ? type : null,
      primary,
      accepted: accepted_answer,
    }));
}

function imageOf({ characters, character_images }: SubjectData): string | null {
  // Fonts often lack the characters beyond U+FFFF.
  if (characters && (characters.codePointAt(0) ?? 0) <= 0xffff) return null;
  const styledSvg = character_images.find(
    image => image.content_type === 'image/svg+xml' && image.metadata?.inline_styles,
  );
  return styledSvg?.url ?? null;
}
