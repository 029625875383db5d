import type { Learner } from './learner';
import type { Assignment } from './records';
import { floorToHour, HOUR, timestamp, type Timestamp } from './time';

export const isLesson = (assignment: Assignment) =>
  assignment.srs_stage === 0 && assignment.unlocked_at !== null;

export const isDue = ({ available_at }: Assignment, now: Timestamp) =>
  available_at !== null && available_at <= now;

/** The assignments that the website would put in front of the learner when their time comes. */
function offered({ assignments, catalogue, state: { user } }: Learner) {
  if (user.current_vacation_started_at) return [];
  const lastLevel = Math.min(user.level, user.subscription.max_level_granted);
  return assignments
    .all()
    .map(({ data }) => data)
    .filter(
      ({ hidden, subject_id }) => !hidden && catalogue.get(subject_id).data.level <= lastLevel,
    );
}

const subjectIds = (assignments: Assignment[]) => assignments.map(({ subject_id }) => subject_id);

export const lessonSubjectIds = (learner: Learner) => subjectIds(offered(learner).filter(isLesson));

export function dueSubjectIds(learner: Learner) {
  const now = timestamp(learner.now());
  return subjectIds(offered(learner).filter(assignment => isDue(assignment, now)));
}

export function summary(learner: Learner) {
  const now = learner.now();
  const thisHour = floorToHour(now);
  const assignments = offered(learner);
  const reviews = Array.from({ length: 25 }, (_, hours) => ({
    available_at: timestamp(thisHour + hours * HOUR),
    subject_ids: [] as number[],
  }));
  let next = Infinity;
  for (const { available_at, subject_id } of assignments) {
    if (available_at === null) continue;
    const at = Date.parse(available_at);
    const hours = at <= now ? 0 : Math.ceil((at - thisHour) / HOUR);
    reviews[hours]?.subject_ids.push(subject_id);
    next = Math.min(next, thisHour + hours * HOUR);
  }
  return {
    lessons: [
      { available_at: timestamp(thisHour), subject_ids: subjectIds(assignments.filter(isLesson)) },
    ],
    next_reviews_at: next === Infinity ? null : timestamp(next),
    reviews,
  };
}
