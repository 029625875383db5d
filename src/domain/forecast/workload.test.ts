import {
  dailySlots,
  habitsOf,
  hours,
  MONDAY,
  recordOf,
  SYSTEMS,
  zoneNamed,
} from '../../../testing/forecast';
import { seededRandom } from '../random';
import { DAY, MINUTE } from '../time';
import { lessonLoad, timeForReviews, workload } from './workload';

const flawless = { statistics: recordOf(0), slots: dailySlots(28, [8, 20]) };
const group = (stage, hour, count) => ({ srsSystemId: 1, stage, availableAt: hours(hour), count });
const perDay = (due, evidence, zone?) =>
  workload(due, SYSTEMS, habitsOf(evidence, zone), MONDAY).map(day => Math.round(day.reviews));

test('items come back as they climb, for two weeks from today', () => {
  expect(perDay([group(1, 5, 10)], flawless)).toEqual([
    20, 10, 0, 10, 0, 0, 0, 0, 0, 0, 10, 0, 0, 0,
  ]);
});

test('a backlog belongs to today, and burned items never return', () => {
  const days = workload([group(8, -900, 300)], SYSTEMS, habitsOf(flawless), hours(23));
  expect(days[0]).toEqual({ day: MONDAY / DAY, reviews: expect.closeTo(300) });
  expect(days.slice(1).map(day => Math.round(day.reviews))).toEqual(Array(13).fill(0));
});

test('a review counts on the local day of the sitting that will meet it', () => {
  // 13:00 UTC is 22:00 in Tokyo, after that day's sitting.
  const evidence = { ...flawless, chosenHours: [21] };
  const days = perDay([group(8, 13, 10)], evidence, zoneNamed('Asia/Tokyo'));
  expect(days.slice(0, 3)).toEqual([0, 10, 0]);
});

test('a day that may be missed passes that share of its reviews on', () => {
  const slots = dailySlots(28, [8]).filter((_, day) => day % 4 !== 1);
  expect(perDay([group(8, 5, 100)], { ...flawless, slots }).slice(0, 3)).toEqual([75, 25, 0]);
});

test('the expectation agrees with playing 20,000 items one answer at a time', () => {
  const random = seededRandom(1);
  const played = Array(14).fill(0);
  for (let item = 0; item < 20_000; item++) {
    for (let stage = 6, dueAt = 0, hour = 8; hour < 14 * 24; hour += 12) {
      if (hour < dueAt) continue;
      played[Math.floor(hour / 24)]++;
      let wrong = 0;
      for (let right = 0; right < 2;)
        if (random() < 0.2) wrong++;
        else right++;
      stage = wrong ? Math.max(1, stage - Math.ceil(wrong / 2) * (stage >= 5 ? 2 : 1)) : stage + 1;
      dueAt = hour + SYSTEMS[0].intervals[stage] / (60 * MINUTE);
    }
  }
  const slots = dailySlots(28, [8, 20], {
    rightAnswers: 200,
    wrongAnswers: 50,
    finishedItems: 100,
    cleanItems: 64,
  });
  perDay([group(6, 5, 20_000)], { statistics: recordOf(5), slots }).forEach((reviews, day) => {
    expect(Math.abs(reviews - played[day])).toBeLessThanOrEqual(60 + 0.05 * played[day]);
  });
});

test('a lesson adds four reviews in a week, and more for a learner who misses', () => {
  const lessons = Array(5).fill({ srsSystemId: 1 });
  const load = (picked, evidence) => lessonLoad(picked, SYSTEMS, habitsOf(evidence), MONDAY);
  expect(load(lessons, flawless)).toBeCloseTo(20, 1);
  expect(load(lessons, { statistics: recordOf(6), chosenHours: [8, 20] })).toBeGreaterThan(25);
  expect(load([], flawless)).toBe(0);
});

test("reviews take 13 seconds each until the learner's own pace is known", () => {
  expect(timeForReviews(60, habitsOf())).toBe(13 * MINUTE);
  expect(timeForReviews(60, habitsOf(flawless)) / MINUTE).toBeCloseTo(10, 1);
});
