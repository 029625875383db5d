import { answer, finishSession, moveOn } from '../../testing/studying';
import { createWorld, type World, type WorldOptions } from '../../testing/world';
import { smallCourse } from '../../stand-in/smallCourse';
import { HOUR, MINUTE } from '../domain/time';
import { redoReminders, switchReminders } from './reminders';
import { startReviews } from './sessions';

const NINE = Date.UTC(2027, 0, 6, 9);
const inHours = (hours: number) => NINE + hours * HOUR;
const scheduled = (world: World) => world.reminders.scheduled.map(({ at, title }) => [at, title]);
const troubleOf = (world: World) => world.app.reminderStatus.getState().trouble;

/** It is 09:20, and subject `n + 1` falls due `hours[n]` hours after nine. */
async function reminded(hours: number[], options: WorldOptions & { skew?: number } = {}) {
  const { skew = 0, ...rest } = options;
  const world = createWorld({ subjects: smallCourse({ radicals: 8, vocabulary: 70 }), ...rest });
  world.skew = skew;
  const items = hours.map((hour, index) => ({ subjectId: index + 1, availableAt: inHours(hour) }));
  world.account.arrange({ items, clearOthers: true });
  await switchReminders(await world.connect(), true);
  await world.clock.idle();
  return world;
}

async function change(world: World, settings: object) {
  await world.app.settings.change(settings);
  await world.clock.idle();
}

async function returnToApp(world: World) {
  redoReminders(world.app);
  await world.clock.idle();
}

test('each reminder counts all that is due when it fires', async () => {
  const world = await reminded([...Array(30).fill(1), ...Array(20).fill(2)]);
  expect(scheduled(world)).toEqual([
    [inHours(1), '30 reviews are due'],
    [inHours(2), '50 reviews are due'],
  ]);
});

test('of 70 future hours, the soonest 50 are kept', async () => {
  const hours = Array.from({ length: 70 }, (_, index) => index + 1);
  const world = await reminded(hours);
  expect(scheduled(world).map(([at]) => at)).toEqual(hours.slice(0, 50).map(inHours));
});

test.each([3 * HOUR, -3 * HOUR])('times follow a device clock that is out by %d ms', async skew => {
  const world = await reminded([1], { skew });
  expect(world.reminders.scheduled).toHaveLength(1);
  expect(Math.abs(world.reminders.scheduled[0].at - (inHours(1) + skew))).toBeLessThan(MINUTE);
});

test('the minimum, quiet hours and the switch apply at once', async () => {
  const world = await reminded([1, 2, 3]);
  await change(world, { notifyMin: 3 });
  expect(scheduled(world)).toEqual([[inHours(3), '3 reviews are due']]);

  const localHour = (hours: number) => new Date(inHours(hours)).getHours();
  await change(world, { notifyMin: 1, quietHours: { from: localHour(1), until: localHour(5) } });
  expect(world.reminders.scheduled).toMatchObject([{ title: '3 reviews are due' }]);
  expect(new Date(world.reminders.scheduled[0].at).getHours()).toBe(localHour(5));

  await switchReminders(world.app, false);
  await world.clock.idle();
  expect(scheduled(world)).toEqual([]);
});

test('they can be limited to the reviews that decide the level-up', async () => {
  const world = createWorld();
  const kanji = [4, 5, 6, 7, 8].map(subjectId => ({ subjectId, availableAt: inHours(3) }));
  const word = { subjectId: 9, availableAt: inHours(1) };
  world.account.arrange({ items: [...kanji, word], clearOthers: true });
  await world.connect();
  await change(world, { notifyEnabled: true, notifyDecidingOnly: true });
  expect(world.reminders.scheduled).toEqual([
    { at: inHours(3), title: '6 reviews are due', body: '5 of them decide when you level up.' },
  ]);
});

