import { finishSession } from '../../testing/studying';
import { createWorld, type World } from '../../testing/world';
import { MINUTE } from '../domain/time';
import { startReviews } from '../state/sessions';

const RADICAL = 1;

async function withOneDue() {
  const world = createWorld();
  world.account.arrange({ due: [RADICAL], clearOthers: true });
  await world.connect();
  return world;
}

const problem = (world: World) => world.app.syncing.store.getState().problem;

test('a sync asked for while a failing one is ending runs at once', async () => {
  const world = await withOneDue();
  world.account.review(RADICAL);
  world.intercept = async () => {
    world.intercept = (_url, _request, serve) => serve();
    void world.app.syncing.sync();
    throw new TypeError('Network request failed');
  };
  await world.sync();
  expect(problem(world)).toBeNull();
  expect(await startReviews(world.app)).toMatchObject({ started: false });
});

test('a run that fails after first finding nothing to send is tried again', async () => {
  const world = await withOneDue();
  const { storage, syncing } = world.app;
  const { read } = storage;
  let isFirst = true;
  // The second round is asked for during the first one's last look at the outbox.
  storage.read = (sql, ...params) => {
    if (isFirst && sql.startsWith('SELECT 1 FROM outbox')) {
      isFirst = false;
      world.online = false;
      void syncing.sync();
    }
    return read(sql, ...params);
  };
  await world.sync();
  expect(problem(world)).toBe('unreachable');

  world.online = true;
  await world.clock.advance(MINUTE);
  expect(problem(world)).toBeNull();
});

test.each([
  ['downloading again', (world: World) => world.app.syncing.downloadAgain()],
  ['signing out', (world: World) => world.app.account.signOut()],
])('unsent work is still retried after %s has failed', async (_, act) => {
  const world = await withOneDue();
  world.online = false;
  await startReviews(world.app);
  await finishSession(world.app);
  world.beforeWrite = () => {
    throw new Error('disk full');
  };
  await expect(act(world)).rejects.toThrow('disk full');

  world.beforeWrite = () => {};
  world.online = true;
  await world.clock.advance(MINUTE);
  expect(world.account.ledger()).toHaveLength(1);
});
