/** A subject exactly as `GET /subjects` serves it. A key that a type lacks is absent, not null. */
export type SubjectResource =
  | Resource<'radical', RadicalData>
  | Resource<'kanji', KanjiData>
  | Resource<'vocabulary', VocabularyData>
  | Resource<'kana_vocabulary', KanaVocabularyData>;

interface Resource<Type, Data> {
  id: number;
  object: Type;
  url: string;
  data_updated_at: string;
  data: Data;
}

export interface CommonData {
  created_at: string;
  level: number;
  slug: string;
  hidden_at: string | null;
  document_url: string;
  meanings: { meaning: string; primary: boolean; accepted_answer: boolean }[];
  auxiliary_meanings: { meaning: string; type: 'whitelist' | 'blacklist' }[];
  meaning_mnemonic: string;
  lesson_position: number;
  spaced_repetition_system_id: number;
}

interface RadicalData extends CommonData {
  characters: string | null;
  character_images: CharacterImage[];
  amalgamation_subject_ids: number[];
}

interface KanjiData extends CommonData {
  characters: string;
  readings: (Reading & { type: 'onyomi' | 'kunyomi' | 'nanori' })[];
  component_subject_ids: number[];
  amalgamation_subject_ids: number[];
  visually_similar_subject_ids: number[];
  meaning_hint: string | null;
  reading_mnemonic: string;
  reading_hint: string | null;
}

interface KanaVocabularyData extends CommonData {
  characters: string;
  parts_of_speech: string[];
  context_sentences: { en: string; ja: string }[];
  pronunciation_audios: PronunciationAudio[];
}

interface VocabularyData extends KanaVocabularyData {
  readings: Reading[];
  component_subject_ids: number[];
  reading_mnemonic: string;
}

interface Reading {
  reading: string;
  primary: boolean;
  accepted_answer: boolean;
}

export type CharacterImage =
  | { url: string; content_type: 'image/svg+xml'; metadata: { inline_styles: boolean } }
  | {
      url: string;
      content_type: 'image/png';
      metadata: { color: string; dimensions: string; style_name: string };
    };

export interface PronunciationAudio {
  url: string;
  content_type: 'audio/mpeg' | 'audio/webm';
  metadata: {
    gender: 'female' | 'male';
    source_id: number;
    pronunciation: string;
    voice_actor_id: number;
    voice_actor_name: string;
    voice_description: string;
  };
}
