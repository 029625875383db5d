import { hasReading } from './catalogue';
import type { Learner } from './learner';
import { levelUpIfEarned, markLevel, unlockWhatIsReady } from './levelling';
import { isDue, isLesson } from './queues';
import type { AppliedReview, Assignment, Resource } from './records';
import { invalid } from './refusal';
import { BURNING_STAGE, nextAvailableAt, PASSING_STAGE, stageAfter } from './srs';
import { newStatistic, withReview, type Mistakes } from './statistics';
import { timestamp, type Timestamp } from './time';

interface Work {
  sender: string;
  /** When it was done, if the sender says. */
  doneAt?: Timestamp;
}

export function refuseOnVacation({ state }: Learner) {
  if (state.user.current_vacation_started_at) throw invalid('The user is on vacation');
}

function subjectOpenToStudy(learner: Learner, assignment: Assignment) {
  refuseOnVacation(learner);
  const subject = learner.catalogue.get(assignment.subject_id);
  if (assignment.hidden) throw invalid('The subject is hidden');
  if (subject.data.level > learner.state.user.subscription.max_level_granted) {
    throw invalid('The subject is above the level that the subscription grants');
  }
  return subject;
}

export function startLesson(learner: Learner, row: Resource<Assignment>, { sender, doneAt }: Work) {
  const subject = subjectOpenToStudy(learner, row.data);
  const receivedAt = learner.now();
  const startedAt = doneAt ?? timestamp(receivedAt);
  if (!isLesson(row.data)) throw invalid('The assignment is locked or already started');
  if (subject.data.level > learner.state.user.level) {
    throw invalid("The subject is above the user's level");
  }
  if (startedAt > timestamp(receivedAt)) throw invalid('started_at must not be in the future');
  if (startedAt < (row.data.unlocked_at ?? '')) {
    throw invalid('started_at must not precede unlocked_at');
  }

  const at = Date.parse(startedAt);
  const ids = { subjectId: subject.id, assignmentId: row.id };
  learner.ledger.push({ kind: 'start', ...ids, sender, at, receivedAt });
  learner.statistics.upsert(newStatistic(subject, receivedAt));
  markLevel(learner, subject.data.level, 'started_at', at);
  return learner.assignments.update(row, {
    srs_stage: 1,
    started_at: startedAt,
    available_at: nextAvailableAt(subject, 1, at),
  });
}

export function review(
  learner: Learner,
  row: Resource<Assignment>,
  { sender, doneAt, ...mistakes }: Work & Mistakes,
) {
  const subject = subjectOpenToStudy(learner, row.data);
  const receivedAt = learner.now();
  const now = timestamp(receivedAt);
  const { available_at, srs_stage: startingStage, passed_at, burned_at } = row.data;
  if (available_at === null || !isDue(row.data, now)) throw invalid('Record invalid');
  if (doneAt && (doneAt > now || doneAt <= available_at)) {
    throw invalid('created_at must be in the past and later than available_at');
  }
  if (mistakes.wrongReading > 0 && !hasReading(subject)) {
    throw invalid('incorrect_reading_answers must be 0 for a subject without readings');
  }

  const createdAt = doneAt ?? now;
  const at = Date.parse(createdAt);
  const endingStage = stageAfter(startingStage, mistakes.wrongMeaning + mistakes.wrongReading);
  const passes = !passed_at && endingStage >= PASSING_STAGE;
  const burns = endingStage === BURNING_STAGE;
  const assignment = learner.assignments.update(row, {
    srs_stage: endingStage,
    available_at: nextAvailableAt(subject, endingStage, at),
    passed_at: passes ? createdAt : passed_at,
    burned_at: burns ? createdAt : burned_at,
  });
  const before = learner.statistics.of(subject.id)?.data ?? newStatistic(subject, receivedAt);
  const statistic = learner.statistics.upsert(withReview(before, mistakes));
  const applied: AppliedReview = {
    kind: 'review',
    subjectId: subject.id,
    assignmentId: row.id,
    sender,
    at,
    receivedAt,
    ...mistakes,
    availableAt: Date.parse(available_at),
    startingStage,
    endingStage,
  };
  learner.ledger.push(applied);

  if (passes) {
    unlockWhatIsReady(learner, learner.catalogue.builtFrom(subject.id));
    levelUpIfEarned(learner);
  }
  if (burns && isAllBurned(learner, subject.data.level)) {
    markLevel(learner, subject.data.level, 'completed_at', at);
  }
  return { applied, createdAt, subject, assignment, statistic };
}

export const isAllBurned = ({ catalogue, assignments }: Learner, level: number) =>
  catalogue.atLevel(level).every(({ id }) => assignments.of(id)?.data.srs_stage === BURNING_STAGE);

/** Only the website can do this. `burned_at` remains, and `started_at` now follows `passed_at`. */
export function resurrect(learner: Learner, row: Resource<Assignment>) {
  if (row.data.srs_stage !== BURNING_STAGE) throw invalid('The assignment is not burned');
  const now = learner.now();
  return learner.assignments.update(row, {
    srs_stage: 1,
    started_at: timestamp(now),
    resurrected_at: timestamp(now),
    available_at: nextAvailableAt(learner.catalogue.get(row.data.subject_id), 1, now),
  });
}
