import { finishSession } from '../../testing/studying';
import { createWorld } from '../../testing/world';
import { batchQuery, waitingLessonsQuery } from './lessons';
import { startLessonQuiz } from './sessions';

const IMAGE_RADICAL = 18;

async function withLessons(lessons: number[]) {
  const world = createWorld();
  world.account.arrange({ lessons, clearOthers: true });
  const app = await world.connect();
  await app.settings.change({ batchSize: 2 });
  return { world, app };
}

test('lessons are listed by level, then radicals, kanji and words', async () => {
  const { app } = await withLessons([16, 15, 9, 4, 1]);
  const { lessons } = await waitingLessonsQuery.load(app);
  expect(lessons.map(({ id }) => id)).toEqual([1, 4, 9, 15, 16]);
});

test('a batch never teaches what is done already, here or on another device', async () => {
  const { world, app } = await withLessons([1, 2, 3, 4, 5]);
  const picked = [1, 2, 3, 4, 5];
  expect(await batchQuery.load(app, picked)).toMatchObject({ ids: [1, 2], laterIds: [3, 4, 5] });

  world.account.startLesson(3);
  await world.sync();
  world.online = false;
  await startLessonQuiz(app, [1, 2], [3, 4, 5]);
  await finishSession(app);
  expect(await batchQuery.load(app, picked)).toMatchObject({ ids: [4, 5], laterIds: [] });
});

test('offline, a radical is taught if its image is cached, and otherwise held back', async () => {
  const picked = [16, IMAGE_RADICAL, 19];
  const { world, app } = await withLessons(picked);
  await world.clock.idle();
  world.online = false;
  expect(await batchQuery.load(app, picked)).toEqual({
    ids: [16, IMAGE_RADICAL],
    laterIds: [19],
    heldBack: 0,
  });

  world.cachedFiles.clear();
  expect(await batchQuery.load(app, picked)).toEqual({ ids: [16, 19], laterIds: [], heldBack: 1 });
});
