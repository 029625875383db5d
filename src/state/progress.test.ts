import { smallCourse } from '../../stand-in/smallCourse';
import { zoneNamed } from '../../testing/forecast';
import { answer, finishSession, moveOn } from '../../testing/studying';
import { createWorld } from '../../testing/world';
import { studyDays } from '../domain/forecast/calendar';
import { sum } from '../domain/forecast/statistics';
import { STAGE_GROUPS } from '../domain/srs';
import { SUBJECT_KINDS } from '../domain/subject';
import { DAY, MINUTE } from '../domain/time';
import { readSlots } from '../storage/forecast';
import { readSlotsByDay } from '../storage/progress';
import {
  activityQuery,
  knownKanjiQuery,
  lastLevelQuery,
  levelGridQuery,
  stageItemsQuery,
  overviewQuery,
} from './progress';
import { startReviews } from './sessions';

test('a new account has nothing learned, no pace and no history', async () => {
  const app = await createWorld().connect();
  const { groups, levelItems, pace } = (await overviewQuery.load(app))!;
  expect(groups.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0]);
  expect(levelItems).toEqual([
    { kind: 'radical', passed: 0, total: 3 },
    { kind: 'kanji', passed: 0, total: 5 },
    { kind: 'vocabulary', passed: 0, total: 7 },
  ]);
  expect(pace).toEqual({ stays: [{ level: 1, days: 0, kind: 'current' }], typicalDays: null });
  expect(await activityQuery.load(app)).toMatchObject({
    days: [],
    streak: { current: 0 },
    accuracy: null,
  });
  const grades = await knownKanjiQuery.load(app);
  expect([sum(grades, g => g.known), sum(grades, g => g.total)]).toEqual([0, 2136]);
});

test('at level 60, offline, each count is the service’s and opens a list of that length', async () => {
  const world = createWorld({
    subjects: smallCourse({ levels: 60 }),
    account: { preset: 'veteran', due: 200, lessons: 8 },
  });
  const app = await world.connect();
  world.online = false;
  const { groups, pace } = (await overviewQuery.load(app))!;
  const stages = world.account.assignments().map(({ data }) => data.srs_stage);
  for (const { group, total, byKind } of groups) {
    const { first, last } = STAGE_GROUPS[group];
    expect(total).toBe(stages.filter(stage => stage >= first && stage <= last).length);
    const all = await stageItemsQuery.load(app, group, null);
    expect(all).toHaveLength(total);
    expect(await stageItemsQuery.load(app, group, null, 5)).toEqual(all.slice(0, 5));
    for (const kind of SUBJECT_KINDS) {
      expect(await stageItemsQuery.load(app, group, kind)).toHaveLength(byKind[kind]);
    }
  }
  expect(pace.stays.at(-1)).toMatchObject({ level: 60, kind: 'current' });
  expect(pace.typicalDays).toBeGreaterThan(6);
  expect(await lastLevelQuery.load(app)).toBe(60);
});

test('a level’s grid shelves items by stage, and apart while a result is unsent', async () => {
  const world = createWorld();
  world.account.arrange({
    items: [
      { subjectId: 4, stage: 9 },
      { subjectId: 5, stage: 2 },
      { subjectId: 6, stage: 0 },
    ],
  });
  const app = await world.connect();
  const kanji = async () =>
    (await levelGridQuery.load(app, 1))
      .find(({ kind }) => kind === 'kanji')
      ?.shelves.map(({ shelf, items }) => `${shelf} ${items.map(item => item.subject.id)}`);
  expect(await kanji()).toEqual(['apprentice 5', 'burned 4', 'lesson 6', 'locked 7,8']);

  world.online = false;
  await startReviews(app);
  await finishSession(app);
  expect(await kanji()).toEqual(['unsent 5', 'burned 4', 'lesson 6', 'locked 7,8']);
});

test('levels beyond the subscription appear nowhere', async () => {
  const world = createWorld({ subjects: smallCourse({ levels: 5 }), account: { level: 5 } });
  const app = await world.connect();
  world.account.setSubscription(3);
  await world.sync();
  const { groups, level } = (await overviewQuery.load(app))!;
  expect([level, sum(groups, group => group.total)]).toEqual([3, 45]);
  expect(await lastLevelQuery.load(app)).toBe(3);
  expect(await levelGridQuery.load(app, 4)).toEqual([]);
});

test('a kanji is known while it stands at Guru or above', async () => {
  const world = createWorld();
  [...'一引悪'].forEach((characters, index) =>
    world.standIn.editSubject(4 + index, { characters }),
  );
  world.standIn.editSubject(1, { characters: '右' });
  world.account.arrange({
    items: [
      { subjectId: 1, stage: 9 },
      { subjectId: 4, stage: 5 },
      { subjectId: 5, stage: 4, passed: true },
      { subjectId: 6, stage: 9 },
    ],
  });
  const grades = await knownKanjiQuery.load(await world.connect());
  expect(grades.map(({ known }) => known)).toEqual([1, 0, 1, 0, 0, 0, 0]);
});

test('the streak and accuracy follow the answers given on this device', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1] });
  const app = await world.connect();
  await startReviews(app);
  await finishSession(app);
  await world.clock.advance(DAY);
  expect((await activityQuery.load(app)).streak).toMatchObject({ current: 1, studiedToday: false });

  await startReviews(app);
  await answer(app, 'wrong');
  await moveOn(app);
  await finishSession(app);
  const { days, today, streak, accuracy } = await activityQuery.load(app);
  expect(days).toEqual([
    { day: today - 1, items: 1 },
    { day: today, items: 1 },
  ]);
  expect([streak.current, accuracy]).toEqual([2, 2 / 3]);
});

test.each(['Europe/London', 'Australia/Sydney', 'America/St_Johns'])(
  'summing the history by day keeps each slot on its own day across summer time in %s',
  async name => {
    const world = createWorld();
    const { storage } = await world.launch();
    const now = world.clock.now();
    for (let at = now - 200 * DAY; at < now; at += 195 * MINUTE) {
      world.connection.exec(
        `INSERT INTO study_slots VALUES (${at - (at % 900_000)}, 2, 1, 1, 0, 1, 9)`,
      );
    }
    const zone = zoneNamed(name);
    const slots = await readSlots(storage, 0);
    const summed = await readSlotsByDay(storage, zone(now));
    expect(summed.length).toBeLessThan(slots.length / 3);
    expect(studyDays(summed, zone)).toEqual(studyDays(slots, zone));
  },
);
