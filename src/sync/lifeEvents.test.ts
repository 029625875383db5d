import { smallCourse } from '../../stand-in/smallCourse';
import { answer, finishSession, moveOn } from '../../testing/studying';
import {
  cacheOf,
  dueIn,
  expectCacheToBeCurrent,
  logOf,
  reviewOffline,
  rowsOf,
  statusOf,
  tampering,
  worldWithDue,
} from '../../testing/syncScenes';
import { createWorld } from '../../testing/world';
import { DAY, HOUR, MINUTE } from '../domain/time';
import { addSynonym } from '../state/jottings';
import { resumableQuery, startLessonQuiz, startReviews } from '../state/sessions';
import { readLessons } from '../storage/schedule';
import { readSubjects } from '../storage/subjects';

// The first radical of each level.
const [LEVEL_1, LEVEL_2, LEVEL_3, LEVEL_4] = [1, 16, 31, 46];
const EACH_LEVEL = [LEVEL_1, LEVEL_2, LEVEL_3];

describe.each([true, false])('a reset whose changes are listed: %s', reported => {
  test('rebuilds progress from its level up, and keeps synonyms', async () => {
    const world = await worldWithDue(EACH_LEVEL);
    world.account.setSynonyms(LEVEL_3, ['kept']);
    await world.clock.advance(HOUR);
    world.account.reset(2, { reported });
    await world.sync();
    expect(await dueIn(world)).toEqual([LEVEL_1]);
    expect(world.app.account.store.getState().learner!.level).toBe(2);
    await expectCacheToBeCurrent(world);
    world.requests.length = 0;
    await world.sync();
    expect(world.requests).toHaveLength(8);
  });

  test('to the current level is noticed, though the level stays', async () => {
    const world = createWorld();
    world.account.arrange({ items: [4, 5].map(subjectId => ({ subjectId, stage: 9 })) });
    await world.connect();
    world.account.reset(1, { reported });
    await world.sync();
    expect(rowsOf(world, 'SELECT * FROM assignments WHERE stage > 0')).toEqual([]);
    await expectCacheToBeCurrent(world);
  });

  test.each(['before', 'after'])('voids only its own levels’ results, done %s it', async when => {
    const world = await worldWithDue(EACH_LEVEL);
    if (when === 'before') await reviewOffline(world);
    world.clock.jump(MINUTE);
    world.account.reset(2, { reported });
    world.clock.jump(MINUTE);
    if (when === 'after') await reviewOffline(world);
    await world.sync();
    expect(await logOf(world)).toMatchObject({
      waiting: [],
      accepted: [{ subject: { id: LEVEL_1 } }],
      refused: Array(2).fill({ outcome: { cause: 'reset' } }),
    });
    expect(world.account.ledger()).toHaveLength(1);
  });

  test('voids results that are held back, and leaves nothing of them to resume', async () => {
    const world = await worldWithDue([LEVEL_2, LEVEL_3], { account: { permissions: [] } });
    await startReviews(world.app);
    await answer(world.app);
    await moveOn(world.app);
    await world.clock.advance(MINUTE);
    world.account.reset(2, { reported });
    await world.launch();
    expect(await logOf(world)).toMatchObject({
      waiting: [],
      refused: [{ outcome: { cause: 'reset' } }],
    });
    expect(await resumableQuery.load(world.app, 'review')).toBe(0);
  });

  test('made during a sync, which fetches its new lessons first, keeps them', async () => {
    const world = await worldWithDue(EACH_LEVEL);
    world.intercept = (url, _request, answer) => {
      if (url.includes('subjects') && !world.account.resets().length)
        world.account.reset(2, { reported });
      return answer();
    };
    await world.sync();
    await world.sync();
    expect(await readLessons(world.app.storage)).toContainEqual(
      expect.objectContaining({ subjectId: LEVEL_2 }),
    );
    await expectCacheToBeCurrent(world);
  });

  test('is finished by the next sync if the network goes halfway', async () => {
    const world = await worldWithDue(EACH_LEVEL);
    world.account.reset(2, { reported });
    world.intercept = (url, _request, answer) =>
      url.includes('subjects') ? Promise.reject(new TypeError('Lost')) : answer();
    await world.sync();
    expect(await dueIn(world)).toEqual([LEVEL_1]);
    world.intercept = (_url, _request, answer) => answer();
    await world.launch();
    await expectCacheToBeCurrent(world);
  });
});

