import type { SubjectBrief } from '../domain/subject';
import { readBriefs } from '../storage/subjects';
import type { Query } from './query';

/** The visible ones among these subjects, in the same order. */
export const briefsQuery: Query<SubjectBrief[], [ids: number[]]> = {
  topics: ['subjects', 'learner'],
  load: ({ storage }, ids) => readBriefs(storage, ids),
};
