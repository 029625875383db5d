import { type Random, seededRandom, shuffled } from '../random';
import { PASSING_STAGE } from '../srs';
import { facetsOf } from '../subject';
import { HOUR } from '../time';
import { itemAccuracy, oddsOf } from './accuracy';
import type { Habits } from './habits';
import { type Climb, type Climber, levelUpTime } from './level';
import { dayOrigins } from './routine';
import { localDay } from './zone';

// Time is counted here in whole UTC hours since 1970, as the service schedules it.

/** A future ends after this many days, whatever has yet to pass. */
const HORIZON_DAYS = 365;
const DICE = 1024;

/** Evenly spread rolls in a fixed order. An interpreter reads one far faster than it makes one. */
let rolls: number[] | undefined;
const makeRolls = () =>
  shuffled(
    Array.from({ length: DICE }, (_, index) => (index + 0.5) / DICE),
    seededRandom(1),
  );

interface Runner {
  stage: number;
  dueHour: number | null;
  waits: number[];
  questions: number;
  missShare: number;
  doubt: number;
  /** Where its blockers are among the runners. */
  blockers: number[];
  /** Its own luck, which stays the same when other items move on. */
  random: Random;
}

/** One future's sittings, drawn day by day as far as they are asked for. */
function drawDiary(future: number, habits: Habits, now: number, originOf: (day: number) => number) {
  const routine = habits.routines[future % habits.routines.length] ?? [];
  const firstHour = Math.floor(now / HOUR);
  const today = localDay(now, habits.zone);
  const hours: number[] = [];
  const days: number[] = [];
  let day = today;
  /** Adds at least one sitting and returns its hour, or Infinity at the horizon. */
  const extend = () => {
    const known = hours.length;
    for (; hours.length === known && day < today + HORIZON_DAYS; day++) {
      // Seeded by the date, so that a future keeps its days as time passes.
      const roll = seededRandom(day * 7919 + future * 104729)();
      for (const time of routine[Math.floor(roll * routine.length)] ?? []) {
        const hour = Math.floor((originOf(day) + time) / HOUR);
        if (hour < firstHour) continue;
        hours.push(hour);
        days.push(day - today);
      }
    }
    return hours[known] ?? Infinity;
  };
  return { hours, days, extend, lastHour: firstHour + HORIZON_DAYS * 24 };
}

/** Returns a function that plays one future, numbered from 0 in turn, and gives its level-up hour. */
export function levelSimulator(climb: Climb, habits: Habits, now: number) {
  const { accuracy, lessonsADay } = habits;
  const dice = (rolls ??= makeRolls());
  const originOf = dayOrigins(habits.zone);
  const learnerLuck = seededRandom(0);
  const runnerOf = ({ item, stage, dueAt, intervals, blockers }: Climber): Runner => ({
    stage,
    dueHour: dueAt === null ? null : Math.floor(dueAt / HOUR),
    waits: intervals.map(interval => Math.floor(interval / HOUR)),
    questions: facetsOf(item.type).length,
    ...itemAccuracy(item, accuracy),
    blockers: blockers.map(blocker => climb.radicals.indexOf(blocker)),
    random: seededRandom(item.id),
  });
  const runners = [...climb.radicals, ...climb.kanji].map(runnerOf);

  return (future: number): number => {
    const { hours, days, extend, lastHour } = drawDiary(future, habits, now, originOf);
    const form = spread(accuracy.doubt, learnerLuck(), learnerLuck());
    const lessonsTaken: number[] = [];
    const passHours: number[] = [];

    for (const runner of runners) {
      // Each item walks through the rolls from its own start, with its own odd stride.
      const luck = Math.floor(runner.random() * DICE * DICE);
      const stride = (luck / DICE) | 1;
      let cursor = luck % DICE;
      const hardness = spread(
        runner.doubt,
        dice[cursor] ?? 0,
        dice[(cursor = (cursor + stride) % DICE)] ?? 0,
      );
      const missShare = runner.missShare * form * hardness;
      const { clean, twoSteps } = oddsOf(missShare, runner.questions, accuracy.repeatFactor);

      let stage = runner.stage;
      let due = runner.dueHour ?? 0;
      for (const blocker of runner.blockers) due = Math.max(due, passHours[blocker] ?? 0);
      let sitting = 0;
      let hour = hours[0] ?? extend();
      while (stage < PASSING_STAGE) {
        while (hour < due) hour = hours[++sitting] ?? extend();
        if (hour === Infinity) break;
        if (stage === 0) {
          const day = days[sitting] ?? 0;
          const taken = lessonsTaken[day] ?? 0;
          if (taken >= lessonsADay) {
            due = hour + 1;
            continue;
          }
          lessonsTaken[day] = taken + 1;
          stage = 1;
        } else {
          const roll = dice[(cursor = (cursor + stride) % DICE)] ?? 0;
          if (roll < clean) stage++;
          else stage = Math.max(1, stage - (roll < clean + twoSteps ? 2 : 1));
        }
        due = hour + (runner.waits[stage] ?? 0);
      }
      passHours.push(Math.min(hour, lastHour));
    }
    return levelUpTime(climb.progress, passHours.slice(climb.radicals.length));
  };
}

/** A factor around 1 with the given standard deviation, from two rolls. */
function spread(deviation: number, first: number, second: number): number {
  return Math.max(0, 1 + deviation * Math.sqrt(6) * (first - second));
}
