export const PASSING_STAGE = 5;
export const BURNED_STAGE = 9;

/** One of the service's interval tables. */
export interface SrsSystem {
  id: number;
  /** The wait after entering each stage, in milliseconds, by stage. Stages 0 and 9 hold 0. */
  intervals: number[];
}

export type StageGroup = 'apprentice' | 'guru' | 'master' | 'enlightened' | 'burned';

export const STAGE_GROUPS: Record<StageGroup, { name: string; first: number; last: number }> = {
  apprentice: { name: 'Apprentice', first: 1, last: 4 },
  guru: { name: 'Guru', first: 5, last: 6 },
  master: { name: 'Master', first: 7, last: 7 },
  enlightened: { name: 'Enlightened', first: 8, last: 8 },
  burned: { name: 'Burned', first: 9, last: 9 },
};

export const STAGE_GROUP_ORDER = Object.keys(STAGE_GROUPS) as StageGroup[];

/** Null for stage 0, which is a lesson. */
export function stageGroupOf(stage: number): StageGroup | null {
  if (stage < 1) return null;
  return STAGE_GROUP_ORDER.find(group => stage <= STAGE_GROUPS[group].last) ?? 'burned';
}

/** 0 is "Lesson", 2 is "Apprentice 2", 7 is "Master". */
export function stageName(stage: number): string {
  const group = stageGroupOf(stage);
  if (!group) return 'Lesson';
  const { name, first, last } = STAGE_GROUPS[group];
  return first === last ? name : `${name} ${stage - first + 1}`;
}
