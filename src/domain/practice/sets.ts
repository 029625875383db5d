import { DAY, HOUR } from '../time';

/** The sets that fill by themselves, in the order offered. */
export const STANDING_SETS = ['mistakes', 'lessons', 'leeches', 'mixUps', 'burned'] as const;

export type StandingSet = (typeof STANDING_SETS)[number];

/** A set that the learner brought along, such as a session's misses or one item. */
export interface Chosen {
  title: string;
  subjectIds: number[];
}

export type PracticeSet =
  { name: StandingSet } | { name: 'level'; level: number } | ({ name: 'chosen' } & Chosen);

/** How far back each set looks, which also keeps its cost from growing with the history. */
export const LOOK_BACK = { mistakes: DAY, lessons: 3 * DAY, mixUps: 90 * DAY };

/** Just under the usual wait for a first review, so that a fresh lesson can be practised. */
export const DUE_SOON = 3 * HOUR;

/** Fewer misses than this are bad luck. */
export const LEECH_LEAST_MISSES = 3;

export interface SetSize {
  all: number;
  /** Due now, or within `DUE_SOON`. */
  dueSoon: number;
}

export interface SetSizes extends Record<StandingSet | 'chosen', SetSize> {
  levels: Partial<Record<number, SetSize>>;
}

export function sizeOf(set: PracticeSet, sizes: SetSizes): SetSize {
  if (set.name === 'level') return sizes.levels[set.level] ?? { all: 0, dueSoon: 0 };
  return sizes[set.name];
}

export const countOf = ({ all, dueSoon }: SetSize, includeDue: boolean) =>
  includeDue ? all : all - dueSoon;

/** The set to offer first: one with something to ask, or else one that soon will have. */
export function firstFilled(sizes: SetSizes): StandingSet {
  const filled = STANDING_SETS.filter(name => sizes[name].all > 0);
  return filled.find(name => countOf(sizes[name], false) > 0) ?? filled[0] ?? 'mistakes';
}

const TITLES: Record<StandingSet, string> = {
  mistakes: 'Recent mistakes',
  lessons: 'Recent lessons',
  leeches: 'Leeches',
  mixUps: 'My mix-ups',
  burned: 'Burned items',
};

export function titleOf(set: PracticeSet): string {
  if (set.name === 'chosen') return set.title;
  return set.name === 'level' ? `Level ${set.level}` : TITLES[set.name];
}
