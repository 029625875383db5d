import { randomUUID } from 'node:crypto';
import { spendAllowance } from '../service/allowance';
import type { Learner } from '../service/learner';
import {
  confirmReset,
  endVacation,
  requestReset,
  setSubscription,
  startVacation,
  subscriptionGranting,
} from '../service/lifeEvents';
import { dueSubjectIds, lessonSubjectIds } from '../service/queues';
import { PERMISSIONS, type Permission, type Subscription } from '../service/records';
import { found } from '../service/refusal';
import type { Service } from '../service/service';
import { resurrect, review, startLesson } from '../service/studying';
import { saveStudyMaterial } from '../service/studyMaterials';
import { arrange, type Arrangement } from './arrange';
import { snapshotOf } from './snapshot';

const sender = 'website';

export function issueToken(
  { tokens }: Service,
  learner: Learner,
  permissions: readonly Permission[] = PERMISSIONS,
  token: string = randomUUID(),
) {
  tokens.set(token, { learner, permissions });
  return token;
}

/**
 * Acts on an account as the website or another client would. It spends no rate limit, and throws
 * where the service would refuse. Records are as the API serves them, and never change once read.
 */
export function accountControls(service: Service, learner: Learner, token: string) {
  const { assignments, statistics, materials } = learner;
  const assignmentOf = (subjectId: number) => found(assignments.of(subjectId));
  return {
    id: learner.state.user.id,
    token,

    user: () => learner.state.user,
    assignments: () => assignments.all(),
    assignment: (subjectId: number) => assignments.of(subjectId),
    statistics: () => statistics.all(),
    statistic: (subjectId: number) => statistics.of(subjectId),
    studyMaterials: () => materials.all(),
    studyMaterial: (subjectId: number) => materials.of(subjectId),
    levelProgressions: () => learner.progressions.all(),
    resets: () => learner.resets.all(),
    dueSubjectIds: () => dueSubjectIds(learner),
    lessonSubjectIds: () => lessonSubjectIds(learner),
    /** Every review and lesson start that was applied, oldest first. */
    ledger: () => [...learner.ledger],
    /** Plain data from which `restoreAccount` makes this account again. */
    snapshot: () => snapshotOf(learner, token),

    startLesson: (subjectId: number) => startLesson(learner, assignmentOf(subjectId), { sender }),
    review: (subjectId: number, wrongMeaning = 0, wrongReading = 0) =>
      review(learner, assignmentOf(subjectId), { sender, wrongMeaning, wrongReading }).assignment,
    resurrect: (subjectId: number) => resurrect(learner, assignmentOf(subjectId)),
    setSynonyms: (subjectId: number, synonyms: string[]) =>
      saveStudyMaterial(learner, subjectId, { meaning_synonyms: [...synonyms] }),
    setNotes: (subjectId: number, { meaning, reading }: { meaning?: string; reading?: string }) =>
      saveStudyMaterial(learner, subjectId, {
        ...(meaning !== undefined && { meaning_note: meaning }),
        ...(reading !== undefined && { reading_note: reading }),
      }),
    arrange: (arrangement: Arrangement) => arrange(learner, arrangement),

    startVacation: () => startVacation(learner),
    endVacation: () => endVacation(learner),
    setHibernating(hibernating: boolean) {
      learner.hibernating = hibernating;
    },
    /** 3 is free or lapsed, 60 is paid. */
    setSubscription: (maxLevelGranted: number, details?: Partial<Subscription>) =>
      setSubscription(learner, { ...subscriptionGranting(maxLevelGranted), ...details }),
    /** Lists a reset that is not confirmed, and changes nothing else. */
    requestReset: (targetLevel: number) => requestReset(learner, targetLevel),
    confirmReset: ({ reported = true } = {}) => confirmReset(learner, reported),
    /** With `reported: false`, `updated_after` never mentions the wiped records. */
    reset(targetLevel: number, { reported = true } = {}) {
      requestReset(learner, targetLevel);
      confirmReset(learner, reported);
    },

    issueToken: (permissions?: readonly Permission[]) => issueToken(service, learner, permissions),
    revokeToken(revoked = token) {
      service.tokens.delete(revoked);
    },
    /** As another app on the same account would. By default, all that this minute allows. */
    spendRateLimit(requests = service.rateLimit) {
      spendAllowance(learner, requests);
    },
  };
}

export type Account = ReturnType<typeof accountControls>;
