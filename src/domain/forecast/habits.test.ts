import {
  dailySlots,
  habitsOf,
  hours,
  kanji,
  recordOf,
  slot,
  zoneNamed,
} from '../../../testing/forecast';
import { DAY, HOUR } from '../time';
import { itemAccuracy, oddsOf } from './accuracy';
import { usualHours } from './routine';

describe('accuracy', () => {
  test('comes from the service at first, then from the history', () => {
    const statistics = recordOf(5);
    expect(habitsOf({ statistics }).accuracy.newItemMissShare.kanji).toBeCloseTo(0.2, 2);
    const slots = dailySlots(30, [8, 20], { rightAnswers: 190, wrongAnswers: 10 });
    expect(habitsOf({ statistics, slots }).accuracy.newItemMissShare.kanji).toBeCloseTo(0.05, 2);
  });

  test('of an item moves from the mean towards its own record as that grows', () => {
    const { accuracy } = habitsOf({ statistics: recordOf(5) });
    const share = (reviews, misses) =>
      itemAccuracy(kanji(1, null, { reviews, misses }), accuracy).missShare;
    expect(share(0, 0)).toBeCloseTo(0.2, 2);
    expect(share(1, 2)).toBeCloseTo(0.25, 1);
    expect(share(100, 200)).toBeCloseTo(0.49, 2);
  });

  test('knows a learner who never misses the same question twice', () => {
    const slots = dailySlots(30, [8], { wrongAnswers: 10, cleanItems: 40 });
    expect(habitsOf({ slots }).accuracy.repeatFactor).toBeCloseTo(0, 1);
  });

  test('gives the odds of two questions asked until right', () => {
    const { clean, twoSteps } = oddsOf(0.2, 2, 1);
    expect(clean).toBeCloseTo(0.64, 6);
    expect(twoSteps).toBeCloseTo(1 - 0.64 * (1 + 2 * 0.2 + 3 * 0.04), 6);
  });
});

describe('study hours', () => {
  const evening = [19 * HOUR];

  test('are morning and evening until something is known', () => {
    expect(usualHours(habitsOf().routines)).toEqual([8, 21]);
  });

  test('are learned in local time, a long sitting counting once', () => {
    const slots = dailySlots(10, [1.5, 1.75, 2.25, 2.5, 15]);
    expect(usualHours(habitsOf({ slots }, zoneNamed('Asia/Kolkata')).routines)).toEqual([7, 20]);
  });

  test('include missed days, but not today, which is still open', () => {
    const slots = [
      ...dailySlots(7, [19]).filter((_, day) => day !== 2 && day !== 6),
      slot(hours(0)),
    ];
    expect(habitsOf({ slots }).routines).toEqual([
      [evening, evening, [], evening, evening, evening, []],
    ]);
  });

  test('leave out a long break and old history', () => {
    const slots = dailySlots(30, [19]).filter((_, day) => day < 4 || day >= 26);
    slots.push(slot(hours(3) - 50 * DAY));
    expect(habitsOf({ slots }).routines).toEqual([Array(8).fill(evening)]);
  });

  test('can be chosen, in any order, while missed days stay missed', () => {
    const slots = dailySlots(7, [19]).filter((_, day) => day !== 1);
    const [routine] = habitsOf({ slots, chosenHours: [22, 6, 22] }).routines;
    expect(routine.slice(0, 2)).toEqual([[6 * HOUR, 22 * HOUR], []]);
    expect(habitsOf({ slots, chosenHours: [] }).routines[0][0]).toEqual(evening);
  });
});
