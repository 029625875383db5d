import { answer, moveOn, onScreen } from '../../../testing/studying';
import { createWorld } from '../../../testing/world';
import { startLessonQuiz } from '../sessions';

const RADICALS = [1, 2];

test('a batch is started when the course retires the last card of its quiz', async () => {
  const world = createWorld();
  const app = await world.connect();
  await startLessonQuiz(app, RADICALS, []);
  const { subjectId } = await answer(app);
  const last = RADICALS.find(id => id !== subjectId)!;
  world.standIn.editSubject(last, { hidden_at: new Date(world.clock.now()).toISOString() });
  await world.sync();

  await moveOn(app);
  await world.clock.idle();
  expect(onScreen(app)).toBeNull();
  expect(world.account.ledger()).toMatchObject([{ kind: 'start', subjectId }]);
});
