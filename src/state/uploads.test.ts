import { finishSession } from '../../testing/studying';
import { createWorld, type World, type WorldOptions } from '../../testing/world';
import { smallCourse } from '../../stand-in/smallCourse';
import { SECOND } from '../domain/time';
import { startReviews } from './sessions';
import {
  acknowledgeRefusals,
  uploadCountsQuery,
  uploadLogQuery,
  uploadThenSignOut,
} from './uploads';

async function withUnsent(count: number, options: WorldOptions = {}) {
  const world = createWorld({ subjects: smallCourse({ levels: 1, radicals: count }), ...options });
  const due = Array.from({ length: count }, (_, index) => index + 1);
  world.account.arrange({ due, clearOthers: true });
  await world.connect();
  world.online = false;
  await startReviews(world.app);
  await finishSession(world.app);
  await world.clock.advance(SECOND);
  world.online = true;
  return world;
}

const signOut = (world: World, signal = new AbortController().signal) =>
  world.clock.until(uploadThenSignOut(world.app, signal));
const retire = (world: World, id: number) =>
  world.standIn.editSubject(id, { hidden_at: new Date(world.clock.now()).toISOString() });

test('each piece of work is listed by what became of it, a retired item without its content', async () => {
  const world = await withUnsent(3);
  expect((await uploadLogQuery.load(world.app)).waiting).toMatchObject(
    Array(3).fill({ what: 'review', outcome: null }),
  );
  world.account.review(1);
  retire(world, 2);
  await world.sync();
  expect(await uploadLogQuery.load(world.app)).toMatchObject({
    waiting: [],
    recorded: [{ subject: { id: 1 }, outcome: { cause: 'elsewhere' } }],
    refused: [{ subject: null, outcome: { cause: 'retired' } }],
    accepted: [{ subject: { id: 3 }, outcome: { stage: 2 } }],
  });

  expect((await uploadCountsQuery.load(world.app)).unseenRefusals).toBe(1);
  acknowledgeRefusals(world.app);
  await world.clock.idle();
  expect((await uploadCountsQuery.load(world.app)).unseenRefusals).toBe(0);
  expect((await uploadLogQuery.load(world.app)).refused).toHaveLength(1);
});

test('progress through a backlog outlasts a relaunch', async () => {
  const world = await withUnsent(100);
  void world.app.syncing.sync();
  await world.clock.idle();
  world.online = false;
  await world.launch();
  const sent = world.account.ledger().length;
  expect(sent).toBeGreaterThan(0);
  expect(sent).toBeLessThan(100);
  expect(await uploadCountsQuery.load(world.app)).toMatchObject({ sent, results: 100 - sent });
});

describe('uploading before signing out', () => {
  test('waits out the rate limit, and signs out once everything went', async () => {
    const world = await withUnsent(100);
    expect(await signOut(world)).toBe('signed-out');
    expect(world.account.ledger()).toHaveLength(100);
    expect(world.token).toBeNull();
  });

  test.each([
    { name: 'offline', spoil: (world: World) => void (world.online = false) },
    { name: 'on vacation', spoil: (world: World) => world.account.startVacation() },
    { name: 'with a read-only token', spoil() {}, account: { permissions: [] } },
  ])('keeps everything $name', async ({ spoil, account }) => {
    const world = await withUnsent(3, { account });
    spoil(world);
    expect(await signOut(world)).toBe('unsent');
    expect((await uploadCountsQuery.load(world.app)).results).toBe(3);
    expect(world.token).toBe(world.account.token);
  });

  test('stops to show a refusal', async () => {
    const world = await withUnsent(2);
    retire(world, 1);
    expect(await signOut(world)).toBe('refused');
    expect(world.token).toBe(world.account.token);
  });

  test('can be called off, and the upload still ends', async () => {
    const world = await withUnsent(2);
    const learner = new AbortController();
    const ending = signOut(world, learner.signal);
    learner.abort();
    expect(await ending).toBe('called-off');
    expect(world.account.ledger()).toHaveLength(2);
    expect(world.token).toBe(world.account.token);
  });
});
