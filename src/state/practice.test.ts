import { answer, finishSession, moveOn, onScreen } from '../../testing/studying';
import { createWorld, type World } from '../../testing/world';
import type { Arrangement } from '../../stand-in/accounts/arrange';
import { smallCourse } from '../../stand-in/smallCourse';
import { WAYS } from '../domain/practice/plan';
import { countOf, sizeOf, type PracticeSet } from '../domain/practice/sets';
import { DAY, HOUR } from '../domain/time';
import { readSlots } from '../storage/forecast';
import { likelyDateQuery, workloadQuery } from './forecast';
import { setSizesQuery, startPractice, waysQuery, type PracticeSetup } from './practice';
import { resumableQuery, resumeSession, startLessonQuiz, startReviews } from './sessions';

// Level 1 of the small course is radicals 1 to 3, kanji 4 to 8, words 9 to 14 and a kana word.
const RADICAL = 1;
const KANJI = 4;
const WORD = 9;
const WORDS = [9, 10, 11, 12, 13, 14];
const KANA_WORD = 15;
const LEVEL_2_KANJI = 19;

const START = Date.UTC(2027, 0, 6, 9, 0);
const MISS = { wrongMeaning: 1, wrongReading: 0 };
const HIT = { wrongMeaning: 0, wrongReading: 0 };

const resting = (...ids: number[]) =>
  ids.map(subjectId => ({ subjectId, stage: 5, availableAt: START + 20 * DAY }));
const burned = (...ids: number[]) => ids.map(subjectId => ({ subjectId, stage: 9 }));
const chosen = (...subjectIds: number[]): PracticeSet => ({
  name: 'chosen',
  title: 'Mine',
  subjectIds,
});

async function worldWith(arrangement: Arrangement, edit?: (data: (id: number) => any) => void) {
  const subjects = smallCourse();
  const data = (id: number): any => subjects.find(subject => subject.id === id)!.data;
  // The course's own are made up, and have no stroke data.
  data(KANJI).characters = '木';
  edit?.(data);
  const world = createWorld({ subjects, start: START });
  world.account.arrange({ clearOthers: true, ...arrangement });
  await world.connect();
  await world.clock.idle();
  return world;
}

const state = (world: World) => world.app.quiz.store.getState();
const planned = (world: World) => state(world).session!.plan.cards.map(card => card.subjectId);
const sorted = (ids: number[]) => [...ids].sort((a, b) => a - b);

const start = (world: World, set: PracticeSet, setup?: Partial<PracticeSetup>) =>
  world.clock.until(
    startPractice(world.app, { set, includeDue: false, way: 'review', size: 20, ...setup }),
  );

/** What a session on the set would ask, which its count must foretell. */
async function asked(world: World, set: PracticeSet, includeDue = false) {
  const sizes = await setSizesQuery.load(world.app, set.name === 'chosen' ? set.subjectIds : []);
  const { started } = await start(world, set, { includeDue });
  const ids = started ? sorted(planned(world)) : [];
  expect(countOf(sizeOf(set, sizes), includeDue)).toBe(ids.length);
  await world.app.quiz.leave();
  return ids;
}

async function say(world: World, text: string) {
  await world.app.quiz.submit(state(world).turn, text);
  return state(world).feedback!.verdict;
}

