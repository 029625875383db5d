import * as v from 'valibot';
import type { Learner } from '../../domain/learner';
import type { DueReport } from '../courseApi';
import { readAssignment, readStatistic } from './records';
import { check, instant, integer, optionalInstant } from './schema';

const CollectionReply = v.object({
  pages: v.object({ next_url: v.nullable(v.string()) }),
  total_count: v.number(),
  // Kept as text, since it is sent back as the cursor and a `Date` would lose digits.
  data_updated_at: v.nullable(
    v.pipe(
      v.string(),
      v.check(text => v.is(instant, text)),
    ),
  ),
  data: v.array(v.looseObject({ id: v.number(), object: v.string() })),
});

export const readCollection = (json: unknown) => check(CollectionReply, json);

const UserReply = v.object({
  data: v.object({
    id: v.string(),
    username: v.string(),
    level: integer,
    current_vacation_started_at: optionalInstant,
    subscription: v.object({ max_level_granted: integer }),
  }),
});

export function readLearner(json: unknown): Learner {
  const { data } = check(UserReply, json);
  return {
    id: data.id,
    username: data.username,
    level: data.level,
    maxLevelGranted: data.subscription.max_level_granted,
    vacationStartedAt: data.current_vacation_started_at,
  };
}

const SummaryReply = v.object({
  data: v.object({
    reviews: v.tuple([v.object({ available_at: instant, subject_ids: v.array(v.number()) })]),
  }),
});

export function readDueReport(json: unknown): DueReport {
  const [current] = check(SummaryReply, json).data.reviews;
  return { hour: current.available_at, subjectIds: current.subject_ids };
}

const ReviewReply = v.object({
  data: v.object({ created_at: instant }),
  resources_updated: v.object({ assignment: v.unknown(), review_statistic: v.unknown() }),
});

export function readReview(json: unknown) {
  const { data, resources_updated } = check(ReviewReply, json);
  return {
    createdAt: data.created_at,
    assignment: readAssignment(resources_updated.assignment),
    statistic: readStatistic(resources_updated.review_statistic),
  };
}
