import { sampleCourse } from '../../stand-in/course/sampleCourse';
import { DEFAULT_FILES_ORIGIN } from '../../stand-in/origins';
import { smallCourse } from '../../stand-in/smallCourse';
import { createWorld, type World } from '../../testing/world';
import { DAY, HOUR } from '../domain/time';
import { playWord, speakSentence, stopAudio } from './audio';
import { itemQuery } from './item';

const subjectOf = async (world: World, id: number) =>
  (await itemQuery.load(world.app, id))!.subject;

describe('on the sample course', () => {
  const subjects = sampleCourse(DEFAULT_FILES_ORIGIN).filter(({ data }) => data.level <= 4);
  async function listenTo(characters: string) {
    const world = createWorld({ subjects });
    const app = await world.connect();
    const { id } = subjects.find(({ data }) => data.characters === characters)!;
    const subject = await subjectOf(world, id);
    const heard = () =>
      world.played.map(url => subject.recordings.find(one => one.url === url)!.reading);
    return { world, app, subject, heard };
  }

  test('a word plays the reading that was answered, however it was typed', async () => {
    const { app, subject, heard } = await listenTo('毎年');
    for (const typed of ['まいとし', 'まいねん', 'マイトシ']) await playWord(app, subject, typed);
    await playWord(app, subject);
    expect(heard()).toEqual(['まいとし', 'まいねん', 'まいとし', subject.primaryReading]);
  });

  test('a reading with no recording does not play another one', async () => {
    const { app, subject, heard } = await listenTo('毎年');
    expect(await playWord(app, subject, 'としごと')).toBe('none');
    expect(heard()).toEqual([]);
  });

  test('a kana word, which has no readings, has audio', async () => {
    const { app, subject, heard } = await listenTo('これ');
    expect(await playWord(app, subject)).toBe('playing');
    expect(heard()).toEqual(['これ']);
  });

  test('offline, a word is unavailable unless one of its voices is cached', async () => {
    const { world, app, subject } = await listenTo('これ');
    world.online = false;
    expect(await playWord(app, subject)).toBe('unavailable');
    for (const { url } of subject.recordings) {
      world.cachedFiles = new Set([url]);
      expect(await playWord(app, subject)).toBe('playing');
      expect(world.played.at(-1)).toBe(url);
    }
  });
});

const urlOf = (id: number) => `${DEFAULT_FILES_ORIGIN}/small-audio-${id}`;
const cachedRecordings = (world: World) => [...world.cachedFiles].filter(url => /audio/.test(url));

test('a recording that arrives after a later request, or after stopping, stays silent', async () => {
  const world = createWorld();
  const app = await world.connect();
  const [first, second] = [await subjectOf(world, 9), await subjectOf(world, 10)];

  await Promise.all([playWord(app, first), playWord(app, second)]);
  const stopped = playWord(app, first);
  stopAudio(app);
  await stopped;
  await Promise.all([playWord(app, first), speakSentence(app, 'はい。')]);
  expect(world.played).toEqual([urlOf(10)]);
});

test('a sentence is spoken offline, at the chosen speed', async () => {
  const world = createWorld();
  const app = await world.connect();
  world.online = false;
  await app.settings.change({ sentenceRate: 0.7 });
  expect(await speakSentence(app, 'これは森です。')).toBe('speaking');
  expect(world.spoken).toEqual([{ text: 'これは森です。', rate: 0.7 }]);
});

describe('fetching ahead', () => {
  async function withManyDue() {
    const subjects = smallCourse({ levels: 1, vocabulary: 400 });
    const words = subjects.filter(({ object }) => object === 'vocabulary').map(({ id }) => id);
    const world = createWorld({ subjects });
    world.account.arrange({ due: words.slice(10), lessons: words.slice(0, 10), clearOthers: true });
    await world.connect();
    await world.clock.idle();
    return { world, lessons: words.slice(0, 10) };
  }

  test('a sync caches the next day’s reviews and the lessons, and no more', async () => {
    const world = createWorld();
    const items = [
      { subjectId: 10, availableAt: world.clock.now() + 8 * HOUR },
      { subjectId: 11, availableAt: world.clock.now() + 3 * DAY },
    ];
    world.account.arrange({ due: [4, 9], lessons: [15], items, clearOthers: true });
    await world.connect();
    await world.clock.idle();
    expect(cachedRecordings(world)).toEqual([9, 10, 15].map(urlOf));
  });

  test('a backlog neither overfills the cache nor crowds out the lessons', async () => {
    const { world, lessons } = await withManyDue();
    expect(cachedRecordings(world)).toHaveLength(250);
    expect(cachedRecordings(world)).toEqual(expect.arrayContaining(lessons.map(urlOf)));
  });

  test('it gives up when the file host cannot be reached', async () => {
    const { world } = await withManyDue();
    const asked = jest.spyOn(world.app.device.files, 'recording').mockResolvedValue(null);
    world.cachedFiles.clear();
    await world.sync();
    await world.clock.idle();
    expect(asked).toHaveBeenCalledTimes(3);
  });

  test('what is cached already is left alone', async () => {
    const world = createWorld();
    world.account.arrange({ due: [9] });
    const app = await world.connect();
    await world.clock.idle();
    expect(world.cachedFiles.size).toBeGreaterThan(0);
    const asked = jest.spyOn(app.device.files, 'recording');
    await world.sync();
    await world.clock.idle();
    expect(asked).not.toHaveBeenCalled();
  });

  test('a download that hangs does not hold up sync', async () => {
    const { world } = await withManyDue();
    world.cachedFiles.clear();
    world.app.device.files.recording = () => new Promise(() => {});
    await world.sync();
    world.account.setSynonyms(9, ['woods']);
    await world.sync();
    expect((await itemQuery.load(world.app, 9))!.jottings.synonyms).toEqual(['woods']);
  });
});