describe('sets', () => {
  test('chosen items are asked even when due or not yet taught', async () => {
    const world = await worldWith({ due: [KANJI] });
    expect(await asked(world, chosen(KANJI, WORD, 9999))).toEqual([KANJI, WORD]);
  });

  test('a miss in a review is a recent mistake for 24 hours, and one in practice is not', async () => {
    const world = await worldWith({ due: [KANJI, WORD], items: resting(RADICAL) });
    await startReviews(world.app);
    const { subjectId } = await answer(world.app, 'wrong');
    await moveOn(world.app);
    await finishSession(world.app);
    await start(world, chosen(RADICAL));
    await answer(world.app, 'wrong');

    world.clock.jump(DAY - 1000);
    expect(await asked(world, { name: 'mistakes' }, true)).toEqual([subjectId]);
    world.clock.jump(1000);
    expect(await asked(world, { name: 'mistakes' }, true)).toEqual([]);
  });

  test('a lesson is recent from the moment it is done, sent or not, for three days', async () => {
    const world = await worldWith({ lessons: [RADICAL, KANJI] });
    world.online = false;
    await startLessonQuiz(world.app, [KANJI], []);
    await finishSession(world.app);
    expect(await asked(world, { name: 'lessons' })).toEqual([KANJI]);

    world.online = true;
    await world.clock.idle();
    await world.sync();
    expect(world.account.ledger()).toHaveLength(1);
    expect(await asked(world, { name: 'lessons' }, true)).toEqual([KANJI]);
    world.clock.jump(3 * DAY + HOUR);
    expect(await asked(world, { name: 'lessons' }, true)).toEqual([]);
  });

  test('leeches come from the service’s statistics, and a run of hits or a burn frees one', async () => {
    const thrice = [MISS, MISS, MISS];
    const histories = {
      4: thrice,
      5: [{ wrongMeaning: 0, wrongReading: 4 }, HIT],
      6: [MISS, MISS],
      7: [...thrice, HIT, HIT],
    };
    const items = resting(4, 5, 6, 7).map(item => ({
      ...item,
      history: histories[item.subjectId],
    }));
    const world = await worldWith({
      items: [...items, { subjectId: 8, stage: 9, history: thrice }],
    });
    expect(await asked(world, { name: 'leeches' })).toEqual([4, 5]);
  });

  test('both items of a mix-up are asked, before any other pair', async () => {
    const pairs = [[4, 7], [5, 8]]; // prettier-ignore
    const world = await worldWith({ items: resting(4, 5, 6, 7, 8) }, data => {
      for (const [one, other] of pairs) data(one).visually_similar_subject_ids = [other];
    });
    for (const [one, other] of pairs) {
      await start(world, chosen(one), { way: 'review' });
      while (onScreen(world.app)!.question !== 'meaning') {
        await answer(world.app);
        await moveOn(world.app);
      }
      await say(world, (world.standIn.subject(other) as any).data.meanings[0].meaning);
    }
    expect(await asked(world, { name: 'mixUps' })).toEqual([4, 5, 7, 8]);

    await start(world, { name: 'mixUps' });
    const order: number[] = [];
    while (onScreen(world.app)) {
      order.push((await answer(world.app)).subjectId);
      await moveOn(world.app);
    }
    expect(sorted(order.slice(0, 4))).toEqual([4, 4, 7, 7]);
    expect(sorted(order.slice(4))).toEqual([5, 5, 8, 8]);
  });

  test('one session after another works through the burned items', async () => {
    const world = await worldWith({ items: [...burned(...WORDS), ...resting(KANJI)] });
    expect(await asked(world, { name: 'burned' })).toEqual(WORDS);
    const met: number[] = [];
    for (let session = 0; session < 2; session++) {
      await start(world, { name: 'burned' }, { size: 3 });
      met.push(...planned(world));
      await finishSession(world.app);
    }
    expect(sorted(met)).toEqual(WORDS);
  });

  test('a level holds what has been learned on it, within the subscription', async () => {
    const world = await worldWith({ items: resting(KANJI, LEVEL_2_KANJI), lessons: [WORD] });
    expect(await asked(world, { name: 'level', level: 1 })).toEqual([KANJI]);
    expect(await asked(world, { name: 'level', level: 2 })).toEqual([LEVEL_2_KANJI]);
    expect(await asked(world, { name: 'level', level: 3 })).toEqual([]);
    world.account.setSubscription(1);
    await world.sync();
    expect(await asked(world, { name: 'level', level: 2 })).toEqual([]);
  });

  test('what is due within three hours is left out and counted, unless asked for', async () => {
    const items = [-1, 3, 4].map((hours, at) => ({
      subjectId: KANJI + at,
      availableAt: START + hours * HOUR,
    }));
    const world = await worldWith({ items });
    const level: PracticeSet = { name: 'level', level: 1 };
    expect(sizeOf(level, await setSizesQuery.load(world.app, []))).toEqual({ all: 3, dueSoon: 2 });
    expect(await asked(world, level)).toEqual([6]);
    expect(await asked(world, level, true)).toEqual([4, 5, 6]);
  });
});

