import type { MaterialEdit } from '../studyMaterial';
import { SECOND } from '../time';

/** A review stamps an assignment and its statistics within this time of each other. */
export const SAME_WRITE = SECOND;

/**
 * An assignment as it stood when the learner was asked. The service has no idempotency key, so
 * comparing this with its present state is the only way to tell whether a result has landed.
 */
export interface Ticket {
  assignmentId: number;
  stage: number;
  unlockedAt: number | null;
  availableAt: number | null;
  /** How many reviews of the item the service had counted. */
  reviews: number;
  /** When the service last changed the assignment. The first version of the app did not keep it. */
  updatedAt?: number;
}

export interface ReviewWork {
  kind: 'review';
  ticket: Ticket;
  wrongMeaning: number;
  wrongReading: number;
}

export interface LessonWork {
  kind: 'lesson';
  ticket: Ticket;
}

export interface MaterialWork {
  kind: 'material';
  edit: MaterialEdit;
}

/** Something that the learner did, which the service has yet to hear of. */
export type Work = ReviewWork | LessonWork | MaterialWork;

export interface OutboxEntry<W extends Work = Work> {
  id: number;
  subjectId: number;
  /** By the service's clock, as well as the device knew it. */
  doneAt: number;
  work: W;
  /** Sends whose fate is unknown: any of them may have landed. */
  attempts: number;
  /** Sends that the service refused for no reason that could be found. */
  refusals: number;
}

/** The token permissions that the app's writes need. */
export const PERMISSIONS = [
  'assignments:start',
  'reviews:create',
  'study_materials:create',
  'study_materials:update',
] as const;

export type Permission = (typeof PERMISSIONS)[number];
