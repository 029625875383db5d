import fc from 'fast-check';
import { hours, MONDAY, utc, zoneNamed } from '../../../testing/forecast';
import { planReminders, type ReminderRequest } from './plan';

const night = { from: 22, until: 7 };
const arriving = (...rows: [hour: number, count: number][]) =>
  rows.map(([hour, count]) => ({ at: hours(hour), count }));
const planned = (request: Partial<ReminderRequest>, now = MONDAY, zone = utc) =>
  planReminders(
    { arrivals: [], minimum: 1, quietHours: null, onVacation: false, onlyFor: null, ...request },
    now,
    zone,
  );
const totals = (...args: Parameters<typeof planned>) =>
  planned(...args).map(({ at, title }) => [at, parseInt(title)]);

test('each reminder counts all that is due when it fires', () => {
  expect(planned({ arrivals: arriving([10, 20], [9, 25], [9, 5]) })).toEqual([
    { at: hours(9), title: '30 reviews are due', body: 'Tap to review.' },
    { at: hours(10), title: '50 reviews are due', body: 'Tap to review.' },
  ]);
  expect(planned({ arrivals: arriving([9, 1]) })[0].title).toBe('1 review is due');
});

test('what is due already counts towards the minimum, but has no reminder of its own', () => {
  const arrivals = arriving([-5, 4], [0, 3], [2, 2], [3, 1], [4, 0]);
  expect(totals({ arrivals, minimum: 10 })).toEqual([[hours(3), 10]]);
});

test('of a hundred future hours, the soonest 50 that reach the minimum are kept', () => {
  const arrivals = Array.from({ length: 100 }, (_, index) => ({
    at: hours(100 - index),
    count: 1,
  }));
  expect(planned({ arrivals, minimum: 11 }).map(({ at }) => at)).toEqual(
    Array.from({ length: 50 }, (_, index) => hours(11 + index)),
  );
});

test('none is planned on vacation', () => {
  expect(planned({ arrivals: arriving([9, 30]), onVacation: true })).toEqual([]);
});

test('reminders can be limited to the reviews that decide the level-up', () => {
  const arrivals = arriving([9, 30], [12, 5], [15, 8], [23, 2]);
  const onlyFor = [
    { at: hours(12), subjectIds: [1] },
    { at: hours(23), subjectIds: [2, 3] },
  ];
  expect(planned({ arrivals, onlyFor, quietHours: night })).toEqual([
    { at: hours(12), title: '35 reviews are due', body: '1 of them decides when you level up.' },
    { at: hours(31), title: '45 reviews are due', body: '3 of them decide when you level up.' },
  ]);
  expect(planned({ arrivals, onlyFor: [] })).toEqual([]);
});

describe('quiet hours', () => {
  test('announce what fell inside them once, when they end', () => {
    const arrivals = arriving([21, 1], [22, 2], [27, 3], [31, 4], [32, 5]);
    expect(totals({ arrivals, quietHours: night })).toEqual([
      [hours(21), 1],
      [hours(31), 10],
      [hours(32), 15],
    ]);
  });

  test('still announce what has arrived when the plan is redone inside them', () => {
    const replanned = (hour: number) =>
      totals({ arrivals: arriving([hour, 2]), quietHours: night }, hours(25));
    expect(replanned(23)).toEqual([[hours(31), 2]]);
    expect(replanned(21)).toEqual([]);
    expect(replanned(3)).toEqual([]);
  });

  test('may lie within one day, and hold nothing back when they begin as they end', () => {
    const arrivals = arriving([8, 1], [9, 1]);
    expect(totals({ arrivals, quietHours: { from: 9, until: 17 } })).toEqual([
      [hours(8), 1],
      [hours(17), 2],
    ]);
    expect(planned({ arrivals, quietHours: { from: 9, until: 9 } })).toHaveLength(2);
  });

  test.each([
    ['America/New_York', 7, '2026-03-07T23:00-05:00', '2026-03-08T07:00-04:00'],
    ['America/New_York', 7, '2026-10-31T23:00-04:00', '2026-11-01T07:00-05:00'],
    // 02:00 never comes that night, and 01:00 comes twice on the other.
    ['America/New_York', 2, '2026-03-07T23:00-05:00', '2026-03-08T03:00-04:00'],
    ['America/New_York', 1, '2026-10-31T23:00-04:00', '2026-11-01T01:00-04:00'],
    ['Australia/Lord_Howe', 7, '2026-10-03T23:30+10:30', '2026-10-04T07:00+11:00'],
    ['Asia/Kathmandu', 7, '2026-06-01T22:45+05:45', '2026-06-02T07:00+05:45'],
  ])('in %s until %i hold %s back to %s', (name, until, arrives, fires) => {
    const request = {
      arrivals: [{ at: Date.parse(arrives), count: 3 }],
      quietHours: { from: 22, until },
    };
    expect(totals(request, 0, zoneNamed(name))).toEqual([[Date.parse(fires), 3]]);
  });

  test('in India, where reviews arrive at half past, end on the local hour', () => {
    const local = (time: string) => Date.parse(`2026-06-${time}+05:30`);
    const arrivals = ['01T21:30', '01T22:30', '02T06:30', '02T07:30'].map(time => ({
      at: local(time),
      count: 1,
    }));
    expect(totals({ arrivals, quietHours: night }, MONDAY, zoneNamed('Asia/Kolkata'))).toEqual([
      [local('01T21:30'), 1],
      [local('02T07:00'), 3],
      [local('02T07:30'), 4],
    ]);
  });

  test('are never broken, and lose no review', () => {
    const hour = fc.integer({ min: 0, max: 23 });
    const rows = fc.array(fc.tuple(fc.integer({ min: 1, max: 99 }), fc.constant(1)), {
      minLength: 1,
    });
    fc.assert(
      fc.property(rows, hour, fc.integer({ min: 1, max: 23 }), (arrivals, from, length) => {
        const quietHours = { from, until: (from + length) % 24 };
        const plan = totals({ arrivals: arriving(...arrivals), quietHours });
        for (const [at] of plan) {
          expect((new Date(at).getUTCHours() - from + 24) % 24).toBeGreaterThanOrEqual(length);
        }
        expect(new Set(plan.map(([at]) => at)).size).toBe(plan.length);
        expect(plan.at(-1)![1]).toBe(arrivals.length);
      }),
      { seed: 1 },
    );
  });
});
