import type { StudySlot } from '../history';
import { SECOND } from '../time';
import { type Accuracy, learnAccuracy, type StatisticGroup } from './accuracy';
import { studyDays } from './calendar';
import { learnRoutines, type Routine } from './routine';
import { quantile, shrunk, sum } from './statistics';
import { localDay, type Zone } from './zone';

/** Habits come from today and this many whole days before it. Older slots are ignored. */
export const HABIT_DAYS = 42;

const USUAL_LESSONS_A_DAY = 20;
/** The learner's own number of lessons a day is believed after this many days with lessons. */
const LESSON_DAYS = 3;
const USUAL_REVIEW_TIME = 13 * SECOND;
/** How many reviews that assumption is worth. */
const USUAL_REVIEWS = 20;

export interface Evidence {
  statistics: StatisticGroup[];
  slots: StudySlot[];
  /** The local hours, 0 to 23, at which the learner says they study. Null or empty: learn them. */
  chosenHours: number[] | null;
}

/** The model of a learner that every forecast shares. */
export interface Habits {
  accuracy: Accuracy;
  routines: Routine[];
  /** The most lessons that the learner takes in a day, binges aside. */
  lessonsADay: number;
  /** Milliseconds for one review, misses included. */
  reviewTime: number;
  zone: Zone;
}

export function learnHabits(evidence: Evidence, now: number, zone: Zone): Habits {
  const firstDay = localDay(now, zone) - HABIT_DAYS;
  const slots = evidence.slots.filter(slot => localDay(slot.at, zone) >= firstDay);

  const lessons = studyDays(slots, zone)
    .map(day => day.lessons)
    .filter(count => count > 0);
  if (lessons.length < LESSON_DAYS) lessons.push(USUAL_LESSONS_A_DAY);

  const timeSpent = sum(slots, slot => slot.timeSpent);
  const reviews = sum(slots, slot => slot.finishedItems);

  return {
    accuracy: learnAccuracy(evidence.statistics, slots),
    routines: learnRoutines(slots, evidence.chosenHours, now, zone),
    lessonsADay: quantile(lessons, 0.9) ?? USUAL_LESSONS_A_DAY,
    reviewTime: shrunk(timeSpent, reviews, USUAL_REVIEW_TIME, USUAL_REVIEWS),
    zone,
  };
}
