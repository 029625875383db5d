import type { SubjectResource } from '../course/subjectResource';
import type { Learner } from '../service/learner';
import { isDue, isLesson } from '../service/queues';
import type { AboutSubject, Assignment, Resource, ReviewStatistic } from '../service/records';
import { invalid } from '../service/refusal';
import { BURNING_STAGE } from '../service/srs';
import { parseTimestamp, timestamp, type Timestamp } from '../service/time';

/** Turns a query parameter's value into a test. */
type Filter<Row> = (value: string) => (row: Row) => boolean;
export type Filters<Row> = Record<string, Filter<Row>>;

export function wholeNumber(value: string) {
  if (!/^\d+$/.test(value)) throw invalid(`"${value}" is not a whole number`);
  return Number(value);
}

const oneOf =
  <Row>(field: (row: Row) => string | number): Filter<Row> =>
  value => {
    const wanted = new Set(value.split(','));
    return row => wanted.has(String(field(row)));
  };

const whether =
  <Row>(test: (row: Row) => boolean): Filter<Row> =>
  value => {
    if (value !== 'true' && value !== 'false') throw invalid(`"${value}" is not true or false`);
    return row => test(row) === (value === 'true');
  };

const against =
  <Row>(test: (row: Row, time: Timestamp) => boolean): Filter<Row> =>
  value => {
    const time = parseTimestamp(value);
    if (!time) throw invalid(`"${value}" is not an ISO 8601 time`);
    return row => test(row, time);
  };

export const commonFilters: Filters<Resource> = {
  updated_after: against((row, time) => row.data_updated_at > time),
  ids: oneOf(row => row.id),
};

export const subjectFilters: Filters<SubjectResource> = {
  types: oneOf(row => row.object),
  slugs: oneOf(row => row.data.slug),
  levels: oneOf(row => row.data.level),
  hidden: whether(row => row.data.hidden_at !== null),
};

export const aboutSubjectFilters: Filters<Resource<AboutSubject>> = {
  subject_ids: oneOf(row => row.data.subject_id),
  subject_types: oneOf(row => row.data.subject_type),
  hidden: whether(row => row.data.hidden),
};

export const statisticFilters: Filters<Resource<ReviewStatistic>> = {
  ...aboutSubjectFilters,
  percentages_greater_than: value => row => row.data.percentage_correct > wholeNumber(value),
  percentages_less_than: value => row => row.data.percentage_correct < wholeNumber(value),
};

export function assignmentFilters(learner: Learner): Filters<Resource<Assignment>> {
  const now = timestamp(learner.now());
  return {
    ...aboutSubjectFilters,
    levels: oneOf(row => learner.catalogue.get(row.data.subject_id).data.level),
    srs_stages: oneOf(row => row.data.srs_stage),
    available_after: against(({ data }, time) => (data.available_at ?? '') >= time),
    available_before: against(({ data }, time) => isDue(data, time)),
    burned: whether(row => row.data.burned_at !== null),
    started: whether(row => row.data.started_at !== null),
    unlocked: whether(row => row.data.unlocked_at !== null),
    immediately_available_for_lessons: () => row => !row.data.hidden && isLesson(row.data),
    immediately_available_for_review: () => row => !row.data.hidden && isDue(row.data, now),
    in_review: () => row => row.data.srs_stage > 0 && row.data.srs_stage < BURNING_STAGE,
  };
}
