import type { StageGroup } from '../srs';
import { LAST_LEVEL, SUBJECT_KINDS, type SubjectKind } from '../subject';

export const REVIEW_SORTS = {
  random: 'Random',
  level: 'Lowest level first',
  stage: 'Lowest SRS stage first',
  type: 'Radicals → kanji → vocabulary',
  oldest: 'Oldest due first',
  levelUp: 'Level-up items first',
  overdue: 'Most overdue for its stage first',
} as const;

export type ReviewSort = keyof typeof REVIEW_SORTS;

export const SORT_OPTIONS = Object.entries(REVIEW_SORTS).map(([value, label]) => ({
  value: value as ReviewSort,
  label,
}));

export const REVIEWABLE_GROUPS: readonly StageGroup[] = [
  'apprentice',
  'guru',
  'master',
  'enlightened',
];

export interface ReviewSetup {
  kinds: readonly SubjectKind[];
  lowestLevel: number;
  highestLevel: number;
  stageGroups: readonly StageGroup[];
  /** Takes the place of the level range. */
  currentLevelOnly: boolean;
  sort: ReviewSort;
  backToBack: boolean;
  /** 0 means all. */
  limit: number;
}

export function everything(sort: ReviewSort): ReviewSetup {
  return {
    kinds: SUBJECT_KINDS,
    lowestLevel: 1,
    highestLevel: LAST_LEVEL,
    stageGroups: REVIEWABLE_GROUPS,
    currentLevelOnly: false,
    sort,
    backToBack: false,
    limit: 0,
  };
}
