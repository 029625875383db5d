import fc from 'fast-check';
import {
  dailySlots,
  due,
  habitsOf,
  hours,
  kanji,
  lesson,
  levelOf,
  MONDAY,
  radical,
  recordOf,
  runToEnd,
  several,
  zoneNamed,
} from '../../../testing/forecast';
import { DAY, HOUR, MINUTE } from '../time';
import { bestCase } from './bestCase';
import { likelyDate } from './likelyDate';

const freshLevel = levelOf([
  radical(1, lesson),
  ...several(10, 10, lesson),
  ...several(20, 20, null, { componentIds: [1] }),
]);
const likely = (evidence, level = freshLevel, now = MONDAY, zone?) =>
  runToEnd(likelyDate(level, habitsOf(evidence, zone, now), now))!;
const flawless = { statistics: recordOf(0), slots: dailySlots(28, [8, 20]) };

test('a flawless learner passes at the first sitting after each wait', () => {
  // Lesson on Monday at 08:00, then reviews on Monday 20:00, Tuesday 08:00, Wednesday and Friday.
  const at = hours(4 * 24 + 8);
  expect(likely(flawless, levelOf([kanji(1, lesson)]))).toEqual({
    at,
    earliest: at,
    latest: at + HOUR,
  });
});

test('a flawless learner who studies every hour meets the best case', () => {
  const chosenHours = Array.from({ length: 24 }, (_, hour) => hour);
  expect(likely({ ...flawless, chosenHours }).at).toBe(hours(164));
});

test('chosen hours are local hours', () => {
  const level = levelOf([kanji(1, due(4, 3))]);
  const date = likely({ ...flawless, chosenHours: [21] }, level, MONDAY, zoneNamed('Asia/Tokyo'));
  expect(date.at).toBe(Date.parse('2026-06-01T21:00+09:00'));
});

test('lessons are taken no faster than the learner has been taking them', () => {
  const slots = dailySlots(28, [8], { lessons: 5 });
  // The 27th lesson falls on the sixth day, and takes five more days at one sitting a day.
  const date = likely({ ...flawless, slots }, levelOf(several(30, 1, lesson)));
  expect(date.at).toBe(hours(10 * 24 + 8));
});

test('lower accuracy, fewer sittings and missed days each put the date back', () => {
  const usual = { statistics: recordOf(2), slots: dailySlots(28, [8, 20], { rightAnswers: 1 }) };
  const { at } = likely(usual);
  const everyOtherDay = usual.slots.filter((_, index) => index % 4 < 2);
  expect(likely({ ...usual, statistics: recordOf(6) }).at).toBeGreaterThan(at + DAY);
  expect(likely({ ...usual, chosenHours: [20] }).at).toBeGreaterThan(at + DAY);
  expect(likely({ ...usual, slots: everyOtherDay }).at).toBeGreaterThan(at + DAY);
});

test('an item with a bad record is expected to take longer', () => {
  const dateWith = misses =>
    likely({ statistics: recordOf(3) }, levelOf([kanji(1, due(1, 3), { reviews: 12, misses })]));
  expect(dateWith(20).at).toBeGreaterThan(dateWith(0).at + DAY);
});

test('the date holds still through an hour, a night and a change in the order of rows', () => {
  const evidence = { statistics: recordOf(4), chosenHours: [8, 20] };
  const date = likely(evidence);
  for (const minutes of [1, 59, 61, 7 * 60]) {
    expect(likely(evidence, freshLevel, MONDAY + minutes * MINUTE)).toEqual(date);
  }
  expect(likely(evidence, levelOf([...freshLevel.items].reverse()))).toEqual(date);
});

test('with nothing known, or one early miss, the range is still narrow enough to plan by', () => {
  const unlucky = [0, 0, 0, 0, 1].map(misses => ({
    type: 'radical',
    reviews: 1,
    misses,
    count: 1,
  }));
  for (const statistics of [[], unlucky]) {
    const { earliest, latest } = likely({ statistics });
    expect(latest - MONDAY).toBeLessThan(3.5 * (earliest - MONDAY));
  }
});

test('there is no date on vacation', () => {
  expect(likely({}, levelOf([kanji(1, lesson)], { vacationStartedAt: 1 }))).toBeNull();
});

test('for any learner the range is finite, holds the date and never beats the best case', () => {
  const upTo = max => fc.integer({ min: 0, max });
  const items = fc.array(fc.tuple(upTo(4), upTo(60), upTo(90)), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(items, upTo(200), upTo(9), upTo(3000), (rows, misses, days, minutes) => {
      const level = levelOf(
        rows.map(([stage, hour, misses], id) =>
          kanji(id, stage ? due(stage, hour) : lesson, { reviews: 3, misses }),
        ),
      );
      const now = MONDAY + minutes * MINUTE;
      const slots = dailySlots(days, [23], { wrongAnswers: misses, cleanItems: 0 });
      const { earliest, at, latest } = likely({ statistics: recordOf(misses), slots }, level, now);
      expect(earliest).toBeGreaterThanOrEqual((bestCase(level, now) as any).at);
      expect(at).toBeGreaterThanOrEqual(earliest);
      expect(latest).toBeGreaterThan(at);
      expect(latest).toBeLessThan(now + 400 * DAY);
    }),
    { seed: 1, numRuns: 12 },
  );
});
