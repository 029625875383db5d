import type { StudySlot } from '../history';
import { facetsOf, type SubjectType } from '../subject';
import type { LevelItem } from './level';
import { shrunk, sum } from './statistics';

/** The share of answers that is taken to be wrong before anything is known, as on the first level. */
const USUAL_MISS_SHARE = 0.1;
/** How many answers that assumption is worth. */
const USUAL_ANSWERS = 30;
/** An item's own record outweighs the learner's mean after this many misses. Less trusts it more. */
const ITEM_MISSES = 3;
/** A type's record outweighs the other types' after about this many items. */
const TYPE_ITEMS = 3;
/** Recent history outweighs the service's lifetime statistics after this many answers. */
const HISTORY_ANSWERS = 300;
/** See `repeatFactor`. Having just seen the answer helps. */
const USUAL_REPEAT_FACTOR = 0.6;
/** How many misses that assumption is worth. */
const USUAL_MISSES = 30;
/** How far a learner's miss share strays from level to level, relative to itself. */
const DRIFT = 0.1;
/** Time grows steeply with misses, so more doubt than this gives a newcomer a range of months. */
const MOST_DOUBT = 0.3;
/** No item is taken to be harder than this, since even a leech is learned in the end. */
const WORST_MISS_SHARE = 0.55;

/** The service's review statistics, grouped by the first three fields. */
export interface StatisticGroup extends Pick<LevelItem, 'type' | 'reviews' | 'misses'> {
  count: number;
}

export interface Accuracy {
  /** The share of all answers that is wrong, lately. */
  missShare: number;
  /** That share for an item about which nothing else is known. */
  newItemMissShare: Record<'radical' | 'kanji', number>;
  /** How often a missed question is missed again: 1 if as often as any answer, 0 if never. */
  repeatFactor: number;
  /** The relative standard deviation of these shares. */
  doubt: number;
}

/** The chances of a review's outcomes. What is left over is the chance of falling one step. */
export interface Odds {
  clean: number;
  /** Three misses or more. */
  twoSteps: number;
}

const answersOf = (type: SubjectType, reviews: number, misses: number) =>
  reviews * facetsOf(type).length + misses;

/** `slots` is the recent history. */
export function learnAccuracy(statistics: StatisticGroup[], slots: StudySlot[]): Accuracy {
  const groups = statistics
    .filter(group => group.reviews > 0)
    .map(({ type, reviews, misses, count }) => ({
      type,
      misses,
      count,
      answers: answersOf(type, reviews, misses),
    }));
  const misses = sum(groups, group => group.count * group.misses);
  const answers = sum(groups, group => group.count * group.answers);
  const lifetime = shrunk(misses, answers, USUAL_MISS_SHARE, USUAL_ANSWERS);

  // Hard items are asked more often, so the mean over answers would overstate a new item's share.
  const meanOverItems = (some: typeof groups, usual: number, weight: number) => {
    const trust = (group: (typeof groups)[number]) =>
      group.count / (group.answers + ITEM_MISSES / lifetime);
    const total = sum(some, group => trust(group) * group.misses);
    const count = sum(some, group => trust(group) * group.answers);
    return shrunk(total, count, usual, weight);
  };
  const anyItem = meanOverItems(groups, lifetime, 1);

  const wrong = sum(slots, slot => slot.wrongAnswers);
  const right = sum(slots, slot => slot.rightAnswers);
  const missShare = shrunk(wrong, right + wrong, lifetime, HISTORY_ANSWERS);
  const newItem = (type: SubjectType) => {
    const ofType = groups.filter(group => group.type === type);
    return (meanOverItems(ofType, anyItem, TYPE_ITEMS) * missShare) / lifetime;
  };

  return {
    missShare,
    newItemMissShare: { radical: newItem('radical'), kanji: newItem('kanji') },
    repeatFactor: repeatFactorOf(slots, right, wrong),
    doubt: Math.min(MOST_DOUBT, Math.hypot(DRIFT, 1 / Math.sqrt(misses + ITEM_MISSES))),
  };
}

/** The service counts misses, but only the history says how many reviews they were spread over. */
function repeatFactorOf(slots: StudySlot[], right: number, wrong: number): number {
  const finished = sum(slots, slot => slot.finishedItems);
  if (finished === 0 || right === 0 || wrong === 0) return USUAL_REPEAT_FACTOR;
  const cleanShare = sum(slots, slot => slot.cleanItems) / finished;
  const firstMisses = right * (1 - cleanShare ** (finished / right));
  const factor = (1 - firstMisses / wrong) / (wrong / (right + wrong));
  const believed = shrunk(factor * wrong, wrong, USUAL_REPEAT_FACTOR, USUAL_MISSES);
  return Math.min(1, Math.max(0, believed));
}

/** An item's miss share, shrunk towards the learner's, and its relative standard deviation. */
export function itemAccuracy({ type, reviews, misses }: LevelItem, accuracy: Accuracy) {
  const usual = accuracy.newItemMissShare[type === 'radical' ? 'radical' : 'kanji'];
  const missShare = shrunk(misses, answersOf(type, reviews, misses), usual, ITEM_MISSES / usual);
  return { missShare, doubt: Math.sqrt((1 - missShare) / (ITEM_MISSES + misses)) };
}

/** The outcomes of a review of one or two questions, each asked until it is answered right. */
export function oddsOf(missShare: number, questions: number, repeatFactor: number): Odds {
  const share = Math.min(WORST_MISS_SHARE, Math.max(0, missShare));
  const again = share * repeatFactor;
  const missed = Math.min(WORST_MISS_SHARE, (share / (1 - share)) * (1 - again));
  const never = 1 - missed;
  if (questions === 1) return { clean: never, twoSteps: missed * again * again };
  const once = missed * (1 - again);
  const clean = never * never;
  const oneOrTwoMisses = 2 * never * once * (1 + again) + once * once;
  return { clean, twoSteps: Math.max(0, 1 - clean - oneOrTwoMisses) };
}
