import { describeNothingDue } from './wording';

const on = (day: number, hour: number) => new Date(2027, 0, day, hour).getTime();

test('the next review has its day unless it is today', () => {
  expect(describeNothingDue(on(6, 14), on(6, 9))).toBe('No reviews due — next at 14:00');
  expect(describeNothingDue(on(7, 0), on(6, 23))).toBe('No reviews due — next on Thu 7 Jan, 00:00');
  expect(describeNothingDue(null, on(6, 9))).toBe('No reviews due');
});
