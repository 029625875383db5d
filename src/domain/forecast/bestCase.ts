import { isCapped } from '../learner';
import { PASSING_STAGE } from '../srs';
import { LAST_LEVEL } from '../subject';
import { floorToHour } from '../time';
import {
  type Climb,
  type Climber,
  climbOf,
  type Level,
  type LevelProgress,
  levelUpTime,
} from './level';

export type BestCase =
  /** The learner is past what their subscription covers. */
  | { kind: 'capped' }
  | { kind: 'noKanji' }
  | { kind: 'vacation'; progress: LevelProgress }
  /** Enough kanji have passed: level 60 is done, or the service has yet to report the next. */
  | { kind: 'passed'; progress: LevelProgress }
  /** Too many kanji wait for components that the course has moved to a later level. */
  | { kind: 'blocked'; progress: LevelProgress }
  /** `lastLevel` finishes the course. `lastGrantedLevel` finishes what the subscription covers. */
  | { kind: 'nextLevel' | 'lastLevel' | 'lastGrantedLevel'; progress: LevelProgress; at: number };

/** When an item passes if nothing is done before `from`, and then everything at once and right. */
export function earliestPass(climber: Climber, from: number): number {
  const blockers = climber.blockers.map(blocker => earliestPass(blocker, from));
  let at = Math.max(from, climber.dueAt ?? from, ...blockers);
  // `dueAt` already holds the current stage's wait.
  for (const wait of climber.intervals.slice(climber.stage + 1, PASSING_STAGE)) {
    at = floorToHour(at + wait);
  }
  return at;
}

function earliestLevelUp({ progress, kanji }: Climb, now: number): number {
  return levelUpTime(
    progress,
    kanji.map(climber => earliestPass(climber, now)),
  );
}

/** The level-up of a learner who is never wrong and never late. */
export function bestCase(level: Level, now: number): BestCase {
  const { learner } = level;
  if (isCapped(learner)) return { kind: 'capped' };
  const climb = climbOf(level);
  const { progress } = climb;
  if (progress.total === 0) return { kind: 'noKanji' };
  if (progress.passed >= progress.needed) return { kind: 'passed', progress };
  if (learner.vacationStartedAt !== null) return { kind: 'vacation', progress };
  const at = earliestLevelUp(climb, now);
  if (at === Infinity) return { kind: 'blocked', progress };
  if (learner.level === LAST_LEVEL) return { kind: 'lastLevel', progress, at };
  if (learner.level === learner.maxLevelGranted) return { kind: 'lastGrantedLevel', progress, at };
  return { kind: 'nextLevel', progress, at };
}
