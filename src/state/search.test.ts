import { sampleCourse } from '../../stand-in/course/sampleCourse';
import { DEFAULT_FILES_ORIGIN } from '../../stand-in/origins';
import { createWorld } from '../../testing/world';
import { enqueue } from '../storage/outbox';
import { searchQuery } from './search';

const subjects = sampleCourse(DEFAULT_FILES_ORIGIN);
const idOf = (characters: string, type = 'kanji') =>
  subjects.find(subject => subject.data.characters === characters && subject.object === type)!.id;
const world = createWorld({ subjects });
const find = async (query: string) =>
  (await searchQuery.load(world.app, query)).map(subject => subject.characters);

beforeAll(() => world.connect());

test.each([
  ['森', '森'],
  ['forest', '森'],
  ['  ＦＯＲＥＳＴ ', '森'],
  ['もり', '森'],
  ['モリ', '森'],
  ['mori', '森'],
  ['natsuyasumi', '夏休み'],
  ['natsu yasum', '夏休み'],
  ['夏休', '夏休み'],
  ['onna', '女'],
  ['onnna', '女'],
  ['bi-dama', 'ビー玉'],
  ['gakkō', '学校'],
  ['~軒', '軒'],
  ['々', '々'],
])('%j finds %s first', async (query, characters) => {
  expect((await find(query))[0]).toBe(characters);
});

test.each([
  ['forrest', '森'],
  ['froest', '森'],
  ['gorest', '森'],
  ['sumer vacaton', '夏休み'],
  ['mountian', '山'],
  ['mounntian', '山'],
  ['eat', '食べる'],
  ['森に行きました', '森'],
])('%j finds %s near the top', async (query, characters) => {
  expect((await find(query)).slice(0, 5)).toContain(characters);
});

test('exact matches come before those that only begin alike', async () => {
  const meanings = (await searchQuery.load(world.app, 'fire')).map(
    subject => subject.primaryMeaning,
  );
  const exact = meanings.filter(meaning => meaning === 'Fire');
  expect(meanings.slice(0, exact.length)).toEqual(exact);
  expect(meanings.length).toBeGreaterThan(exact.length);
});

test.each(['', '   ', 'zzzzqqqq', '\t', "_'\\", 'x'.repeat(100_000), String(idOf('森'))])(
  'nonsense %# finds nothing',
  async query => {
    expect(await find(query)).toEqual([]);
  },
);

test('a synonym finds its item, whether it came from the service or is still unsent', async () => {
  world.account.setSynonyms(idOf('山'), ['Lofty Crag']);
  await world.sync();
  const edit = { change: 'add-synonym', text: 'greenwood' } as const;
  await world.app.storage.write(enqueue(idOf('森'), { kind: 'material', edit }, 0));
  expect([await find('lofty crag'), await find('greenwood')]).toEqual([['山'], ['森']]);
});

test('hidden subjects, and those beyond the subscription, are never found', async () => {
  expect(await find('大火')).not.toContain('大火');
  world.account.setSubscription(3);
  await world.sync();
  const levels = (await searchQuery.load(world.app, 't')).map(subject => subject.level);
  expect(Math.max(...levels)).toBeLessThanOrEqual(3);
  expect(await find('毎年')).not.toContain('毎年');
});
