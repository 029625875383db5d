import { answer, finishSession, moveOn, onScreen } from '../../../testing/studying';
import { createWorld, type World } from '../../../testing/world';
import { everything } from '../../domain/session/reviewSetup';
import { DAY } from '../../domain/time';
import { resumableQuery, resumeSession, startLessonQuiz, startReviews } from '../sessions';

const RADICAL = 1;
const KANJI = 4;
const WORD = 9;
const KANA_WORD = 15;
const IMAGE_RADICAL = 18;

async function reviewing(due: number[]) {
  const world = createWorld();
  world.account.arrange({ due, clearOthers: true });
  await startReviews(await world.connect());
  return world;
}

async function uploaded(world: World) {
  await world.clock.idle();
  return world.account
    .ledger()
    .map((entry: any) => [entry.subjectId, entry.wrongMeaning, entry.wrongReading]);
}
const state = (world: World) => world.app.quiz.store.getState();
const history = (world: World) => world.connection.selectValues('SELECT verdict FROM answers');
const submitTypo = (world: World) =>
  world.app.quiz.submit(state(world).turn, `${onScreen(world.app)!.right}x`);

test('each finished item reaches the service once, with its own misses', async () => {
  const world = await reviewing([RADICAL, KANJI, WORD, KANA_WORD]);
  const missed = await answer(world.app, 'wrong');
  await moveOn(world.app);
  await finishSession(world.app);

  const sent = await uploaded(world);
  expect(sent).toHaveLength(4);
  expect(sent.filter(([, meaning, reading]) => meaning + reading > 0)).toEqual([
    [
      missed.subjectId,
      Number(missed.question === 'meaning'),
      Number(missed.question === 'reading'),
    ],
  ]);
  expect(await startReviews(world.app)).toMatchObject({ started: false });
});

test('undo takes a miss out of the result, the history and its totals', async () => {
  const world = await reviewing([RADICAL]);
  await answer(world.app, 'wrong');
  await world.app.quiz.undo(state(world).turn);
  await finishSession(world.app);

  expect(await uploaded(world)).toEqual([[RADICAL, 0, 0]]);
  expect(history(world)).toEqual(['correct']);
  expect(
    world.connection.selectArrays(
      'SELECT right_answers, wrong_answers, clean_items FROM study_slots',
    ),
  ).toEqual([[1, 0, 1]]);
});

test('a miss, a skip and then the right answer uploads the miss', async () => {
  const world = await reviewing([RADICAL, KANA_WORD]);
  const { subjectId } = await answer(world.app, 'wrong');
  await moveOn(world.app);
  await world.app.quiz.skip(state(world).turn);
  expect(onScreen(world.app)!.subjectId).toBe(subjectId);
  await world.app.quiz.skip(state(world).turn);
  await finishSession(world.app);
  expect(await uploaded(world)).toContainEqual([subjectId, 1, 0]);
});

test('a double submit counts once, and an action meant for an earlier card does nothing', async () => {
  const world = await reviewing([RADICAL, KANA_WORD]);
  const { quiz } = world.app;
  const { turn, wrong } = onScreen(world.app)!;
  await Promise.all([quiz.submit(turn, wrong), quiz.submit(turn, wrong)]);
  await Promise.all([quiz.moveOn(turn), quiz.moveOn(turn)]);
  const next = state(world);
  await Promise.all([quiz.submit(turn, wrong), quiz.skip(turn), quiz.grade(turn, false)]);
  expect(state(world)).toBe(next);
  expect(history(world)).toEqual(['wrong']);
});

test('the reading typed at the meaning prompt counts for nothing, and is still asked', async () => {
  const world = await reviewing([WORD]);
  const asked: string[] = [];
  while (onScreen(world.app)) {
    if (onScreen(world.app)!.question === 'meaning') {
      await world.app.quiz.submit(state(world).turn, state(world).item!.subject.primaryReading!);
      expect(state(world).feedback!.verdict.verdict).toBe('retry');
    }
    asked.push((await answer(world.app)).question);
    await moveOn(world.app);
  }
  expect(asked.sort()).toEqual(['meaning', 'reading']);
  expect(await uploaded(world)).toEqual([[WORD, 0, 0]]);
});

describe('a near miss that finishes an item', () => {
  test.each([
    ['moves on', (world: World) => moveOn(world.app)],
    ['leaves', (world: World) => world.app.quiz.leave()],
    ['relaunches', (world: World) => world.launch()],
  ])('is held until the learner %s', async (_, release) => {
    const world = await reviewing([RADICAL]);
    await submitTypo(world);
    await world.sync();
    expect(await uploaded(world)).toEqual([]);
    await release(world);
    expect(await uploaded(world)).toEqual([[RADICAL, 0, 0]]);
  });

  test('can be counted as wrong before it is sent', async () => {
    const world = await reviewing([RADICAL]);
    await submitTypo(world);
    await world.app.quiz.countAsWrong(state(world).turn);
    await moveOn(world.app);
    await finishSession(world.app);
    expect(await uploaded(world)).toEqual([[RADICAL, 1, 0]]);
    expect(history(world)).toEqual(['wrong', 'correct']);
  });
});

