import { createWorld } from '../../testing/world';
import { HOUR } from '../domain/time';
import { addSynonym, removeSynonym } from '../state/jottings';
import { uploadLogQuery } from '../state/uploads';
import { readSubjects } from '../storage/subjects';

const RADICAL = 1;

async function withSynonyms(synonyms: string[]) {
  const world = createWorld();
  world.account.setSynonyms(RADICAL, synonyms);
  const [subject] = await readSubjects((await world.connect()).storage, [RADICAL]);
  return { world, subject: subject! };
}

test('a list read before the device slept is read again before it is written', async () => {
  const { world, subject } = await withSynonyms(['ash']);
  world.intercept = async (_url, _request, serve) => {
    world.intercept = (_url, _request, serve) => serve();
    const reply = await serve();
    world.clock.jump(HOUR);
    world.account.setSynonyms(RADICAL, ['ash', 'elm']);
    return reply;
  };
  await addSynonym(world.app, subject, 'oak');
  await world.sync();
  expect(world.account.studyMaterial(RADICAL)?.data.meaning_synonyms).toEqual([
    'ash',
    'elm',
    'oak',
  ]);
});

test('removing a synonym that never got through is not put down to another app', async () => {
  const { world, subject } = await withSynonyms([]);
  world.online = false;
  await addSynonym(world.app, subject, 'oak');
  await removeSynonym(world.app, RADICAL, 'oak');
  world.account.setSynonyms(RADICAL, [...'abcdefgh']);
  world.online = true;
  await world.sync();
  expect(await uploadLogQuery.load(world.app)).toMatchObject({
    refused: [{ outcome: { cause: 'synonyms-full' } }],
    recorded: [{ outcome: { cause: 'unchanged' } }],
  });
});