test('a sync brings in what was done on the website', async () => {
  const world = await reminded([-1, 1]);
  expect(scheduled(world)).toEqual([[inHours(1), '2 reviews are due']]);
  world.account.review(1);
  await world.sync();
  await world.clock.idle();
  expect(scheduled(world)[0]).toEqual([inHours(1), '1 review is due']);
});

test.each([true, false])(
  'they are redone after a session, not in it (online: %s)',
  async online => {
    const world = await reminded([-1, -1, -1, 1]);
    world.online = online;
    const before = world.reminders.scheduled;
    await startReviews(world.app);
    await answer(world.app);
    await moveOn(world.app);
    await world.clock.advance(MINUTE);
    expect(world.reminders.scheduled).toBe(before);

    await finishSession(world.app);
    await world.clock.idle();
    expect(scheduled(world)[0]).toEqual([inHours(1), '1 review is due']);
  },
);

test('leaving a session offline redoes them', async () => {
  const world = await reminded([-1, -1, 1]);
  world.online = false;
  await startReviews(world.app);
  await answer(world.app);
  await world.app.quiz.leave();
  await world.clock.idle();
  expect(scheduled(world)).toEqual([[inHours(1), '2 reviews are due']]);
});

test('a vacation clears them, and its end brings them back', async () => {
  const world = await reminded([2]);
  world.account.startVacation();
  await world.sync();
  await world.clock.idle();
  expect(scheduled(world)).toEqual([]);
  world.account.endVacation();
  await world.sync();
  await world.clock.idle();
  expect(scheduled(world)).toHaveLength(1);
});

test('a plan that was read before signing out is never scheduled', async () => {
  const world = await reminded([1]);
  const { storage, account } = world.app;
  const { list } = storage;
  let release = () => {};
  const gate = new Promise<void>(resolve => (release = resolve));
  storage.list = (async (...args: [string]) => {
    const rows = await list(...args);
    await gate;
    return rows;
  }) as typeof list;
  await returnToApp(world);
  await account.signOut();
  const schedule = jest.spyOn(world.app.device.reminders, 'schedule');
  release();
  await world.clock.idle();
  expect(schedule).not.toHaveBeenCalled();
  expect(scheduled(world)).toEqual([]);
});

test('changes made while one plan is being written lead to one more, with the latest', async () => {
  const world = await reminded([1, 2, 3]);
  let finish = () => {};
  const schedule = jest
    .spyOn(world.app.device.reminders, 'schedule')
    .mockImplementationOnce(() => new Promise(resolve => (finish = resolve)));
  for (const notifyMin of [2, 1, 2, 3]) await change(world, { notifyMin });
  expect(schedule).toHaveBeenCalledTimes(1);
  finish();
  await world.clock.idle();
  expect(schedule).toHaveBeenCalledTimes(2);
  expect(scheduled(world)).toEqual([[inHours(3), '3 reviews are due']]);
});

test('without permission the setting stays off', async () => {
  const world = createWorld();
  world.reminders.permitted = false;
  await world.connect();
  expect(troubleOf(world)).toBeNull();
  await switchReminders(world.app, true);
  await returnToApp(world);
  expect(troubleOf(world)).toBe('not-permitted');
  expect(world.app.settings.store.getState().notifyEnabled).toBe(false);
});

test('a withdrawn permission is still reported after a relaunch, until it is given back', async () => {
  const world = await reminded([1]);
  world.reminders.permitted = false;
  world.online = false;
  await world.launch();
  expect([troubleOf(world), scheduled(world)]).toEqual(['not-permitted', []]);
  world.reminders.permitted = true;
  await returnToApp(world);
  expect([troubleOf(world), scheduled(world).length]).toEqual([null, 1]);
});

test('a failure to schedule is reported, and does not stop the next plan', async () => {
  const world = await reminded([1]);
  jest.spyOn(world.app.device.reminders, 'schedule').mockRejectedValueOnce(new Error('No alarms'));
  await returnToApp(world);
  expect(troubleOf(world)).toBe('not-scheduled');
  await returnToApp(world);
  expect(troubleOf(world)).toBeNull();
});
