import type { StudySlot } from '../history';
import { sum } from './statistics';
import { localDay, type Zone } from './zone';

export interface DayTotals extends Omit<StudySlot, 'at'> {
  /** See `localDay`. `noonOf` turns it back into an instant. */
  day: number;
}

export interface Streak {
  /** Days in a row up to today, or up to yesterday while today is still open. */
  current: number;
  longest: number;
  studiedToday: boolean;
}

/** The totals of each local day on which the learner studied, oldest first. */
export function studyDays(slots: StudySlot[], zone: Zone): DayTotals[] {
  const days = new Map<number, DayTotals>();
  for (const { at, ...slot } of slots) {
    const day = localDay(at, zone);
    const totals = days.get(day);
    if (totals) {
      totals.rightAnswers += slot.rightAnswers;
      totals.wrongAnswers += slot.wrongAnswers;
      totals.finishedItems += slot.finishedItems;
      totals.cleanItems += slot.cleanItems;
      totals.lessons += slot.lessons;
      totals.timeSpent += slot.timeSpent;
    } else {
      days.set(day, { day, ...slot });
    }
  }
  // A slot whose only answer was undone is not study.
  return [...days.values()]
    .filter(day => day.rightAnswers + day.wrongAnswers + day.lessons > 0)
    .sort((a, b) => a.day - b.day);
}

export function streakOf(days: DayTotals[], today: number): Streak {
  let last = -Infinity;
  let run = 0;
  let longest = 0;
  for (const { day } of days) {
    run = day === last + 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
    last = day;
  }
  // The last day can lie ahead of today after a flight west.
  return { current: last >= today - 1 ? run : 0, longest, studiedToday: last >= today };
}

/** The share of answers that were right, from 0 to 1. Null if there were none. */
export function accuracyOf(days: DayTotals[]): number | null {
  const answers = sum(days, day => day.rightAnswers + day.wrongAnswers);
  return answers === 0 ? null : sum(days, day => day.rightAnswers) / answers;
}
