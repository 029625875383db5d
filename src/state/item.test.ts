import { finishSession } from '../../testing/studying';
import { createWorld } from '../../testing/world';
import type { AnswerRecord } from '../domain/history';
import { floorToHour, HOUR } from '../domain/time';
import { recordAnswer } from '../storage/history';
import { itemRecordQuery } from './item';
import { startReviews } from './sessions';

test('an item is locked, a lesson, scheduled, burned or waiting to upload', async () => {
  const world = createWorld();
  const reviewAt = floorToHour(world.clock.now()) + 5 * HOUR;
  world.account.arrange({
    clearOthers: true,
    lessons: [1],
    due: [2],
    items: [
      { subjectId: 4, stage: 5, availableAt: reviewAt },
      { subjectId: 5, stage: 9 },
    ],
  });
  const app = await world.connect();
  world.online = false;
  await startReviews(app);
  await finishSession(app);

  const records = await Promise.all([1, 2, 3, 4, 5, 40].map(id => itemRecordQuery.load(app, id)));
  expect(records.map(record => record?.standing)).toEqual([
    { is: 'lesson', available: true },
    { is: 'unsent' },
    { is: 'locked' },
    { is: 'learned', stage: 5, reviewAt },
    { is: 'learned', stage: 9, reviewAt: null },
    { is: 'locked' },
  ]);
});

test('a subject that is unknown or beyond the subscription is unavailable', async () => {
  const world = createWorld();
  world.account.setSubscription(2);
  const app = await world.connect();
  for (const id of [40, 99_999]) {
    expect(await itemRecordQuery.load(app, id)).toBeNull();
  }
});

test('wrong answers are counted however they were spelt, and a mix-up shows on both items', async () => {
  const app = await createWorld().connect();
  const miss = (typed: string, changes?: Partial<AnswerRecord>) =>
    recordAnswer({
      ...{ subjectId: 4, at: 0, purpose: 'review', question: 'meaning', verdict: 'wrong' },
      ...{ typed, mixUpId: null, timeSpent: 0, finish: null, ...changes },
    });
  await app.storage.write(
    ['HOLD', 'hold.', 'hold'].map(typed => miss(typed, { mixUpId: 5 })),
    miss('じ', { question: 'reading' }),
    miss('', { question: 'writing' }),
    miss('wait', { verdict: 'correct' }),
  );

  expect(await itemRecordQuery.load(app, 4)).toMatchObject({
    misses: [
      { facet: 'meaning', typed: 'hold', times: 3 },
      { facet: 'reading', typed: 'じ', times: 1 },
    ],
    confusedWith: [{ subject: { id: 5 }, times: 3 }],
  });
  expect(await itemRecordQuery.load(app, 5)).toMatchObject({
    misses: [],
    confusedWith: [{ subject: { id: 4 }, times: 3 }],
  });
});
