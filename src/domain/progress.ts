/** A learner's standing on one subject. A locked subject usually has none. */
export interface Assignment {
  id: number;
  subjectId: number;
  stage: number;
  unlockedAt: number | null;
  startedAt: number | null;
  availableAt: number | null;
  /** Stays set when the item drops back below the passing stage. */
  passedAt: number | null;
  hidden: boolean;
}

/** An assignment as the service gives it, with the time of its last change. */
export interface AssignmentRecord extends Assignment {
  updatedAt: number;
}

/** The service's tally of answers for one subject. Each review adds one to both right counts. */
export interface ReviewStatistic {
  id: number;
  subjectId: number;
  meaningRight: number;
  meaningWrong: number;
  meaningStreak: number;
  readingRight: number;
  readingWrong: number;
  readingStreak: number;
  updatedAt: number;
}

/** One stay on a level. A level repeats after a reset, and old accounts lack early ones. */
export interface LevelProgression {
  id: number;
  level: number;
  unlockedAt: number | null;
  startedAt: number | null;
  passedAt: number | null;
  abandonedAt: number | null;
}

/** Progress wiped from a level upwards. */
export interface Reset {
  id: number;
  targetLevel: number;
  confirmedAt: number | null;
}
