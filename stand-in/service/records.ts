import type { SubjectResource } from '../course/subjectResource';
import type { Timestamp } from './time';

/** Never changed in place: a change makes a new one, so its JSON can be kept. */
export interface Resource<Data = unknown> {
  readonly id: number;
  readonly object: string;
  readonly url: string;
  readonly data_updated_at: Timestamp;
  readonly data: Readonly<Data>;
}

export interface AboutSubject {
  created_at: Timestamp;
  subject_id: number;
  subject_type: SubjectResource['object'];
  hidden: boolean;
}

export interface Assignment extends AboutSubject {
  srs_stage: number;
  unlocked_at: Timestamp | null;
  started_at: Timestamp | null;
  passed_at: Timestamp | null;
  burned_at: Timestamp | null;
  available_at: Timestamp | null;
  resurrected_at: Timestamp | null;
}

type Tally = 'correct' | 'incorrect' | 'max_streak' | 'current_streak';

export interface ReviewStatistic
  extends AboutSubject, Record<`${'meaning' | 'reading'}_${Tally}`, number> {
  percentage_correct: number;
}

export interface StudyMaterial extends AboutSubject {
  meaning_note: string | null;
  reading_note: string | null;
  meaning_synonyms: string[];
}

export interface LevelProgression {
  created_at: Timestamp;
  level: number;
  unlocked_at: Timestamp | null;
  started_at: Timestamp | null;
  passed_at: Timestamp | null;
  completed_at: Timestamp | null;
  abandoned_at: Timestamp | null;
}

export interface Reset {
  created_at: Timestamp;
  original_level: number;
  target_level: number;
  confirmed_at: Timestamp | null;
}

export interface Subscription {
  active: boolean;
  type: 'free' | 'recurring' | 'lifetime' | 'unknown';
  max_level_granted: number;
  period_ends_at: Timestamp | null;
}

export interface User {
  id: string;
  username: string;
  level: number;
  profile_url: string;
  started_at: Timestamp;
  current_vacation_started_at: Timestamp | null;
  subscription: Subscription;
  preferences: {
    default_voice_actor_id: 1;
    extra_study_autoplay_audio: boolean;
    lessons_autoplay_audio: boolean;
    lessons_batch_size: number;
    lessons_presentation_order: 'ascending_level_then_subject';
    reviews_autoplay_audio: boolean;
    reviews_display_srs_indicator: boolean;
    reviews_presentation_order: 'shuffled' | 'lower_levels_first';
  };
}

export const PERMISSIONS = [
  'assignments:start',
  'reviews:create',
  'study_materials:create',
  'study_materials:update',
  'user:update',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

interface Applied {
  subjectId: number;
  assignmentId: number;
  /** The token that sent it, or `'website'`. */
  sender: string;
  /** When the work was done: `created_at` or `started_at`, or else the time of the request. */
  at: number;
  receivedAt: number;
}

export interface AppliedReview extends Applied {
  kind: 'review';
  wrongMeaning: number;
  wrongReading: number;
  /** The `available_at` that this review answered. */
  availableAt: number;
  startingStage: number;
  endingStage: number;
}

export type LedgerEntry = AppliedReview | (Applied & { kind: 'start' });
