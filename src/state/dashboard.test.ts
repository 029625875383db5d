import { smallCourse } from '../../stand-in/smallCourse';
import { answer, finishSession, moveOn } from '../../testing/studying';
import { createWorld } from '../../testing/world';
import { DAY, floorToHour, HOUR, MINUTE, SECOND } from '../domain/time';
import type { App } from './app';
import { dashboardQuery } from './dashboard';
import { startReviews } from './sessions';

const figures = async (app: App) => (await dashboardQuery.load(app))!;

// The small course's level 1 has radicals 1 to 3, kanji 4 to 8, words 9 to 14 and kana word 15.

test('there are no figures until the first sync is complete', async () => {
  const world = createWorld();
  world.intercept = async (url, _request, reply) => {
    if (url.includes('/assignments')) throw new TypeError('Network request failed');
    return reply();
  };
  const app = await world.connect();
  expect(await dashboardQuery.load(app)).toBeNull();

  world.intercept = (_url, _request, reply) => reply();
  await world.sync();
  expect(await figures(app)).toMatchObject({
    due: { count: 0 },
    lessons: 4,
    nextAt: null,
    outlook: { kind: 'nextLevel', progress: { passed: 0, total: 5, needed: 5 } },
  });
});

test('at level 60 the counts agree with the service’s', async () => {
  const world = createWorld({
    subjects: smallCourse({ levels: 60 }),
    account: { preset: 'veteran', due: 200, lessons: 8 },
  });
  const { due, lessons, outlook } = await figures(await world.connect());
  expect(due.count).toBe(200);
  expect(due.count).toBe(world.account.dueSubjectIds().length);
  expect(lessons).toBe(world.account.lessonSubjectIds().length);
  expect(outlook.kind).toBe('lastLevel');
});

test('kana-only words count as vocabulary', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1, 4, 5, 9, 10, 15] });
  const { due } = await figures(await world.connect());
  expect(due.byKind).toEqual({ radical: 1, kanji: 2, vocabulary: 3 });
});

test('reviews move from the next 24 hours into the count as time passes, offline', async () => {
  const world = createWorld();
  const hour = floorToHour(world.clock.now());
  const waits = [HOUR, HOUR, 90 * MINUTE, DAY, DAY + HOUR];
  world.account.arrange({
    items: waits.map((wait, index) => ({ subjectId: 4 + index, availableAt: hour + wait })),
  });
  const app = await world.connect();
  world.online = false;
  const arriving = async () =>
    (await figures(app)).hours
      .filter(({ count }) => count > 0)
      .map(({ at, count }) => [(at - hour) / HOUR, count]);

  expect(await figures(app)).toMatchObject({ due: { count: 0 }, nextAt: hour + HOUR });
  expect(await arriving()).toEqual([
    [1, 2],
    [2, 1],
    [24, 1],
  ]);

  await world.clock.advance(hour + HOUR - world.clock.now());
  expect(await figures(app)).toMatchObject({ due: { count: 2 }, nextAt: hour + 90 * MINUTE });
  expect(await arriving()).toEqual([
    [2, 1],
    [24, 1],
    [25, 1],
  ]);
});

test('the due count drops an item once the course moves it past the learner’s level', async () => {
  const world = createWorld();
  world.account.arrange({ due: [9, 10] });
  const app = await world.connect();
  world.clock.jump(MINUTE);
  world.standIn.editSubject(9, { level: 3 });
  await world.sync();
  expect(world.account.dueSubjectIds()).toEqual([10]);
  expect((await figures(app)).due.count).toBe(1);
});

test('on vacation nothing is due or to come, and there is no date', async () => {
  const world = createWorld({ account: { preset: 'demo', due: 10, lessons: 5 } });
  const app = await world.connect();
  world.account.startVacation();
  await world.sync();
  const { due, lessons, nextAt, hours, outlook } = await figures(app);
  expect([due.count, lessons, nextAt, outlook.kind]).toEqual([0, 0, null, 'vacation']);
  expect(hours.filter(({ count }) => count > 0)).toEqual([]);
});

test('level 4 with a cap of 3 has no forecast, and keeps the reviews of the first three', async () => {
  const world = createWorld({ subjects: smallCourse({ levels: 5 }), account: { level: 4 } });
  world.account.arrange({ due: [4, 49] });
  world.account.setSubscription(3);
  expect(await figures(await world.connect())).toMatchObject({
    due: { count: 1 },
    lessons: 0,
    outlook: { kind: 'capped' },
    decidingKanji: [],
  });
});

test('the time that reviews take follows the learner’s own pace', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1, 2, 3] });
  const app = await world.connect();
  const usual = (await figures(app)).due.time / 3;
  await startReviews(app);
  world.clock.jump(50 * SECOND);
  await answer(app);
  await moveOn(app);
  const { due } = await figures(app);
  expect(due.count).toBe(2);
  expect(due.time / 2).toBeGreaterThan(usual);
});

describe('with results waiting to upload', () => {
  async function reviewOffline(stage: number, miss = false) {
    const world = createWorld();
    const passed = [1, 2, 3, 4, 5, 6, 7].map(subjectId => ({ subjectId, stage: 9 }));
    world.account.arrange({ items: [...passed, { subjectId: 8, stage }], clearOthers: true });
    const app = await world.connect();
    world.online = false;
    await startReviews(app);
    if (miss) {
      await answer(app, 'wrong');
      await moveOn(app);
    }
    await finishSession(app);
    await world.clock.idle();
    const offline = await figures(app);
    world.online = true;
    await world.sync();
    expect(world.account.ledger()).toHaveLength(1);
    return { offline, online: await figures(app) };
  }

  test.each([
    [2, false],
    [4, true],
    [1, true],
  ])(
    'the forecast after a review at stage %i (missed: %s) is what the upload confirms',
    async (stage, miss) => {
      const { offline, online } = await reviewOffline(stage, miss);
      expect(offline).toMatchObject({ due: { count: 0 }, nextAwaitsUpload: true });
      expect(online.nextAwaitsUpload).toBe(false);
      expect(offline.outlook.kind).toBe('nextLevel');
      expect(offline.outlook).toEqual(online.outlook);
      expect(offline.decidingKanji[0]?.stage).toBe(stage);
    },
  );

  test('a kanji is not counted as passed until the service says so', async () => {
    const { offline, online } = await reviewOffline(4);
    expect(offline.outlook).toEqual({
      kind: 'uploading',
      progress: { passed: 4, total: 5, needed: 5 },
    });
    expect(online.learner.level).toBe(2);
  });
});

test.each([
  ['a new learner', {}],
  ['a learner part of the way through a level', { preset: 'demo', level: 3, due: 10 }],
] as const)('the best case for %s is met by never being wrong or late', async (_, account) => {
  const world = createWorld({ subjects: smallCourse({ levels: 4, kanji: 12 }), account });
  const { outlook, learner } = await figures(await world.connect());
  const { account: perfect, clock } = world;
  for (let hours = 0; hours < 30 * 24; hours++) {
    for (const id of perfect.dueSubjectIds()) perfect.review(id);
    for (const id of perfect.lessonSubjectIds()) perfect.startLesson(id);
    if (perfect.user().level > learner.level) break;
    clock.jump(HOUR - (clock.now() % HOUR));
  }
  expect(outlook).toMatchObject({ kind: 'nextLevel', at: clock.now() });
});
