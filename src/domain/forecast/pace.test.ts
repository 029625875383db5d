import { DAY } from '../time';
import { paceOf } from './pace';

/** Stays in a row from a level and a day. The last is still open. */
function stays(level: number, day: number, lengths: number[]) {
  return [...lengths, null].map((days, index) => ({
    id: day,
    level: level + index,
    unlockedAt: day * DAY,
    startedAt: null,
    passedAt: days === null ? null : (day += days) * DAY,
    abandonedAt: null,
  }));
}
const pace = (progressions, today: number, resets = []) =>
  paceOf({ level: progressions.at(-1).level, progressions, resets }, today * DAY);

test('gives the days on each level, and a median that leaves out the two fast levels', () => {
  const { stays: found, typicalDays } = pace(stays(1, 0, [3, 4, 9, 12, 10]), 40);
  expect(found.map(stay => stay.days)).toEqual([3, 4, 9, 12, 10, 2]);
  expect(found.at(-1)).toEqual({ level: 6, days: 2, kind: 'current' });
  expect(typicalDays).toBe(10);
});

test('a new account has no pace, and after one level has that one', () => {
  expect(pace(stays(1, 0, []), 2).typicalDays).toBeNull();
  expect(pace(stays(1, 0, [5]), 6).typicalDays).toBe(5);
});

test('an old account starts at the first level on record', () => {
  const found = pace(stays(20, 0, [8, 8]), 20);
  expect(found.stays.map(stay => stay.level)).toEqual([20, 21, 22]);
  expect(found.typicalDays).toBe(8);
});

test('long breaks are marked and ignored, even when they are most of the record', () => {
  const found = pace(stays(3, 0, [10, 365, 11, 60, 12]), 500);
  expect(found.stays.filter(stay => stay.kind === 'break').map(stay => stay.level)).toEqual([4, 6]);
  expect(found.typicalDays).toBe(11);
  expect(pace(stays(3, 0, [365, 9, 200]), 600).typicalDays).toBe(9);
});

test('a reset keeps the levels below its target and forgets the rest', () => {
  const before = stays(3, 0, [8, 30, 30, 30]);
  const reset = { id: 1, targetLevel: 4, confirmedAt: 200 * DAY + 5 };
  expect(pace([...before, ...stays(4, 200, [9])], 210, [reset])).toEqual({
    stays: [
      { level: 3, days: 8, kind: 'finished' },
      { level: 4, days: 9, kind: 'finished' },
      { level: 5, days: 1, kind: 'current' },
    ],
    typicalDays: 8,
  });
});

test('a reset to the current level starts its count again', () => {
  const abandoned = { ...stays(5, 0, [])[0], abandonedAt: 90 * DAY };
  expect(pace([...stays(5, 90, []), abandoned], 93).stays).toEqual([
    { level: 5, days: 3, kind: 'current' },
  ]);
});

test('the pace follows the latest ten levels', () => {
  expect(pace(stays(3, 0, [...Array(20).fill(7), ...Array(10).fill(14)]), 300).typicalDays).toBe(
    14,
  );
});
