import { smallCourse } from '../../stand-in/smallCourse';
import { answer, finishSession } from '../../testing/studying';
import {
  dueIn,
  expectCacheToBeCurrent,
  logOf,
  oneTo,
  reviewOffline,
  rowsOf,
  statusOf,
  worldWithDue,
} from '../../testing/syncScenes';
import { createWorld, type World } from '../../testing/world';
import { HOUR, MINUTE } from '../domain/time';
import { readSubjects } from '../storage/subjects';
import { addSynonym } from './jottings';
import { startLessonQuiz, startReviews } from './sessions';
import { uploadThenSignOut } from './uploads';

const isConnected = (world: World) => world.app.account.store.getState().connected;

const tablesInUse = (world: World) =>
  rowsOf(world, `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`)
    .map(({ name }) => name)
    .filter(name => rowsOf(world, `SELECT 1 FROM ${name} LIMIT 1`).length > 0);

function failWrites(world: World, about: RegExp) {
  world.beforeWrite = statements => {
    if (statements.some(({ sql }) => about.test(sql))) throw new Error('database or disk is full');
  };
}

describe('connecting', () => {
  test('stores and sends the bare token, however it was pasted', async () => {
    const world = createWorld();
    await world.connect(`“Bearer ${world.account.token.toUpperCase()}”\n`);
    expect(world.token).toBe(world.account.token);
    expect(statusOf(world).problem).toBeNull();
  });

  test.each([
    ['rejected', (world: World) => world.account.revokeToken()],
    ['unreachable', (world: World) => void (world.online = false)],
    ['busy', (world: World) => world.account.spendRateLimit()],
    ['hibernating', (world: World) => world.account.setHibernating(true)],
    ['not-saved', (world: World) => failWrites(world, /INTO learner/)],
  ])('that ends as %s stores nothing', async (outcome, spoil) => {
    const world = createWorld();
    const { account } = await world.launch();
    spoil(world);
    expect(await account.connect(world.account.token)).toEqual({ outcome });
    expect([world.token, isConnected(world), tablesInUse(world)]).toEqual([null, false, []]);
  });
});

test('a token revoked mid-session leads to Connect, and the miss outlasts it', async () => {
  const world = await worldWithDue([1, 2]);
  await startReviews(world.app);
  const missed = await answer(world.app, 'wrong');
  world.account.revokeToken();
  await world.sync();
  expect(isConnected(world)).toBe(false);
  world.requests.length = 0;
  await world.clock.advance(HOUR);
  expect(world.requests).toEqual([]);

  await world.connect(world.account.issueToken());
  await reviewOffline(world);
  await world.sync();
  expect(world.account.ledger().filter((entry: any) => entry.wrongMeaning > 0)).toMatchObject([
    { subjectId: missed.subjectId, wrongMeaning: 1 },
  ]);
  expect(world.account.ledger()).toHaveLength(2);
});

test.each([401, 403] as const)(
  'a missing permission, told by %d, is named, and holds up only its own kind of work',
  async missingPermissionStatus => {
    const world = createWorld({
      missingPermissionStatus,
      account: { permissions: ['assignments:start'] },
    });
    world.account.arrange({ due: [1], lessons: [2], clearOthers: true });
    const app = await world.connect();
    await reviewOffline(world);
    await addSynonym(app, (await readSubjects(app.storage, [1]))[0]!, 'mine');
    await startLessonQuiz(app, [2], []);
    await finishSession(app);
    await world.sync();
    expect(statusOf(world)).toMatchObject({
      problem: null,
      missingPermissions: ['reviews:create', 'study_materials:create'],
    });
    expect(isConnected(world)).toBe(true);
    expect(world.account.ledger()).toMatchObject([{ kind: 'start' }]);

    await app.account.connect(world.account.issueToken());
    await world.clock.idle();
    expect(statusOf(world).missingPermissions).toEqual([]);
    expect((await logOf(world)).accepted).toHaveLength(3);
  },
);

test('a read-only token is named at the first of 600 reviews, and signing out discards none', async () => {
  const world = await worldWithDue(oneTo(600), {
    subjects: smallCourse({ levels: 1, radicals: 600 }),
    account: { permissions: [] },
  });
  await startReviews(world.app);
  await answer(world.app);
  await world.clock.idle();
  expect(statusOf(world).missingPermissions).toEqual(['reviews:create']);
  await reviewOffline(world);
  expect(await uploadThenSignOut(world.app, new AbortController().signal)).toBe('unsent');
  expect((await logOf(world)).waiting).toHaveLength(600);
  expect(world.requests.filter(({ method }) => method === 'POST')).toHaveLength(2);
});

