import { smallCourse } from '../../stand-in/smallCourse';
import { finishSession } from '../../testing/studying';
import { createWorld } from '../../testing/world';
import { sum } from '../domain/forecast/statistics';
import { DAY, floorToHour, HOUR, MINUTE } from '../domain/time';
import { saveSyncState } from '../storage/syncState';
import {
  addedWorkloadQuery,
  holdingLessonsQuery,
  likelyDateQuery,
  usualHoursQuery,
  workloadQuery,
} from './forecast';
import { loadReminderInputs } from './reminders';
import { levelUpQuery } from './levelUp';
import { watchTopics } from './query';
import { startLessonQuiz, startReviews } from './sessions';

describe.each([
  ['a new account', () => createWorld()],
  [
    'a level-60 account',
    () =>
      createWorld({
        subjects: smallCourse({ levels: 60 }),
        account: { preset: 'veteran', due: 200, lessons: 8 },
      }),
  ],
])('%s, offline', (_, makeWorld) => {
  test('has a likely date inside its range and after the best case, and a workload', async () => {
    const world = makeWorld();
    const app = await world.connect();
    world.online = false;
    const { outlook } = (await levelUpQuery.load(app))!;
    const { earliest, at, latest } = (await likelyDateQuery.load(app, null))!;
    expect(earliest).toBeGreaterThanOrEqual('at' in outlook ? outlook.at : NaN);
    expect(at).toBeGreaterThan(earliest);
    expect(latest).toBeGreaterThan(at);

    const days = await workloadQuery.load(app, null);
    expect(days).toHaveLength(14);
    expect(days[0]?.reviews).toBeGreaterThanOrEqual(world.account.dueSubjectIds().length);
  });
});

test('studying at more hours brings the likely date forward', async () => {
  const app = await createWorld().connect();
  const once = await likelyDateQuery.load(app, [20]);
  const often = await likelyDateQuery.load(app, [7, 11, 15, 19, 23]);
  expect(often!.at).toBeLessThan(once!.at - DAY);
});

test('the likely date is worked out again only when its inputs change', async () => {
  const world = createWorld();
  const app = await world.connect();
  let reloaded: Promise<unknown> | undefined;
  watchTopics(app, ['progress'], () => (reloaded = likelyDateQuery.load(app, null)));
  const first = await likelyDateQuery.load(app, null);
  await world.clock.advance(5 * MINUTE);
  await world.sync();
  expect(await likelyDateQuery.load(app, null)).toBe(first);

  world.account.arrange({ items: [1, 2, 3].map(subjectId => ({ subjectId, stage: 5 })) });
  await world.sync();
  const second = await likelyDateQuery.load(app, null);
  expect(second!.at).toBeLessThan(first!.at);
  expect(await reloaded).toEqual(second);

  await world.clock.advance(HOUR);
  expect(await likelyDateQuery.load(app, null)).not.toBe(second);
});

test('a likely date asked for just before the first sync ends comes once it has', async () => {
  const app = await createWorld().connect();
  await app.storage.write({ sql: `DELETE FROM sync_state WHERE name = 'lastSyncAt'` });
  expect(await likelyDateQuery.load(app, null)).toBeNull();
  let reloaded: Promise<unknown> | undefined;
  watchTopics(app, likelyDateQuery.topics, () => (reloaded = likelyDateQuery.load(app, null)));
  await app.storage.write(saveSyncState({ lastSyncAt: app.clock.now() }));
  expect(await reloaded).toMatchObject({ at: expect.any(Number) });
});

test('on a slow device the likely date gives way to other work, and comes out the same', async () => {
  const quick = await likelyDateQuery.load(await createWorld().connect(), null);
  const world = createWorld();
  const app = await world.connect();
  const { now } = app.clock;
  jest.spyOn(app.clock, 'now').mockImplementation(() => (world.clock.jump(1), now()));
  const pauses = jest.spyOn(app.clock, 'after');
  expect(await world.clock.until(likelyDateQuery.load(app, null))).toEqual(quick);
  expect(pauses.mock.calls.length).toBeGreaterThan(10);
});

test('study hours are a default until there is a day of history', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1] });
  const app = await world.connect();
  expect(await usualHoursQuery.load(app)).toMatchObject({ learned: false });
  await startReviews(app);
  await finishSession(app);
  world.clock.jump(DAY);
  expect(await usualHoursQuery.load(app)).toMatchObject({ learned: true });
});

test('lessons stop holding up the level once taken, and their reviews are expected, even offline', async () => {
  const world = createWorld();
  world.account.arrange({ lessons: [15] });
  const app = await world.connect();
  world.online = false;
  expect((await holdingLessonsQuery.load(app)).sort()).toEqual([1, 2, 3]);
  expect(await addedWorkloadQuery.load(app, [])).toBe(0);
  const promised = await addedWorkloadQuery.load(app, [1, 2, 3]);
  expect(promised).toBeGreaterThan(6);

  await startLessonQuiz(app, [1, 2, 3], []);
  await finishSession(app);
  expect(await levelUpQuery.load(app)).toMatchObject({
    provisional: true,
    lessons: [],
    reviews: [],
  });
  const week = (await workloadQuery.load(app, null)).slice(0, 7);
  expect(Math.abs(sum(week, day => day.reviews) - promised)).toBeLessThanOrEqual(2);
});

test('reminders are given every arrival, and the reviews that decide the level-up', async () => {
  const world = createWorld();
  const soon = floorToHour(world.clock.now()) + 2 * HOUR;
  world.account.arrange({
    clearOthers: true,
    items: [
      ...[1, 2, 3, 4, 5, 6, 7].map(subjectId => ({ subjectId, stage: 9 })),
      { subjectId: 8, stage: 3, availableAt: soon },
      { subjectId: 9, availableAt: soon },
      { subjectId: 10, availableAt: soon + DAY },
    ],
  });
  const app = await world.connect();
  expect(await loadReminderInputs(app)).toEqual({
    arrivals: [
      { at: soon, count: 2 },
      { at: soon + DAY, count: 1 },
    ],
    deciding: [{ at: soon, subjectIds: [8] }],
    onVacation: false,
  });

  world.account.startVacation();
  await world.sync();
  expect(await loadReminderInputs(app)).toEqual({ arrivals: [], deciding: [], onVacation: true });
  expect(await likelyDateQuery.load(app, null)).toBeNull();
});
