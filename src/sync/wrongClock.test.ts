import { finishSession } from '../../testing/studying';
import {
  dueIn,
  expectCacheToBeCurrent,
  hidingHeaders,
  logOf,
  reviewOffline,
} from '../../testing/syncScenes';
import { createWorld } from '../../testing/world';
import { HOUR, MINUTE } from '../domain/time';
import { startLessonQuiz, startReviews } from '../state/sessions';

const NEXT_HOUR = Date.UTC(2027, 0, 6, 10);
const MINUTES_OUT = [-540, -45, -3, 3, 45, 540];

describe.each(['a phone', 'a browser that hides headers'])('on %s', device => {
  /** At 9:20 the first three subjects are due, the fourth comes at 10:00, and the fifth is a lesson. */
  async function connected(minutesOut: number) {
    const world = createWorld({ rateLimit: Infinity });
    world.account.arrange({
      due: [1, 2, 3],
      items: [{ subjectId: 4, availableAt: NEXT_HOUR }],
      lessons: [5],
      clearOthers: true,
    });
    world.skew = minutesOut * MINUTE;
    if (device !== 'a phone') world.intercept = hidingHeaders;
    await world.connect();
    return world;
  }

  test.each(MINUTES_OUT)('a clock %d minutes out loses no update and no result', async out => {
    const world = await connected(out);
    await world.clock.advance(MINUTE);
    world.account.review(1);
    world.account.setSynonyms(2, ['elsewhere']);
    await world.sync();
    await expectCacheToBeCurrent(world);

    await startReviews(world.app);
    await finishSession(world.app);
    await startLessonQuiz(world.app, [5], []);
    await finishSession(world.app);
    await world.clock.idle();
    world.clock.jump(2.5 * HOUR);
    await reviewOffline(world);
    await world.sync();
    expect(await logOf(world)).toMatchObject({ waiting: [], refused: [], recorded: [] });
    expect(
      world.account
        .ledger()
        .map(entry => entry.subjectId)
        .sort(),
    ).toEqual([1, 2, 3, 4, 5, 5]);
    await expectCacheToBeCurrent(world);
  });

  test.each([-540, -3, 3, 120, 540])(
    'with a clock %d minutes out, what is due is right, also after a start with no network',
    async out => {
      const world = await connected(out);
      expect(await dueIn(world)).toEqual([1, 2, 3]);
      world.online = false;
      await world.launch();
      expect(await dueIn(world)).toEqual([1, 2, 3]);
      world.clock.jump(HOUR);
      expect(await dueIn(world)).toEqual([1, 2, 3, 4]);
    },
  );

  test.each(MINUTES_OUT)('a clock put %d minutes out while offline loses no result', async out => {
    const world = await connected(0);
    await startReviews(world.app);
    world.online = false;
    world.skew = out * MINUTE;
    await finishSession(world.app);
    // A fast clock offers what is not due yet.
    await reviewOffline(world);
    const answered = (await logOf(world)).waiting.length;
    expect(answered).toBe(out >= 45 ? 4 : 3);

    await world.sync();
    expect(world.account.ledger()).toHaveLength(3);
    await world.clock.advance(HOUR);
    expect(await logOf(world)).toMatchObject({ waiting: [], refused: [], recorded: [] });
    expect(world.account.ledger()).toHaveLength(answered);
  });
});
