import { createWorld } from '../../testing/world';
import { itemQuery } from './item';
import { addSynonym, removeSynonym, setNote } from './jottings';

const KANJI = 4;

async function editing() {
  const world = createWorld();
  world.account.arrange({ due: [KANJI] });
  const app = await world.connect();
  const read = async () => (await itemQuery.load(world.app, KANJI))!;
  const onService = () => world.account.studyMaterial(KANJI)?.data;
  return { world, app, read, onService, subject: (await read()).subject };
}

test('a synonym shows at once offline, outlives a restart, and reaches the service', async () => {
  const { world, app, read, onService, subject } = await editing();
  world.online = false;
  expect(await addSynonym(app, subject, '  deep   woods ')).toBeNull();
  await world.launch();
  expect((await read()).jottings.synonyms).toEqual(['deep woods']);

  world.online = true;
  await world.sync();
  expect(onService()?.meaning_synonyms).toEqual(['deep woods']);
});

test('a double tap adds once, and a ninth cannot slip in beside an eighth', async () => {
  const { world, app, onService, subject } = await editing();
  const typed = [...'aAbcdefghi'];
  const problems = await Promise.all(typed.map(text => addSynonym(app, subject, text)));
  expect(problems.filter(Boolean)).toEqual([
    'Already added.',
    'An item can have 8 synonyms. Delete one first.',
  ]);
  await world.sync();
  expect(onService()?.meaning_synonyms).toEqual([...'abcdefgh']);
});

test('a deleted synonym and an edited note are uploaded without waiting for a sync', async () => {
  const { world, app, onService } = await editing();
  world.account.setSynonyms(KANJI, ['woods', 'grove']);
  await world.sync();
  await removeSynonym(app, KANJI, 'woods');
  await setNote(app, KANJI, 'reading', ' Two lines,\nkept. ');
  await world.clock.idle();
  expect(onService()).toMatchObject({
    meaning_synonyms: ['grove'],
    reading_note: 'Two lines,\nkept.',
  });
});

test('a note over the limit is refused whole, and says by how much', async () => {
  const { app, read } = await editing();
  expect(await setNote(app, KANJI, 'meaning', '𠮟'.repeat(500))).toBeNull();
  expect(await setNote(app, KANJI, 'meaning', 'x'.repeat(503))).toMatch(/^Too long by 3/);
  expect((await read()).jottings.meaningNote).toBe('𠮟'.repeat(500));
});

test('a save that fails says so, and can be tried again', async () => {
  const { world, app, subject } = await editing();
  world.beforeWrite = () => {
    throw new Error('The disk is full.');
  };
  expect(await addSynonym(app, subject, 'woods')).toMatch(/Couldn’t save/);
  world.beforeWrite = () => {};
  expect(await addSynonym(app, subject, 'woods')).toBeNull();
});
