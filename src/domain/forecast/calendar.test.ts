import { hours, MONDAY, slot, utc, zoneNamed } from '../../../testing/forecast';
import { DAY } from '../time';
import { accuracyOf, streakOf, studyDays } from './calendar';
import { deviceZone, localDay, noonOf, timeOfDay } from './zone';

const today = MONDAY / DAY;
const daysAgo = (...ago) =>
  studyDays(
    ago.map(days => slot(hours(12 - 24 * days))),
    utc,
  );

test('slots add up by local day, which in Nepal ends at 18:15 UTC', () => {
  const slots = [
    slot(hours(18.25)),
    slot(hours(18), { wrongAnswers: 7 }),
    slot(hours(1), { lessons: 5 }),
  ];
  expect(studyDays(slots, zoneNamed('Asia/Kathmandu'))).toEqual([
    {
      day: today,
      rightAnswers: 200,
      wrongAnswers: 7,
      finishedItems: 100,
      cleanItems: 100,
      lessons: 5,
      timeSpent: 1_000_000,
    },
    expect.objectContaining({ day: today + 1, rightAnswers: 100 }),
  ]);
});

test('a day of lessons alone counts, and an empty slot does not', () => {
  const slots = [
    slot(hours(1), { rightAnswers: 0, lessons: 5 }),
    slot(hours(25), { rightAnswers: 0 }),
  ];
  expect(studyDays(slots, utc).map(({ day }) => day)).toEqual([today]);
});

test.each([
  [[], { current: 0, longest: 0, studiedToday: false }],
  [[2, 1, 0], { current: 3, longest: 3, studiedToday: true }],
  [[2, 1], { current: 2, longest: 2, studiedToday: false }],
  [[3, 2], { current: 0, longest: 2, studiedToday: false }],
  [[5, 4, 3, 0], { current: 1, longest: 3, studiedToday: true }],
])('the streak after studying %j days ago', (ago, streak) => {
  expect(streakOf(daysAgo(...ago), today)).toEqual(streak);
});

test('a streak survives a day of 25 hours', () => {
  const zone = zoneNamed('Europe/London');
  const times = ['2026-10-24T23:45+01:00', '2026-10-25T23:45Z', '2026-10-26T00:00Z'].map(
    Date.parse,
  );
  const days = studyDays(
    times.map(at => slot(at)),
    zone,
  );
  expect(streakOf(days, localDay(times[2], zone)).current).toBe(3);
  expect(noonOf(days[1].day, zone)).toBe(Date.parse('2026-10-25T12:00Z'));
});

test('accuracy is the share of right answers, and unknown without any', () => {
  expect(accuracyOf(studyDays([slot(MONDAY, { wrongAnswers: 25 })], utc))).toBe(0.8);
  expect(accuracyOf([])).toBeNull();
});

test("the device's zone reads the device's clock", () => {
  expect(timeOfDay(new Date(2026, 5, 1, 6).getTime(), deviceZone)).toBe(DAY / 4);
});
