import type { ReviewSort } from './session/reviewSetup';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  defaultSort: ReviewSort;
  batchSize: number;
  /** Uses the system's own keyboard for readings, and converts romaji only on submit. */
  japaneseKeyboard: boolean;
  /** Moves on by itself after an exactly right answer. */
  autoAdvance: boolean;
  /** Reviews reveal the answer, and the learner says whether they knew it. */
  selfGraded: boolean;
  autoplayVocab: boolean;
  /** From 0.5 to 1.5. */
  sentenceRate: number;
  notifyEnabled: boolean;
  notifyMin: number;
  /** Only for the reviews that decide the level-up date. */
  notifyDecidingOnly: boolean;
  /** Local hours: from the first, up to the second. */
  quietHours: { from: number; until: number } | null;
  /** The local hours at which the learner says they study. Null: learned from their history. */
  studyHours: number[] | null;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  defaultSort: 'random',
  batchSize: 5,
  japaneseKeyboard: false,
  autoAdvance: false,
  selfGraded: false,
  autoplayVocab: false,
  sentenceRate: 1,
  notifyEnabled: false,
  notifyMin: 1,
  notifyDecidingOnly: false,
  quietHours: null,
  studyHours: null,
};
