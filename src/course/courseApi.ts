import type { Learner } from '../domain/learner';
import type {
  AssignmentRecord,
  LevelProgression,
  Reset,
  ReviewStatistic,
} from '../domain/progress';
import type { SrsSystem } from '../domain/srs';
import type { Jottings, StudyMaterial } from '../domain/studyMaterial';
import type { Subject } from '../domain/subject';

export interface Collections {
  subjects: Subject;
  assignments: AssignmentRecord;
  statistics: ReviewStatistic;
  materials: StudyMaterial;
  progressions: LevelProgression;
  resets: Reset;
  srsSystems: SrsSystem;
}

export const COLLECTION_NAMES = [
  'subjects',
  'assignments',
  'statistics',
  'materials',
  'progressions',
  'resets',
  'srsSystems',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface PageQuery {
  /** A `Page.newestChange` from an earlier fetch. */
  changedAfter?: string | null;
  afterId?: number;
  ids?: number[];
  subjectIds?: number[];
}

/** Told the id of a record that cannot be read. Unless it throws, the rest of the page goes on. */
export type PassOver = (id: number) => void;

export interface Page<Item> {
  /** Ascending, those of unknown types included. */
  ids: number[];
  /** Checked as they are read, so that a large page never holds up a frame. Reading may throw. */
  records: Iterable<Item>;
  /** These two describe all that the query matches, not only this page. */
  total: number;
  newestChange: string | null;
  next: (() => Promise<Page<Item>>) | null;
}

/** What the service holds to be due, as of the start of its current hour. */
export interface DueReport {
  hour: number;
  subjectIds: number[];
}

export interface ReviewResult {
  assignmentId: number;
  wrongMeaning: number;
  wrongReading: number;
  /** Null leaves the time to the service. */
  doneAt: number | null;
}

/** All that the app asks of the course service. Each call is one request, or a `CourseError`. */
export interface CourseApi {
  learner(): Promise<Learner>;
  page<C extends CollectionName>(
    collection: C,
    query: PageQuery,
    passOver?: PassOver,
  ): Promise<Page<Collections[C]>>;
  dueReport(): Promise<DueReport>;
  startLesson(assignmentId: number, doneAt: number | null): Promise<AssignmentRecord>;
  submitReview(
    result: ReviewResult,
  ): Promise<{ assignment: AssignmentRecord; statistic: ReviewStatistic }>;
  createMaterial(subjectId: number, jottings: Partial<Jottings>): Promise<StudyMaterial>;
  updateMaterial(id: number, jottings: Partial<Jottings>): Promise<StudyMaterial>;
}
