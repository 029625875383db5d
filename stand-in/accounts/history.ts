import { hasReading } from '../service/catalogue';
import { about, LOCKED, type Learner } from '../service/learner';
import { markLevel } from '../service/levelling';
import { BURNING_STAGE, interval, PASSING_STAGE } from '../service/srs';
import { newStatistic, withReview } from '../service/statistics';
import { isAllBurned } from '../service/studying';
import { floorToHour, HOUR, timestamp } from '../service/time';
import type { Random } from './random';
import { isImageOnly, waitThrough, type Timeline } from './timelines';

const LEECH_SHARE = 0.04;
const CHANCE_OF_ANOTHER_SLIP = 0.5;
const HOURS_SINCE_LAST_SESSION = 14;

interface Standing extends Timeline {
  startedAt: number;
  stage: number;
  reachedAt: number;
  isLeech: boolean;
}

const randomApprenticeStage = (random: Random) => 2 + Math.floor(random() * 3);

/** How far an item has climbed since its lesson. A leech has fallen back to Apprentice. */
function standing(item: Timeline & { startedAt: number }, now: number, random: Random): Standing {
  const { subject, startedAt, passedAt } = item;
  const slowness = 1.05 + random() / 2;
  const highest = passedAt ? BURNING_STAGE : randomApprenticeStage(random);
  let stage = passedAt ? PASSING_STAGE : 1;
  let reachedAt = passedAt ?? startedAt;
  while (stage < highest && reachedAt + interval(subject, stage) * slowness <= now) {
    reachedAt += Math.round(interval(subject, stage++) * slowness);
  }
  const share = stage === BURNING_STAGE ? LEECH_SHARE / 10 : LEECH_SHARE;
  const isLeech = hasReading(subject) && stage > PASSING_STAGE && random() < share;
  return { ...item, stage: isLeech ? randomApprenticeStage(random) : stage, reachedAt, isLeech };
}

/** One of every shape first, then mostly the lower stages, as in a real queue. */
function chooseDue(items: Standing[], count: number, random: Random) {
  const shapeOf = ({ subject, isLeech }: Standing) =>
    isLeech ? 'leech' : isImageOnly(subject) ? 'image' : subject.object;
  const likeliestFirst = items
    .map(item => ({
      item,
      rank: item.stage === BURNING_STAGE ? 99 + random() : random() * (item.stage + 2),
    }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
  const ofEachShape = new Map([...likeliestFirst].reverse().map(item => [shapeOf(item), item]));
  return new Set([...new Set([...ofEachShape.values(), ...likeliestFirst])].slice(0, count));
}

function dueNow({ subject, startedAt, stage: reached }: Standing, now: number, random: Random) {
  const availableAt = Math.max(
    now - (1 + Math.floor(random() * HOURS_SINCE_LAST_SESSION)) * HOUR,
    floorToHour(startedAt + interval(subject, 1)),
  );
  let stage = Math.min(reached, BURNING_STAGE - 1);
  while (stage > 1 && startedAt + waitThrough(subject, stage) > availableAt) stage--;
  return { stage, availableAt };
}

function dueLater({ subject, stage }: Standing, now: number, random: Random) {
  const availableAt = floorToHour(now + HOUR + random() * interval(subject, stage));
  return { stage, availableAt: stage === BURNING_STAGE ? null : availableAt };
}

/** Enough reviews to reach the stage, with a few misses on the way; a leech's are many and recent. */
function statistic({ subject, startedAt, isLeech }: Standing, stage: number, random: Random) {
  let slips = isLeech ? 5 : 0;
  while (stage > 1 && random() < CHANCE_OF_ANOTHER_SLIP) slips++;
  const clean = Array.from({ length: stage - 1 + slips }, () => ({
    wrongMeaning: 0,
    wrongReading: 0,
  }));
  const missed = Array.from({ length: slips }, () => {
    const onReading = hasReading(subject) && random() < 0.6;
    return { wrongMeaning: Number(isLeech || !onReading), wrongReading: Number(onReading) };
  });
  const reviews = isLeech ? [...clean, ...missed] : [...missed, ...clean];
  return reviews.reduce(withReview, newStatistic(subject, startedAt));
}

const timestampOrNull = (ms: number | null) => (ms === null ? null : timestamp(ms));

/** Writes the assignments and statistics that the timelines lead to. Gives the leeches' ids. */
export function recordHistory(learner: Learner, items: Timeline[], due: number, random: Random) {
  const now = floorToHour(learner.now());
  const started: Standing[] = [];
  for (const item of items) {
    const { subject, unlockedAt, startedAt } = item;
    learner.assignments.insert({
      ...about(subject, unlockedAt),
      ...LOCKED,
      unlocked_at: timestamp(unlockedAt),
    });
    if (startedAt !== null) started.push(standing({ ...item, startedAt }, now, random));
  }

  const dueItems = chooseDue(started, due, random);
  const lastBurnAt = new Map<number, number>();
  for (const item of started) {
    const { subject, reachedAt } = item;
    const { stage, availableAt } = (dueItems.has(item) ? dueNow : dueLater)(item, now, random);
    learner.assignments.upsert({
      ...about(subject, item.unlockedAt),
      srs_stage: stage,
      unlocked_at: timestamp(item.unlockedAt),
      started_at: timestamp(item.startedAt),
      passed_at: timestampOrNull(item.passedAt),
      burned_at: stage === BURNING_STAGE ? timestamp(reachedAt) : null,
      available_at: timestampOrNull(availableAt),
      resurrected_at: null,
    });
    learner.statistics.insert(statistic(item, stage, random));
    lastBurnAt.set(
      subject.data.level,
      Math.max(reachedAt, lastBurnAt.get(subject.data.level) ?? 0),
    );
  }
  for (const [level, at] of lastBurnAt) {
    if (isAllBurned(learner, level)) markLevel(learner, level, 'completed_at', at);
  }
  return started.filter(({ isLeech }) => isLeech).map(({ subject }) => subject.id);
}