describe('ways', () => {
  test('each asks the items that it suits, and counts them', async () => {
    const world = await worldWith({}, data => {
      data(5).characters = '𪚥';
      data(10).pronunciation_audios = [];
    });
    const set = chosen(RADICAL, KANJI, 5, WORD, 10, KANA_WORD);
    const cards = {};
    for (const way of WAYS) {
      await start(world, set, { way });
      const { plan } = state(world).session!;
      cards[way] = Object.fromEntries(plan.cards.map(c => [c.subjectId, [...c.questions].sort()]));
    }
    const both = ['meaning', 'reading'];
    expect(cards).toEqual({
      review: { 1: ['meaning'], 4: both, 5: both, 9: both, 10: both, 15: ['meaning'] },
      listening: { 9: ['listening'], 15: ['listening'] },
      reverse: { 9: ['reverse'], 10: ['reverse'] },
      writing: { 4: ['writing'] },
    });
    expect(await waysQuery.load(world.app, set, false)).toEqual({
      review: 6,
      listening: 2,
      reverse: 2,
      writing: 1,
    });
  });

  test('by ear, a homophone’s meaning is a retry and another word’s is a miss', async () => {
    const world = await worldWith({ items: resting(...WORDS) }, data => {
      data(10).readings = data(WORD).readings;
    });
    const meaningOf = (id: number) => (world.standIn.subject(id) as any).data.meanings[0].meaning;
    await start(world, chosen(WORD), { way: 'listening' });
    expect(await say(world, meaningOf(10))).toMatchObject({ verdict: 'retry', rule: 'homophone' });
    expect(await say(world, meaningOf(11))).toMatchObject({ verdict: 'wrong' });
    await moveOn(world.app);
    expect(await say(world, meaningOf(WORD))).toMatchObject({ verdict: 'correct' });
  });

  test('from English, a learned word of the same meaning is a retry and an unlearned one a miss', async () => {
    const world = await worldWith({ items: resting(WORD, 10) }, data => {
      data(10).meanings = data(11).meanings = data(WORD).meanings;
    });
    const readingOf = (id: number) => (world.standIn.subject(id) as any).data.readings[0].reading;
    await start(world, chosen(WORD), { way: 'reverse' });
    expect(await say(world, readingOf(10))).toMatchObject({ rule: 'wordOfSameMeaning' });
    expect(await say(world, readingOf(11))).toMatchObject({ verdict: 'wrong' });
    await moveOn(world.app);
    expect(await say(world, readingOf(WORD))).toMatchObject({ verdict: 'correct' });
  });

  describe('by ear, without the network', () => {
    const byEar = (world: World, size: number) =>
      start(world, { name: 'burned' }, { way: 'listening', size });

    /** The words with a cached recording are those asked last, and so are last in turn. */
    async function havingHeard(...ids: number[]) {
      const world = await worldWith({ items: burned(...WORDS) });
      await start(world, chosen(...ids), { way: 'listening' });
      await finishSession(world.app);
      world.online = false;
      return world;
    }

    test('only cached words are asked, from anywhere in the set', async () => {
      const world = await havingHeard(13, 14);
      expect(await byEar(world, 3)).toMatchObject({ started: true, unheard: 1 });
      expect(sorted(planned(world))).toEqual([13, 14]);
    });

    test('nothing starts when nothing is cached', async () => {
      expect(await byEar(await havingHeard(), 5)).toMatchObject({ started: false, unheard: 5 });
    });

    test('downloads that hang do not hold up the start', async () => {
      const world = await havingHeard(13, 14);
      world.app.device.files.recording = url =>
        world.cachedFiles.has(url) ? Promise.resolve(url) : new Promise(() => {});
      const before = world.clock.now();
      await byEar(world, 2);
      expect(sorted(planned(world))).toEqual([13, 14]);
      expect(world.clock.now() - before).toBeLessThanOrEqual(1500);
    });
  });
});

describe.each(WAYS)('practice by %s', way => {
  async function practiseWithAMiss(world: World) {
    expect(await start(world, chosen(KANJI, WORD), { way })).toMatchObject({ started: true });
    for (let how: 'right' | 'wrong' = 'wrong'; onScreen(world.app); how = 'right') {
      if (way === 'writing') await world.app.quiz.grade(state(world).turn, how === 'right');
      else await answer(world.app, how);
      expect(state(world).session!.mark).not.toBeNull();
      await moveOn(world.app);
    }
    expect(state(world).session!.progress.wrong).toBe(1);
    await world.app.quiz.leave();
  }

  test('makes no request, and leaves nothing for a later sync to send', async () => {
    const world = await worldWith({ due: [KANJI, WORD] });
    world.requests.length = 0;
    await practiseWithAMiss(world);
    await world.clock.idle();
    expect(world.requests).toEqual([]);
    await world.sync();
    expect([...new Set(world.requests.map(({ method }) => method))]).toEqual(['GET']);
  });

  test('leaves the history behind the streak and accuracy, and the forecasts, as they were', async () => {
    const world = await worldWith({ due: [KANJI, WORD], lessons: [5, 6, 7, 8] });
    await startReviews(world.app);
    await answer(world.app);
    await world.app.quiz.leave();
    const figures = async () => ({
      slots: await readSlots(world.app.storage, 0),
      likely: await likelyDateQuery.load(world.app, null),
      workload: await workloadQuery.load(world.app, null),
    });
    const before = await figures();
    expect(before).toMatchObject({
      slots: [{ rightAnswers: 1 }],
      likely: { at: expect.any(Number) },
    });
    await practiseWithAMiss(world);
    expect(await figures()).toEqual(before);
  });

  test('works offline, and leaves a saved review and its misses as they were', async () => {
    const world = await worldWith({ due: [KANJI, WORD] });
    await startReviews(world.app);
    const missed = await answer(world.app, 'wrong');
    await world.app.quiz.leave();
    await world.clock.idle();

    world.online = false;
    await world.launch();
    await practiseWithAMiss(world);
    expect(await resumableQuery.load(world.app, 'review')).toBe(2);

    world.online = true;
    await resumeSession(world.app, 'review');
    await finishSession(world.app);
    await world.sync();
    const misses = world.account
      .ledger()
      .flatMap((entry: any) =>
        Array(entry.wrongMeaning + entry.wrongReading).fill(entry.subjectId),
      );
    expect(misses).toEqual([missed.subjectId]);
  });
});
