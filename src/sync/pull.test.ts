import { smallCourse } from '../../stand-in/smallCourse';
import {
  dueIn,
  expectCacheToBeCurrent,
  logOf,
  oneTo,
  reviewOffline,
  rowsOf,
  statusOf,
  tampering,
  worldWithDue,
} from '../../testing/syncScenes';
import { createWorld, type World } from '../../testing/world';
import { DAY, HOUR, MINUTE } from '../domain/time';
import { dashboardQuery } from '../state/dashboard';

const NO_LIMIT = { rateLimit: Infinity };

const cursorSent = (world: World, path: string) =>
  new URL(world.requests.findLast(({ url }) => url.includes(path))!.url).searchParams.get(
    'updated_after',
  );

const rename = (world: World, id: number, meaning: string) =>
  world.standIn.editSubject(id, { meanings: [{ meaning, primary: true, accepted_answer: true }] });

test('each collection goes on from the service’s own timestamp for it, exactly as given', async () => {
  const world = await worldWithDue([1, 2]);
  await world.clock.advance(HOUR);
  const subject = rename(world, 3, 'Renamed');
  const material = world.account.setSynonyms(1, ['first']);
  const assignment = world.account.review(1);
  await world.sync();
  await world.sync();
  expect(
    ['subjects', 'study_materials', 'assignments', 'review_statistics', 'resets'].map(path =>
      cursorSent(world, path),
    ),
  ).toEqual([
    ...[subject, material, assignment, world.account.statistic(1)!].map(it => it.data_updated_at),
    null,
  ]);
  await expectCacheToBeCurrent(world);
});

test('a sync with nothing new is eight requests, and rewrites no cached row', async () => {
  const world = await worldWithDue([1, 4, 9]);
  world.account.setSynonyms(1, ['first']);
  await world.sync();
  await world.clock.advance(DAY);
  const written: string[] = [];
  world.beforeWrite = statements => written.push(...statements.map(({ sql }) => sql));
  world.requests.length = 0;
  await world.sync();
  expect(world.requests).toHaveLength(8);
  expect(written).toEqual([expect.stringContaining('INTO sync_state')]);
});

test('an edit to a page already fetched is not missed for a later edit further on', async () => {
  const world = createWorld({ pageSize: 10, ...NO_LIMIT });
  world.intercept = async (url, _request, answer) => {
    if (url.endsWith('subjects?page_after_id=20')) {
      rename(world, 1, 'Passed already');
      rename(world, 45, 'Still to come');
    }
    return answer();
  };
  await world.connect();
  const meanings = () => rowsOf(world, 'SELECT meaning FROM subjects WHERE id IN (1, 45)');
  expect(meanings()).toEqual([{ meaning: 'Amber Basket' }, { meaning: 'Still to come' }]);
  await world.sync();
  expect(meanings()).toEqual([{ meaning: 'Passed already' }, { meaning: 'Still to come' }]);
});

test('an interrupted first sync goes on from its last page, and misses no edit made meanwhile', async () => {
  const world = createWorld({ pageSize: 10, ...NO_LIMIT });
  world.intercept = (url, _request, answer) =>
    url.endsWith('subjects?page_after_id=30') ? Promise.reject(new TypeError('Lost')) : answer();
  await world.connect();
  expect(statusOf(world).problem).toBe('unreachable');
  expect(await dashboardQuery.load(world.app)).toBeNull();

  rename(world, 1, 'Passed already');
  world.intercept = (_url, _request, answer) => answer();
  world.requests.length = 0;
  await world.launch();
  expect(world.requests.flatMap(({ url }) => /subjects.*/.exec(url) ?? [])).toEqual([
    'subjects?page_after_id=30',
    'subjects?page_after_id=40',
  ]);
  expect(await dashboardQuery.load(world.app)).not.toBeNull();
  await world.sync();
  await expectCacheToBeCurrent(world);
});

test('a first sync longer than the rate limit waits, says until when, and ends', async () => {
  const world = createWorld({ pageSize: 5, rateLimit: 10 });
  const app = await world.launch();
  await app.account.connect(world.account.token);
  await world.clock.idle();
  expect(statusOf(world)).toMatchObject({ problem: null, pausedUntil: expect.any(Number) });
  await world.clock.advance(2 * MINUTE);
  expect(statusOf(world)).toMatchObject({ activity: 'idle', problem: null, pausedUntil: null });
  expect(rowsOf(world, 'SELECT id FROM subjects')).toHaveLength(45);
});

test('a retired subject stops being due, and comes back if it is restored', async () => {
  const world = await worldWithDue([1, 2]);
  world.standIn.editSubject(1, { hidden_at: new Date(world.clock.now()).toISOString() });
  await world.sync();
  expect(await dueIn(world)).toEqual([2]);
  world.standIn.editSubject(1, { hidden_at: null });
  await world.sync();
  expect(await dueIn(world)).toEqual([1, 2]);
});

test.each([2, 250])(
  '%d changes that the service never lists are found from its own due list',
  async count => {
    const subjects = smallCourse({ levels: 1, radicals: 260 });
    const world = await worldWithDue(oneTo(260), { subjects });
    oneTo(count).forEach(id => world.account.review(id));
    world.intercept = tampering(/assignments\?updated_after/, json =>
      Object.assign(json, { data: [], total_count: 0, data_updated_at: null }),
    );
    await world.sync();
    expect(await dueIn(world)).toEqual(world.account.dueSubjectIds());
    await expectCacheToBeCurrent(world);
  },
);

test('downloading everything again mends wrong records, and keeps unsent work and history', async () => {
  const world = await worldWithDue([1, 2], { account: { permissions: [] } });
  await reviewOffline(world);
  world.connection.exec(`UPDATE subjects SET meaning = 'Wrong' WHERE id = 3;
    DELETE FROM subject_cores WHERE id = 4;
    UPDATE assignments SET stage = 9 WHERE subject_id = 3;
    INSERT INTO assignments (subject_id, id, stage, hidden) VALUES (40, 7, 9, 0);
    INSERT INTO materials VALUES (5, 7, '["phantom"]', '', '')`);
  await world.app.syncing.downloadAgain();
  await expectCacheToBeCurrent(world);
  expect((await logOf(world)).waiting).toHaveLength(2);
  expect(rowsOf(world, 'SELECT id FROM answers')).toHaveLength(2);
});

test('a disk that fills at any write of a sync is reported, and loses and doubles nothing', async () => {
  for (let room = 0, filled = true; filled; room++) {
    const world = await worldWithDue([1, 2], NO_LIMIT);
    await reviewOffline(world);
    rename(world, 3, 'Renamed');
    world.account.setSynonyms(1, ['first']);
    let writes = 0;
    world.beforeWrite = () => {
      if (writes++ >= room) throw new Error('database or disk is full');
    };
    await world.sync();
    filled = writes > room;
    expect(statusOf(world).problem).toBe(filled ? 'storage' : null);

    world.beforeWrite = () => {};
    await world.clock.advance(MINUTE);
    expect(statusOf(world).problem).toBeNull();
    expect(world.account.ledger()).toHaveLength(2);
    expect(await logOf(world)).toMatchObject({ waiting: [], refused: [] });
    await expectCacheToBeCurrent(world);
  }
});
