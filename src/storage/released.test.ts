import { readFileSync } from 'node:fs';
import { smallCourse } from '../../stand-in/smallCourse';
import { answer, finishSession, moveOn, onScreen } from '../../testing/studying';
import { dueIn, logOf, rowsOf } from '../../testing/syncScenes';
import { createWorld } from '../../testing/world';
import { dashboardQuery } from '../state/dashboard';
import { searchQuery } from '../state/search';
import { resumableQuery, resumeSession } from '../state/sessions';
import { readJottings } from './materials';
import { MIGRATIONS } from './migrations';

// Each fixture was written by tools/storageFixture.ts at the release with that many migrations.
// It stands for learners' devices, so a failure here is mended by a migration, never by a new fixture.
describe.each(['storage-1', 'storage-2'])('%s, as it was released,', name => {
  const fixture = (extension: string) =>
    readFileSync(`${__dirname}/../../testing/generated/${name}.${extension}`, 'utf8');

  async function openOffline() {
    const world = createWorld({
      subjects: smallCourse({ levels: 1 }),
      start: Date.UTC(2027, 0, 6, 9, 50),
    });
    world.account = world.standIn.restoreAccount(JSON.parse(fixture('account.json')));
    world.token = world.account.token;
    world.connection.exec(fixture('sql'));
    world.online = false;
    return { world, app: await world.launch() };
  }

  test('opens whole with no network', async () => {
    const { world, app } = await openOffline();
    expect(rowsOf(world, 'PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
    expect(app.account.store.getState().connected).toBe(true);
    expect(app.settings.store.getState()).toMatchObject({
      theme: 'dark',
      defaultSort: 'level',
      quietHours: { from: 22, until: 7 },
    });
    expect(await dashboardQuery.load(app)).toMatchObject({ due: { count: 2 }, lessons: 2 });
    expect(await dueIn(world)).toEqual([9, 10]);
    expect(await logOf(world)).toMatchObject({
      waiting: { length: 6 },
      accepted: [{ subject: { id: 1 }, outcome: { stage: 2 } }],
      recorded: [{ subject: { id: 2 }, outcome: { cause: 'elsewhere' } }],
      refused: [{ outcome: { cause: 'retired' } }],
    });
    expect((await readJottings(app.storage, 4)).synonyms).toEqual(['synced', 'unsent']);
    expect(rowsOf(world, 'SELECT id FROM answers')).toHaveLength(15);
    expect(rowsOf(world, 'SELECT * FROM study_slots')).toMatchObject([
      { right_answers: 8, wrong_answers: 4, finished_items: 6, lessons: 1 },
    ]);
  });

  test('finds subjects by its stored search entries and answer keys', async () => {
    const { app } = await openOffline();
    for (const query of ['amber feather', '丅', 'saka'])
      expect((await searchQuery.load(app, query))[0]).toMatchObject({ id: 5 });
    await resumeSession(app, 'review');
    while (onScreen(app)!.question !== 'meaning') {
      await answer(app);
      await moveOn(app);
    }
    await app.quiz.submit(onScreen(app)!.turn, 'Amber Feather');
    expect(app.quiz.store.getState().feedback).toMatchObject({ mixUp: { subject: { id: 5 } } });
  });

  test('resumes both sessions, and uploads all its work once', async () => {
    const { world, app } = await openOffline();
    for (const purpose of ['review', 'lesson'] as const) {
      expect(await resumableQuery.load(app, purpose)).toBe(2);
      await resumeSession(app, purpose);
      await finishSession(app);
    }
    await world.clock.idle();
    world.online = true;
    await world.sync();

    expect(world.account.ledger().sort((a, b) => a.subjectId - b.subjectId)).toMatchObject([
      { subjectId: 4, wrongMeaning: 0, wrongReading: 1, at: Date.UTC(2027, 0, 6, 9, 20) },
      { subjectId: 5, wrongMeaning: 1, wrongReading: 0 },
      { subjectId: 6, kind: 'start' },
      { subjectId: 7, kind: 'start' },
      { subjectId: 9, wrongMeaning: 0, wrongReading: 1 },
      { subjectId: 10, wrongMeaning: 0, wrongReading: 1 },
      { subjectId: 11, kind: 'start' },
      { subjectId: 15, wrongMeaning: 0, wrongReading: 0 },
    ]);
    expect(world.account.studyMaterials().map(({ data }) => data)).toMatchObject([
      { subject_id: 4, meaning_synonyms: ['synced', 'unsent'] },
      { subject_id: 9, reading_note: 'It’s an unsent note' },
    ]);
    expect((await logOf(world)).waiting).toEqual([]);
  });
});
