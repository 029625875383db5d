import { smallCourse } from '../../stand-in/smallCourse';
import { finishSession } from '../../testing/studying';
import {
  dueIn,
  hidingHeaders,
  logOf,
  oneTo,
  reviewOffline,
  worldWithDue,
} from '../../testing/syncScenes';
import { createWorld, type Interceptor, type World } from '../../testing/world';
import { HOUR, MINUTE, SECOND } from '../domain/time';
import { addSynonym } from '../state/jottings';
import { startLessonQuiz, startReviews } from '../state/sessions';
import { uploadCountsQuery } from '../state/uploads';
import { enqueue } from '../storage/outbox';
import { readDue, readLessons } from '../storage/schedule';
import { readSubjects } from '../storage/subjects';

const PER_MINUTE = 60;
const ROUND_TRIP = 300;

const posts = (world: World) => world.requests.filter(({ method }) => method === 'POST');

/** Queued directly, since answering this many would take most of the test's time. */
async function withBacklog(count: number) {
  const subjects = smallCourse({ levels: 1, radicals: count + 2, kanji: 1, vocabulary: 1 });
  const world = await worldWithDue(oneTo(count), { subjects });
  const { storage, clock } = world.app;
  await storage.write(
    (await readDue(storage, clock.now())).map(({ subjectId, ticket }) =>
      enqueue(subjectId, { kind: 'review', ticket, wrongMeaning: 0, wrongReading: 0 }, clock.now()),
    ),
  );
  world.clock.jump(HOUR + 17 * SECOND);
  return world;
}

test.each<[string, Interceptor]>([
  ['a phone', (_url, _request, answer) => answer()],
  ['a browser that hides headers', hidingHeaders],
])('on %s, 1,000 reviews go at 90%% of the rate limit while study goes on', async (_, network) => {
  const world = await withBacklog(1000);
  world.intercept = async (...call) => {
    await new Promise<void>(end => world.clock.after(ROUND_TRIP, end));
    return network(...call);
  };
  const began = world.clock.now();
  const draining = world.app.syncing.sync();

  // What falls due on the service shows up, at the start and again midway.
  world.account.arrange({ due: [1001] });
  await world.clock.advance(MINUTE);
  expect(await dueIn(world)).toEqual([1001]);
  world.account.arrange({ due: [1002] });
  await world.clock.advance(6 * MINUTE);
  expect(await dueIn(world)).toEqual([1001, 1002]);

  await startReviews(world.app);
  await finishSession(world.app);
  expect(world.account.ledger().length).toBeLessThan(500);

  await world.clock.until(draining);
  const ledger = world.account.ledger();
  expect(new Set(ledger.map(entry => entry.subjectId)).size).toBe(1002);
  expect(ledger).toHaveLength(1002);
  const perMinute = ledger.length / ((ledger.at(-1)!.receivedAt - began) / MINUTE);
  expect(perMinute).toBeGreaterThanOrEqual(0.9 * PER_MINUTE);
});

test('300 reviews from a flight land in order and dated, with progress, across restarts', async () => {
  const world = await withBacklog(300);
  const { waiting } = await logOf(world);
  const progress = [];
  for (let restart = 0; restart < 3; restart++) {
    await world.launch();
    await world.clock.advance(MINUTE);
    progress.push((await uploadCountsQuery.load(world.app)).sent);
    expect(progress.at(-1)).toBe(world.account.ledger().length);
  }
  expect(new Set(progress).size).toBe(3);
  await world.sync();
  expect(world.account.ledger()).toMatchObject(
    waiting.map(({ subject, doneAt }) => ({ subjectId: subject!.id, at: doneAt })),
  );
});

test('an item also reviewed on the website is tried once, and the rest go on', async () => {
  const world = await worldWithDue([1, 2, 3]);
  await reviewOffline(world);
  const twice = (await logOf(world)).waiting[1]!.subject!.id;
  world.account.review(twice);
  await world.clock.advance(HOUR);
  expect(await logOf(world)).toMatchObject({
    waiting: [],
    recorded: [{ subject: { id: twice }, outcome: { cause: 'elsewhere' } }],
  });
  expect(posts(world)).toHaveLength(3);
  expect(world.account.ledger()).toHaveLength(3);
});

test('lessons that have yet to upload do not come back, even in a whole download', async () => {
  const world = createWorld({ account: { permissions: [] } });
  world.account.arrange({ lessons: [1, 2, 3], clearOthers: true });
  const app = await world.connect();
  await startLessonQuiz(app, [1, 2], []);
  await finishSession(app);
  await app.syncing.downloadAgain();
  expect(world.account.lessonSubjectIds()).toEqual([1, 2, 3]);
  expect(await readLessons(app.storage)).toMatchObject([{ subjectId: 3 }]);
});

test.each([[[]], [['known']]])(
  'a synonym that the app has not seen outlasts one added here, beside %j',
  async known => {
    const world = createWorld();
    if (known.length) world.account.setSynonyms(1, known);
    const app = await world.connect();
    world.account.setSynonyms(1, [...known, 'unseen']);
    await addSynonym(app, (await readSubjects(app.storage, [1]))[0]!, 'added');
    await world.clock.idle();
    expect(world.account.studyMaterial(1)!.data.meaning_synonyms).toEqual([
      ...known,
      'unseen',
      'added',
    ]);
  },
);
