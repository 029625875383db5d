import { onScreen } from '../../testing/studying';
import { createWorld, type World } from '../../testing/world';
import { MINUTE } from '../domain/time';
import { startReviews } from './sessions';

async function answerClosely({ app }: World) {
  await startReviews(app);
  const card = onScreen(app)!;
  await app.quiz.submit(card.turn, `${card.right}x`);
  return card;
}

/** A result is held when the app is killed, and the disk is full at the next launch. */
async function withLeftover() {
  const world = createWorld();
  world.account.arrange({ due: [1, 2], clearOthers: true });
  await world.connect();
  const { subjectId } = await answerClosely(world);
  world.beforeWrite = () => {
    throw new Error('disk full');
  };
  await world.launch();
  world.beforeWrite = () => {};
  return { world, subjectId };
}

const applied = (world: World) => world.account.ledger().map(entry => entry.subjectId);

test('a result held at a kill is sent once the disk has room, and one on screen stays held', async () => {
  const { world, subjectId } = await withLeftover();
  await answerClosely(world);
  await world.clock.advance(MINUTE);
  expect(applied(world)).toEqual([subjectId]);
});

test('counting an answer as wrong takes back its own result alone', async () => {
  const { world, subjectId } = await withLeftover();
  await world.app.quiz.countAsWrong((await answerClosely(world)).turn);
  await world.clock.advance(MINUTE);
  expect(applied(world)).toEqual([subjectId]);
});