test('an answer that cannot be written is taken back and reported, and can be given again', async () => {
  const world = await reviewing([RADICAL]);
  world.beforeWrite = () => {
    throw new Error('database or disk is full');
  };
  await answer(world.app);
  expect(state(world)).toMatchObject({ saveFailed: true, feedback: null, session: { mark: null } });
  expect(await uploaded(world)).toEqual([]);

  world.beforeWrite = () => {};
  await finishSession(world.app);
  expect(await uploaded(world)).toEqual([[RADICAL, 0, 0]]);
});

describe('after a kill', () => {
  test('the session resumes with its misses, less what is no longer due', async () => {
    const world = await reviewing([1, 2, 3]);
    const missed = await answer(world.app, 'wrong');
    const [elsewhere, untouched] = [1, 2, 3].filter(id => id !== missed.subjectId);
    world.account.review(elsewhere);

    const app = await world.launch();
    expect(await resumableQuery.load(app, 'review')).toBe(2);
    await resumeSession(app, 'review');
    await finishSession(app);
    expect((await uploaded(world)).slice(1)).toEqual([
      [untouched, 0, 0],
      [missed.subjectId, 1, 0],
    ]);
    expect(await resumableQuery.load(app, 'review')).toBe(0);
  });

  test.each([
    ['follow an item into a new session', false, 1],
    ['are dropped once it has been reviewed elsewhere', true, 0],
  ])('misses %s', async (_, reviewedElsewhere, wrongMeaning) => {
    const world = await reviewing([RADICAL]);
    await answer(world.app, 'wrong');
    if (reviewedElsewhere) world.account.review(RADICAL);
    world.clock.jump(DAY);
    await startReviews(await world.launch());
    await finishSession(world.app);
    expect((await uploaded(world)).at(-1)).toEqual([RADICAL, wrongMeaning, 0]);
  });
});

test('a radical whose image cannot be had is held back, and asked once it can', async () => {
  const world = await reviewing([RADICAL, IMAGE_RADICAL]);
  world.cachedFiles.clear();
  world.online = false;
  expect(await startReviews(world.app)).toEqual({ started: true, heldBack: 1 });
  expect(state(world).session!.plan.cards.map(card => card.subjectId)).toEqual([RADICAL]);
  world.online = true;
  expect(await startReviews(world.app)).toEqual({ started: true, heldBack: 0 });
});

test('an item that the course retires during a session is passed over', async () => {
  const world = await reviewing([1, 2]);
  const first = await answer(world.app);
  world.standIn.editSubject(3 - first.subjectId, { hidden_at: '2027-01-06T09:00:00.000000Z' });
  await world.sync();
  await moveOn(world.app);
  expect(onScreen(world.app)).toBeNull();
});

test('a lesson batch is started only once all of it is answered, and its misses are not sent', async () => {
  const world = createWorld();
  const app = await world.connect();
  await startLessonQuiz(app, [1, 2], []);
  await answer(app, 'wrong');
  await moveOn(app);
  await answer(app);
  await moveOn(app);
  expect(await uploaded(world)).toEqual([]);
  await finishSession(app);
  await world.clock.idle();
  expect(world.account.ledger().map(entry => entry.kind)).toEqual(['start', 'start']);
  expect([1, 2].map(id => world.account.assignment(id)!.data.srs_stage)).toEqual([1, 1]);
});

test('a lesson quiz left half-way keeps what it finished when the rest is started elsewhere', async () => {
  const world = createWorld();
  const app = await world.connect();
  await startLessonQuiz(app, [1, 2], []);
  const { subjectId } = await answer(app);
  await app.quiz.leave();
  await world.sync();
  expect(await uploaded(world)).toEqual([]);

  world.account.startLesson(3 - subjectId);
  await world.sync();
  await world.sync();
  expect((await uploaded(world)).map(([id]) => id)).toEqual([3 - subjectId, subjectId]);
});

test('a radical that the filter leaves out is not reported as held back', async () => {
  const world = await reviewing([KANJI, IMAGE_RADICAL]);
  world.cachedFiles.clear();
  world.online = false;
  const kanjiOnly = { ...everything('random'), kinds: ['kanji' as const] };
  expect(await startReviews(world.app, kanjiOnly)).toEqual({ started: true, heldBack: 0 });
  await answer(world.app);
  expect(await resumeSession(world.app, 'review')).toEqual({ started: true, heldBack: 0 });
});

test('signing out as such a quiz is being finished leaves no work for the next account', async () => {
  const world = createWorld();
  const app = await world.connect();
  await startLessonQuiz(app, [1, 2], []);
  world.account.startLesson(3 - (await answer(app)).subjectId);
  await app.quiz.leave();
  // A slow read of the lessons, which the sign-out would otherwise overtake.
  const { list } = app.storage;
  app.storage.list = async (...query) => {
    const rows = await list<any>(...query);
    await new Promise<void>(end => world.clock.after(10, end));
    return rows;
  };
  const signedOut = new Promise(resolve => {
    const stop = app.storage.watch(['synced'], () => {
      stop();
      resolve(app.account.signOut());
    });
  });
  void app.syncing.sync();
  await world.clock.until(signedOut);
  await world.clock.advance(1000);
  expect(world.connection.selectValue('SELECT count(*) FROM outbox')).toBe(0);
});
