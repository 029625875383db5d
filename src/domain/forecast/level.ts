import type { Learner } from '../learner';
import type { Assignment } from '../progress';
import { PASSING_STAGE, type SrsSystem } from '../srs';
import type { SubjectCore } from '../subject';

export interface LevelItem extends Pick<
  SubjectCore,
  'id' | 'type' | 'level' | 'componentIds' | 'srsSystemId'
> {
  assignment: Pick<Assignment, 'stage' | 'unlockedAt' | 'availableAt' | 'passedAt'> | null;
  /** The statistic's `meaningRight`, or 0 without one. */
  reviews: number;
  /** The statistic's `meaningWrong + readingWrong`, or 0 without one. */
  misses: number;
}

export interface Level {
  learner: Learner;
  /**
   * The level's kanji and their components, none of them hidden. Other subjects are ignored, and a
   * component that is left out counts as passed.
   */
  items: LevelItem[];
  systems: SrsSystem[];
}

export interface LevelProgress {
  passed: number;
  total: number;
  needed: number;
}

/** An item that has yet to pass. */
export interface Climber {
  item: LevelItem;
  intervals: number[];
  /** 0 until its lesson is done. */
  stage: number;
  locked: boolean;
  /** When its next review is due, or null before its lesson. */
  dueAt: number | null;
  /** The components that keep it locked. */
  blockers: Climber[];
}

/** What stands between the learner and the next level. */
export interface Climb {
  progress: LevelProgress;
  /** Without any that waits for a component which the course has moved to a later level. */
  kanji: Climber[];
  /** Every blocker of those kanji, once. */
  radicals: Climber[];
}

export function isLocked({ assignment }: Pick<LevelItem, 'assignment'>): boolean {
  return assignment === null || (assignment.stage === 0 && assignment.unlockedAt === null);
}

function hasPassed({ assignment }: LevelItem): boolean {
  return assignment !== null && (assignment.passedAt !== null || assignment.stage >= PASSING_STAGE);
}

export function intervalsOf(systems: SrsSystem[], id: number): number[] {
  const system = systems.find(candidate => candidate.id === id);
  if (!system) throw new Error(`The course has no interval table ${id}`);
  return system.intervals;
}

export function climbOf({ learner, items, systems }: Level): Climb {
  const climberOf = (item: LevelItem, components: Climber[]): Climber => {
    const { stage = 0, availableAt = null } = item.assignment ?? {};
    const locked = isLocked(item);
    return {
      item,
      intervals: intervalsOf(systems, item.srsSystemId),
      stage,
      locked,
      dueAt: stage === 0 ? null : (availableAt ?? 0),
      blockers: locked ? components : [],
    };
  };
  // Sorted, so that no result depends on the order in which the rows were read.
  const sorted = [...items].sort((a, b) => a.id - b.id);
  const radicals = sorted
    .filter(item => item.type === 'radical' && !hasPassed(item))
    .map(item => climberOf(item, []));
  const all = sorted.filter(item => item.type === 'kanji' && item.level === learner.level);
  const unpassed = all
    .filter(item => !hasPassed(item))
    .map(item =>
      climberOf(
        item,
        radicals.filter(radical => item.componentIds.includes(radical.item.id)),
      ),
    );
  const kanji = unpassed.filter(({ blockers }) =>
    blockers.every(({ item, locked }) => !locked || item.level <= learner.level),
  );
  return {
    progress: {
      passed: all.length - unpassed.length,
      total: all.length,
      needed: Math.ceil((9 * all.length) / 10),
    },
    kanji,
    radicals: [...new Set(kanji.flatMap(({ blockers }) => blockers))],
  };
}

/** Given when each of the climb's kanji passes, when enough of them have. Infinity if never. */
export function levelUpTime({ passed, needed }: LevelProgress, passTimes: number[]): number {
  return Float64Array.from(passTimes).sort()[needed - passed - 1] ?? Infinity;
}
