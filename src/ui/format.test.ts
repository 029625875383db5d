import { DAY, HOUR, MINUTE, SECOND } from '../domain/time';
import { formatAgo, formatCount, formatEstimate, formatMoment, formatPercent } from './format';

const local = (text: string) => new Date(text).getTime();
const now = local('2027-01-06T13:20');

test.each([
  ['2027-01-06T14:00', '14:00'],
  ['2027-01-06T00:05', '00:05'],
  ['2027-01-07T00:00', 'Thu 00:00'],
  ['2027-01-12T23:00', 'Tue 23:00'],
  ['2027-01-13T09:00', 'Wed 13 Jan, 09:00'],
  ['2027-01-05T23:59', 'Tue 5 Jan, 23:59'],
  ['2026-12-31T16:00', 'Thu 31 Dec 2026, 16:00'],
])('on a Wednesday, %s is "%s"', (time, text) => {
  expect(formatMoment(local(time), now)).toBe(text);
});

test.each([
  [-HOUR, 'just now'],
  [59 * SECOND, 'just now'],
  [2.9 * MINUTE, '2 min ago'],
  [HOUR, '1 h ago'],
  [DAY, '1 day ago'],
  [40 * DAY, '40 days ago'],
])('%d ms back is "%s"', (elapsed, text) => {
  expect(formatAgo(now - elapsed, now)).toBe(text);
});

test.each([
  [0, 'about 1 min'],
  [14.2 * MINUTE, 'about 14 min'],
  [59.7 * MINUTE, 'about 1 h'],
  [125 * MINUTE, 'about 2 h 5 min'],
  [DAY - SECOND, 'about 1 day'],
  [3 * DAY + 4 * HOUR, 'about 3 days 4 h'],
  [2 * DAY - MINUTE, 'about 2 days'],
])('%d ms is "%s"', (duration, text) => {
  expect(formatEstimate(duration)).toBe(text);
});

test('counts take separators and the right plural', () => {
  expect([0, 1, 1.2, 999, 1234567].map(count => formatCount(count, 'review'))).toEqual([
    '0 reviews',
    '1 review',
    '1 review',
    '999 reviews',
    '1,234,567 reviews',
  ]);
  expect(formatCount(2099, 'kanji', 'kanji')).toBe('2,099 kanji');
});

test('a score with a miss is never rounded up to 100%', () => {
  expect([0, 0.916, 0.999, 1].map(formatPercent)).toEqual(['0%', '92%', '99%', '100%']);
});
