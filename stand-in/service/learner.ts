import type { SubjectResource } from '../course/subjectResource';
import type { Catalogue } from './catalogue';
import type {
  AboutSubject,
  Assignment,
  LedgerEntry,
  LevelProgression,
  Reset,
  ReviewStatistic,
  StudyMaterial,
  User,
} from './records';
import { SubjectTable, Table, type Registrar } from './table';
import { stampAfter, timestamp } from './time';

interface World {
  apiUrl: string;
  catalogue: Catalogue;
  now: () => number;
}

/** Everything that the service holds about one account. */
export function createLearner({ apiUrl, catalogue, now }: World, user: User, firstId: number) {
  const stamp = timestamp(now());
  const state = { user, userUpdatedAt: stamp, lastStamp: stamp, nextId: firstId };
  const registrar: Registrar = {
    apiUrl,
    nextId: () => state.nextId++,
    nextStamp: () => (state.lastStamp = stampAfter(state.lastStamp, now())),
  };
  return {
    catalogue,
    now,
    state,
    hibernating: false,
    allowance: { minute: 0, spent: 0 },
    ledger: [] as LedgerEntry[],
    assignments: new SubjectTable<Assignment>('assignment', registrar),
    statistics: new SubjectTable<ReviewStatistic>('review_statistic', registrar),
    materials: new SubjectTable<StudyMaterial>('study_material', registrar),
    progressions: new Table<LevelProgression>('level_progression', registrar),
    resets: new Table<Reset>('reset', registrar),
    updateUser(change: Partial<User>) {
      state.user = { ...state.user, ...change };
      state.userUpdatedAt = registrar.nextStamp();
    },
  };
}

export type Learner = ReturnType<typeof createLearner>;

export const about = (subject: SubjectResource, at: number): AboutSubject => ({
  created_at: timestamp(at),
  subject_id: subject.id,
  subject_type: subject.object,
  hidden: subject.data.hidden_at !== null,
});

export const LOCKED = {
  srs_stage: 0,
  unlocked_at: null,
  started_at: null,
  passed_at: null,
  burned_at: null,
  available_at: null,
  resurrected_at: null,
};
