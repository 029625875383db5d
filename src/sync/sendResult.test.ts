import { answer, finishSession, moveOn } from '../../testing/studying';
import { createWorld, type World } from '../../testing/world';
import { DAY, HOUR, MINUTE } from '../domain/time';
import { startReviews } from '../state/sessions';
import { outcomesQuery } from '../state/summary';

const RADICAL = 1;

async function withOneDue() {
  const world = createWorld();
  world.account.arrange({ due: [RADICAL], clearOthers: true });
  await world.connect();
  return world;
}

async function reviewOffline(world: World) {
  world.online = false;
  await startReviews(world.app);
  await finishSession(world.app);
  await world.clock.idle();
  world.online = true;
}

function holiday({ account, clock }: World) {
  account.startVacation();
  clock.jump(DAY);
  account.endVacation();
}

/** Syncs once, with the replies to some requests lost. */
async function syncLosing(world: World, pattern: RegExp) {
  world.intercept = async (url, _request, serve) => {
    const reply = await serve();
    if (pattern.test(url)) throw new TypeError('Network request failed');
    return reply;
  };
  await world.sync();
}

const senders = (world: World) =>
  world.account.ledger().map(({ sender }) => (sender === 'website' ? sender : 'app'));
const outcome = async (world: World) =>
  (await outcomesQuery.load(world.app, [RADICAL])).get(RADICAL);

test('a result whose reply was lost is not sent again', async () => {
  const world = await withOneDue();
  await reviewOffline(world);
  await syncLosing(world, /reviews/);
  world.clock.jump(DAY);
  await syncLosing(world, /nothing/);
  expect(world.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  expect(await outcome(world)).toMatchObject({ cause: 'earlier-upload', stage: 2 });
});

/** An unsent review, asked while the cached statistics lacked the review before it. */
async function withStatisticsBehind() {
  const world = await withOneDue();
  await reviewOffline(world);
  world.clock.jump(DAY);
  // The late upload makes the item due again at once, and only its assignment reaches the cache.
  await syncLosing(world, /reviews/);
  await syncLosing(world, /user/);
  await reviewOffline(world);
  return world;
}

test('a vacation does not pass for a review when the cached statistics are behind', async () => {
  const world = await withStatisticsBehind();
  holiday(world);

  await syncLosing(world, /nothing/);
  expect(senders(world)).toEqual(['app', 'app']);
});

test('a review elsewhere does not pass for a vacation when the cached statistics are ahead', async () => {
  const world = await withOneDue();
  world.clock.jump(MINUTE);
  // A miss at stage 1 leaves the stage as it is.
  world.account.review(RADICAL, 1);
  await syncLosing(world, /assignments/);
  await reviewOffline(world);
  world.clock.jump(DAY);

  await syncLosing(world, /nothing/);
  expect(senders(world)).toEqual(['website']);
  expect(await outcome(world)).toMatchObject({ status: 'recorded' });
});

test('a result is checked anew if the device slept just before sending it', async () => {
  const world = await withOneDue();
  await startReviews(world.app);
  world.afterWrite = ([first]) => {
    if (!first?.sql.includes('SET attempts')) return;
    world.afterWrite = () => {};
    world.account.review(RADICAL);
    world.clock.jump(10 * HOUR);
  };
  await finishSession(world.app);

  await world.sync();
  expect(senders(world)).toEqual(['website']);
  expect(await outcome(world)).toMatchObject({ cause: 'elsewhere' });
});

test('a review elsewhere in the same second as a late upload does not pass for a vacation', async () => {
  const world = await withOneDue();
  world.online = false;
  await startReviews(world.app);
  await answer(world.app, 'wrong');
  await moveOn(world.app);
  await finishSession(world.app);
  await world.clock.idle();
  world.clock.jump(DAY);
  world.online = true;
  await world.sync();
  world.account.review(RADICAL, 1);
  await reviewOffline(world);
  world.clock.jump(DAY);

  await world.sync();
  expect(senders(world)).toEqual(['app', 'website']);
});

test('retiring a subject does not pass for a review of it', async () => {
  const world = await withStatisticsBehind();
  world.clock.jump(MINUTE);
  world.standIn.editSubject(RADICAL, { hidden_at: new Date(world.clock.now()).toISOString() });
  holiday(world);

  await syncLosing(world, /nothing/);
  expect(await outcome(world)).toMatchObject({ cause: 'retired' });
});

describe('a result that is refused while an earlier send may be on its way', () => {
  async function withStray() {
    const world = await withOneDue();
    const strays: (() => Promise<Response>)[] = [];
    world.intercept = async (_url, { method }, serve) => {
      if (method === 'GET') return serve();
      if (strays.push(serve) === 1) throw new TypeError('Network request failed');
      return Response.json({ error: 'Record invalid' }, { status: 422 });
    };
    await startReviews(world.app);
    await finishSession(world.app);
    await world.clock.advance(MINUTE / 2);
    expect(strays).toHaveLength(3);
    return { world, land: strays[0]! };
  }

  test('is listed as recorded if that send lands', async () => {
    const { world, land } = await withStray();
    await land();
    await world.clock.advance(5 * MINUTE);
    expect(await outcome(world)).toMatchObject({ cause: 'earlier-upload' });
  });

  test('is listed as refused if it does not', async () => {
    const { world } = await withStray();
    await world.clock.advance(5 * MINUTE);
    expect(await outcome(world)).toMatchObject({ cause: 'unexplained' });
  });
});

test('an out-of-date card is not asked again while its send may yet take the next review', async () => {
  const world = await withOneDue();
  world.account.review(RADICAL);
  world.clock.jump(DAY);
  let land = async () => {};
  world.intercept = async (_url, { method }, serve) => {
    if (method === 'GET') return serve();
    land = async () => void (await serve());
    throw new TypeError('Network request failed');
  };
  await startReviews(world.app);
  await finishSession(world.app);
  await world.clock.advance(MINUTE / 2);
  expect(await startReviews(world.app)).toMatchObject({ started: false });

  await land();
  await world.clock.advance(5 * MINUTE);
  expect(await outcome(world)).toMatchObject({ cause: 'earlier-upload', stage: 3 });
});
