export type SubjectType = 'radical' | 'kanji' | 'vocabulary' | 'kana_vocabulary';

/** The type as the learner sees it: kana-only words are vocabulary too. */
export type SubjectKind = 'radical' | 'kanji' | 'vocabulary';

export const SUBJECT_KINDS: readonly SubjectKind[] = ['radical', 'kanji', 'vocabulary'];

export const LAST_LEVEL = 60;

/** One half of what is known about a subject. */
export type Facet = 'meaning' | 'reading';

export interface Meaning {
  text: string;
  primary: boolean;
  accepted: boolean;
}

export type ReadingType = 'onyomi' | 'kunyomi' | 'nanori';

export interface Reading extends Meaning {
  /** Null on words. */
  type: ReadingType | null;
}

export interface Sentence {
  ja: string;
  en: string;
}

/** An MP3 of one of a word's readings. */
export interface Recording {
  url: string;
  reading: string;
  voice: string;
}

/** Enough of a subject to show it in a list. */
export interface SubjectBrief {
  id: number;
  type: SubjectType;
  level: number;
  /** Null on radicals that exist only as an image. */
  characters: string | null;
  /** The SVG of a radical that has no characters, or none that a font is sure to hold. */
  imageUrl: string | null;
  primaryMeaning: string;
  primaryReading: string | null;
}

/** Enough of a subject to schedule it and to mark an answer. */
export interface SubjectCore extends SubjectBrief {
  lessonPosition: number;
  srsSystemId: number;
  hidden: boolean;
  meanings: Meaning[];
  /** Further right meanings, never shown. */
  whitelist: string[];
  /** Meanings that are wrong however close they look. */
  blacklist: string[];
  readings: Reading[];
  componentIds: number[];
  lookAlikeIds: number[];
}

export interface Subject extends SubjectCore {
  usedInIds: number[];
  meaningMnemonic: string;
  meaningHint: string | null;
  readingMnemonic: string | null;
  readingHint: string | null;
  partsOfSpeech: string[];
  sentences: Sentence[];
  recordings: Recording[];
}

export function kindOf(type: SubjectType): SubjectKind {
  return type === 'kana_vocabulary' ? 'vocabulary' : type;
}

/** What a review asks of a subject of this type. */
export function facetsOf(type: SubjectType): Facet[] {
  return type === 'kanji' || type === 'vocabulary' ? ['meaning', 'reading'] : ['meaning'];
}
