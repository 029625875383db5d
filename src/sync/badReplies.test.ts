import {
  cacheOf,
  dueIn,
  expectCacheToBeCurrent,
  logOf,
  reply,
  reviewOffline,
  rowsOf,
  statusOf,
  tampering,
  worldWithDue,
} from '../../testing/syncScenes';
import { createWorld } from '../../testing/world';
import { MINUTE } from '../domain/time';

const SPOILT: [string, (text: string) => Response][] = [
  ['a network’s sign-in page', () => reply(200, '<!doctype html><title>Welcome aboard</title>')],
  ['cut short', text => reply(200, text.slice(0, -20))],
  ['empty', () => reply(200, '')],
  ['null', () => reply(200, 'null')],
  ['another shape', () => reply(200, { data: [{ id: 1 }] })],
  ['a server fault', () => reply(503, { error: 'Maintenance' })],
];

describe.each(SPOILT)('a reply that is %s', (_, spoil) => {
  test('keeps the queue, and the result that did arrive is not sent again', async () => {
    const world = await worldWithDue([1, 2]);
    await reviewOffline(world);
    const before = cacheOf(world);
    world.intercept = async (_url, _request, answer) => spoil(await (await answer()).text());
    await world.sync();
    expect(statusOf(world).problem).toBe('unreachable');
    expect(cacheOf(world)).toEqual(before);
    expect((await logOf(world)).waiting).toHaveLength(2);

    world.intercept = (_url, _request, answer) => answer();
    await world.clock.advance(MINUTE);
    expect(statusOf(world).problem).toBeNull();
    expect(world.requests.filter(({ method }) => method === 'POST')).toHaveLength(2);
    expect(world.account.ledger()).toHaveLength(2);
  });

  test('keeps the cache, at whichever request of a whole download it comes', async () => {
    const world = await worldWithDue([1, 2], { rateLimit: Infinity });
    const before = cacheOf(world);
    const paths = new Set(world.requests.map(({ url }) => url));
    expect(paths.size).toBe(9);
    for (const path of paths) {
      world.intercept = async (url, _request, answer) =>
        url === path ? spoil(await (await answer()).text()) : answer();
      await world.app.syncing.downloadAgain();
      expect([path, statusOf(world).problem]).toEqual([path, 'unreachable']);
      expect(cacheOf(world)).toEqual(before);
    }
  });
});

test.each([
  ['has lost its records', (json: any) => (json.data = [])],
  ['has no time to go on from', (json: any) => (json.data_updated_at = 'lately')],
  ['has no readable record', (json: any) => json.data.forEach((one: any) => (one.data = {}))],
])('a page that %s keeps the cache, and spoils no later sync', async (_, edit) => {
  const world = await worldWithDue([1]);
  const before = cacheOf(world);
  world.intercept = tampering(/subjects/, edit);
  await world.app.syncing.downloadAgain();
  expect(statusOf(world).problem).toBe('unreachable');
  expect(cacheOf(world)).toEqual(before);

  world.intercept = (_url, _request, answer) => answer();
  await world.sync();
  expect(statusOf(world).problem).toBeNull();
});

describe('one malformed record', () => {
  const spoiling = (address: RegExp, subjectId: number) =>
    tampering(address, json => {
      const record = json.data.find((one: any) => (one.data.subject_id ?? one.id) === subjectId);
      if (record) record.data = { subject_id: subjectId };
    });

  test.each([/subjects/, /assignments/, /review_statistics/])(
    'in %s holds up nothing else, and is fetched once it can be read',
    async address => {
      const world = createWorld({ pageSize: 10 });
      world.account.arrange({ due: [1, 2, 3], clearOthers: true });
      world.intercept = spoiling(address, 2);
      await world.connect();
      expect(statusOf(world).problem).toBeNull();
      expect(await dueIn(world)).toEqual(expect.arrayContaining([1, 3]));

      world.account.review(1);
      await world.launch();
      expect(await dueIn(world)).not.toContain(1);

      world.intercept = (_url, _request, answer) => answer();
      await world.clock.advance(MINUTE);
      await world.sync();
      await expectCacheToBeCurrent(world);
      world.requests.length = 0;
      await world.sync();
      expect(world.requests).toHaveLength(8);
    },
  );

  test('leaves the cached one in place', async () => {
    const world = await worldWithDue([1, 2]);
    const before = cacheOf(world);
    world.intercept = spoiling(/subjects|assignments/, 2);
    await world.app.syncing.downloadAgain();
    expect(cacheOf(world)).toEqual(before);
  });

  test('is not taken for a missing one, when a result depends on it', async () => {
    const world = await worldWithDue([1]);
    await reviewOffline(world);
    world.intercept = spoiling(/assignments/, 1);
    await world.sync();
    expect(await logOf(world)).toMatchObject({ refused: [], waiting: [{ what: 'review' }] });
  });
});

test('new fields and new kinds of record are passed over', async () => {
  const world = createWorld();
  world.account.arrange({ due: [1] });
  world.intercept = tampering(/./, json => {
    json.novelty = json.data.novelty = true;
    if (Array.isArray(json.data)) json.data.push({ id: 999_999_999, object: 'grammar', data: {} });
  });
  await world.connect();
  expect(statusOf(world).problem).toBeNull();
  expect(rowsOf(world, 'SELECT id FROM subjects')).toHaveLength(45);
  await expectCacheToBeCurrent(world);
});