describe('another account’s token', () => {
  async function withNewcomer() {
    const world = await worldWithDue([1], { rateLimit: Infinity });
    await reviewOffline(world);
    world.online = false;
    await addSynonym(world.app, (await readSubjects(world.app.storage, [1]))[0]!, 'mine');
    await world.clock.idle();
    world.online = true;
    const newcomer = world.standIn.createAccount({ username: 'newcomer' });
    return { world, newcomer };
  }

  test('changes nothing until the learner agrees, and then inherits nothing', async () => {
    const { world, newcomer } = await withNewcomer();
    expect(await world.app.account.connect(newcomer.token)).toEqual({
      outcome: 'other-account',
      holder: 'sample-learner',
      newcomer: 'newcomer',
      unsent: 2,
    });
    expect(world.token).toBe(world.account.token);
    expect((await logOf(world)).waiting).toHaveLength(2);

    await world.app.account.connect(newcomer.token, { discard: true });
    await world.clock.advance(HOUR);
    expect([newcomer.ledger(), newcomer.studyMaterials()]).toEqual([[], []]);
    expect(rowsOf(world, 'SELECT id FROM answers')).toEqual([]);
    await expectCacheToBeCurrent(world);
  });

  test.each([/DELETE FROM learner/, /INTO learner/])(
    'never meets the old work, though the app is killed at %s',
    async write => {
      const { world, newcomer } = await withNewcomer();
      world.beforeWrite = statements =>
        statements.some(({ sql }) => write.test(sql)) && world.kill();
      void world.app.account.connect(newcomer.token, { discard: true });
      await world.clock.idle();
      world.beforeWrite = () => {};
      await world.launch();
      expect(world.token).not.toBe(newcomer.token);
      expect(newcomer.studyMaterials()).toEqual([]);
    },
  );
});

describe('signing out', () => {
  test('leaves nothing but the settings', async () => {
    const world = await worldWithDue([1, 2, 18]);
    await world.app.settings.change({ theme: 'dark' });
    await startReviews(world.app);
    await answer(world.app, 'wrong');
    await world.app.account.signOut();
    await world.clock.advance(HOUR);
    expect([world.token, tablesInUse(world), [...world.cachedFiles]]).toEqual([
      null,
      ['settings'],
      [],
    ]);
  });

  test('that cannot be written leaves the learner signed in, and syncing', async () => {
    const world = await worldWithDue([1]);
    await reviewOffline(world);
    failWrites(world, /DELETE FROM learner/);
    await expect(world.app.account.signOut()).rejects.toThrow('disk is full');
    await world.clock.advance(MINUTE);
    expect([world.token, isConnected(world)]).toEqual([world.account.token, true]);
    expect(world.account.ledger()).toHaveLength(1);
  });
});

describe('while downloading everything again is being begun', () => {
  /** A sync is waiting on a reply, which comes a moment after it is told to stop. */
  async function midSync() {
    const world = await worldWithDue([1, 2], { rateLimit: Infinity });
    world.account.setSynonyms(1, ['late']);
    world.intercept = async (url, _request, answer) => {
      const response = await answer();
      if (url.includes('study_materials'))
        await new Promise<void>(end => world.clock.after(100, end));
      return response;
    };
    void world.app.syncing.sync();
    await world.clock.idle();
    void world.app.syncing.downloadAgain();
    return world;
  }

  test('signing out still leaves nothing', async () => {
    const world = await midSync();
    await world.clock.until(world.app.account.signOut());
    await world.clock.advance(MINUTE);
    expect(tablesInUse(world)).toEqual([]);
  });

  test('replacing the token leaves one sync running, with the new token', async () => {
    const world = await midSync();
    const token = world.account.issueToken();
    await world.clock.until(world.app.account.connect(token));
    world.requests.length = 0;
    await world.clock.advance(MINUTE);
    expect(world.requests.filter(({ url }) => url.endsWith('/summary'))).toHaveLength(1);
    world.account.revokeToken();
    world.account.review(1);
    await world.sync();
    expect(await dueIn(world)).toEqual([2]);
  });
});
