import type { CharacterImage } from './subjectResource';

/** A subject as generated/course.json holds it: whatever can be worked out on loading is left out. */
export type Entry = RadicalEntry | KanjiEntry | WordEntry;

export type ReadingType = 'onyomi' | 'kunyomi' | 'nanori';

export interface CommonEntry {
  id: number;
  level: number;
  /** Accepted, the primary one first. */
  meanings: [string, ...string[]];
  /** Listed among the meanings, but not accepted. */
  unaccepted?: string[];
  whitelist?: string[];
  blacklist?: string[];
  /** A template stands in for any text that is absent. */
  meaningMnemonic?: string;
  hidden?: true;
}

export interface RadicalEntry extends CommonEntry {
  type: 'radical';
  text: string | null;
  /** Each `url` holds only the file's key. */
  images?: CharacterImage[];
}

export interface KanjiEntry extends CommonEntry {
  type: 'kanji';
  text: string;
  parts: number[];
  taught: ReadingType;
  /** The accepted readings, all of the taught type, the primary one first. */
  readings: [string, ...string[]];
  otherReadings: Partial<Record<ReadingType, string[]>>;
  similar?: number[];
  /** Words that are said to use it, but are not served. */
  lostUses?: number[];
  readingMnemonic?: string;
  meaningHint?: string;
  readingHint?: string;
}

export interface WordEntry extends CommonEntry {
  type: 'vocabulary' | 'kana_vocabulary';
  text: string;
  parts: number[];
  /** All accepted, the primary one first. A kana-only word has just its own text. */
  readings: [string, ...string[]];
  grammar: string[];
  readingMnemonic?: string;
  sentence?: { ja: string; en: string };
  /** Absent on words that share the chime, and empty on words with no audio. */
  recordings?: Recording[];
}

/** One voice saying one reading, as the keys of its two encodings. */
export interface Recording {
  reading: string;
  voice: 1 | 2;
  mpeg: string;
  webm: string;
}

export interface CourseFile {
  chime: Pick<Recording, 'mpeg' | 'webm'>;
  /** In lesson order. */
  entries: Entry[];
}

/** generated/files.json: the content type and the base64 body of each file, by key. */
export type PackedFiles = Record<string, [contentType: string, base64: string]>;

/** A key in a URL may run on past this length, so that many URLs can share one body. */
export const FILE_KEY_LENGTH = 10;
