import { DAY, floorToHour } from '../time';
import { bestCase, earliestPass } from './bestCase';
import { type Climber, climbOf, type Level } from './level';

/** An item with less time than this to spare decides the date. Larger marks more items. */
const SPARE_TIME = DAY;

export interface DecidingReviews {
  /** The hour at which they are due: the current one for all that are due already. */
  at: number;
  subjectIds: number[];
}

export interface Deciders {
  /** Soonest first. */
  reviews: DecidingReviews[];
  /** The subjects of the waiting lessons that hold the level up. */
  lessonIds: number[];
}

/** The reviews and lessons that cannot wait a day without the level-up waiting too. */
export function deciders(level: Level, now: number): Deciders {
  const best = bestCase(level, now);
  if (!('at' in best)) return { reviews: [], lessonIds: [] };

  const deciding = new Set<Climber>();
  const isTight = (passAt: number) => best.at - passAt < SPARE_TIME;
  for (const kanji of climbOf(level).kanji) {
    // A tenth of the kanji may pass after the level-up.
    if (earliestPass(kanji, now) > best.at) continue;
    if (!kanji.locked && isTight(earliestPass(kanji, now))) deciding.add(kanji);
    for (const radical of kanji.blockers) {
      const passAt = earliestPass({ ...kanji, blockers: [radical] }, now);
      if (!radical.locked && isTight(passAt)) deciding.add(radical);
    }
  }

  const lessonIds: number[] = [];
  const byHour = new Map<number, number[]>();
  for (const { item, dueAt } of deciding) {
    if (dueAt === null) {
      lessonIds.push(item.id);
    } else {
      const at = Math.max(dueAt, floorToHour(now));
      byHour.set(at, [...(byHour.get(at) ?? []), item.id]);
    }
  }
  const reviews = Array.from(byHour, ([at, subjectIds]) => ({ at, subjectIds }));
  return { reviews: reviews.sort((a, b) => a.at - b.at), lessonIds };
}