test('a reset changes nothing until it is confirmed', async () => {
  const world = await worldWithDue(EACH_LEVEL);
  world.account.requestReset(1);
  await world.sync();
  expect(await dueIn(world)).toEqual(EACH_LEVEL);
  world.account.confirmReset({ reported: false });
  await world.sync();
  await expectCacheToBeCurrent(world);
});

test('work done since an old reset outlasts downloading everything again', async () => {
  const world = createWorld({ account: { permissions: [] } });
  world.account.reset(1);
  world.account.arrange({ due: [1] });
  await world.connect();
  await reviewOffline(world);
  await world.app.syncing.downloadAgain();
  expect(await logOf(world)).toMatchObject({ waiting: [{ what: 'review' }], refused: [] });
});

test('a vacation holds reviews, lessons and edits, and its end sends each once', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1], lessons: [2], clearOthers: true });
  const app = await world.connect();
  await reviewOffline(world);
  world.online = false;
  await startLessonQuiz(app, [2], []);
  await finishSession(app);
  await addSynonym(app, (await readSubjects(app.storage, [1]))[0]!, 'held');
  world.account.startVacation();
  world.online = true;
  await world.sync();
  world.clock.jump(7 * DAY);
  await world.sync();
  expect((await logOf(world)).waiting).toHaveLength(3);
  expect(statusOf(world).problem).toBeNull();

  world.account.endVacation();
  await world.sync();
  expect((await logOf(world)).accepted).toHaveLength(3);
  expect(world.account.ledger().map(entry => entry.kind)).toEqual(['review', 'start']);
  await expectCacheToBeCurrent(world);
});

test('hibernation keeps the token, the cache and the queue, and waking sends the work', async () => {
  const world = await worldWithDue([1]);
  await reviewOffline(world);
  const before = cacheOf(world);
  world.account.setHibernating(true);
  await world.sync();
  expect(statusOf(world)).toMatchObject({ problem: 'hibernating', missingPermissions: [] });
  expect(world.app.account.store.getState().connected).toBe(true);
  expect(cacheOf(world)).toEqual(before);

  world.account.setHibernating(false);
  await world.clock.advance(MINUTE);
  expect(statusOf(world).problem).toBeNull();
  expect(world.account.ledger()).toHaveLength(1);
});

describe('a subscription', () => {
  const subjects = smallCourse({ levels: 4 });

  test('that lapses hides the paid levels, and refuses their results with the reason', async () => {
    const world = await worldWithDue([LEVEL_1, LEVEL_4], { subjects });
    await reviewOffline(world);
    world.account.arrange({ due: [LEVEL_2, LEVEL_4 + 1], lessons: [LEVEL_4 + 2] });
    world.account.setSubscription(3);
    await world.sync();
    expect(await dueIn(world)).toEqual([LEVEL_2]);
    expect(await readLessons(world.app.storage)).toEqual([]);
    expect(await logOf(world)).toMatchObject({
      accepted: [{ subject: { id: LEVEL_1 } }],
      refused: [{ subject: null, outcome: { cause: 'subscription' } }],
    });
  });

  test('that begins brings in whatever the service withheld', async () => {
    const world = createWorld({ subjects });
    world.account.arrange({
      due: [LEVEL_4],
      items: [{ subjectId: LEVEL_4 + 1, stage: 5, availableAt: world.clock.now() + DAY }],
      clearOthers: true,
    });
    world.account.setSubscription(3);
    world.intercept = tampering(/subjects|assignments|review_statistics/, json => {
      json.data = json.data.filter((one: any) => (one.data.subject_id ?? one.id) < LEVEL_4);
      json.total_count = json.data.length;
    });
    await world.connect();
    expect(await dueIn(world)).toEqual([]);

    world.account.setSubscription(60);
    world.intercept = (_url, _request, answer) => answer();
    await world.sync();
    expect(await dueIn(world)).toEqual([LEVEL_4]);
    await expectCacheToBeCurrent(world);
  });
});
