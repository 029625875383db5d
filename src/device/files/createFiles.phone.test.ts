import { smallCourseFile } from '../../../stand-in/smallCourseFile';
import { phone } from '../../../testing/phone/phone';
import { createFiles } from './createFiles';

const SVG = '<?xml version="1.0"?><!-- <b>木</b> --><svg viewBox="0 0 9 9"><path d="M0 0"/></svg>';
const PORTAL = '<!DOCTYPE html><html><body><svg></svg>Sign in to Wi-Fi</body></html>';
const url = (name: string | number) => `http://127.0.0.1/${name}`;
const sources = () => phone.files.stored().map(({ source }) => source);

const network = jest.spyOn(globalThis, 'fetch');
const serve = (body: BodyInit, status = 200) =>
  network.mockImplementation(async () => new Response(body, { status }));
const goOffline = () => network.mockRejectedValue(new TypeError('fetch failed'));

beforeEach(() => {
  phone.wipe();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a tag', 'ID3 sound'],
  ['a frame', new Uint8Array([0xff, 0xfb, 0x90, 0x00])],
])('a recording that begins with %s is found offline after a relaunch', async (_, body) => {
  serve(body);
  const location = await createFiles().recording(url('tree'));
  expect(location).toMatch(/^[\w/-]+\.mp3$/);
  goOffline();
  expect(await createFiles().recording(url('tree'))).toBe(location);
  expect(await createFiles().recording(url('Tree'))).toBeNull();
});

test('the cache says which recordings it holds, without a download', async () => {
  const files = createFiles();
  expect((await files.cachedRecordings())(url('tree'))).toBe(false);
  serve('ID3 sound');
  await files.recording(url('tree'));
  expect([url('tree'), url('bush')].map(await files.cachedRecordings())).toEqual([true, false]);
  expect(phone.files.downloads).toHaveLength(1);
});

test('the stand-in’s recordings and images are accepted', async () => {
  serve(smallCourseFile('small-audio-1')!.body);
  expect(await createFiles().recording(url('tree'))).not.toBeNull();
  const xml = smallCourseFile('small-image-1')!.body;
  serve(xml);
  expect(await createFiles().image(url('stick'))).toEqual({ kind: 'svg', xml });
});

test('requests for one URL at once share one download', async () => {
  serve('ID3 sound');
  const { recording } = createFiles();
  const [first, second] = await Promise.all([recording(url('tree')), recording(url('tree'))]);
  expect(first).not.toBeNull();
  expect(second).toBe(first);
  expect(phone.files.downloads).toHaveLength(1);
});

test.each([
  ['a captive portal’s page', PORTAL, 200],
  ['an empty answer', '', 200],
  ['an HTTP error', 'ID3 <svg/>', 404],
])('%s is not cached, and the next try succeeds', async (_, body, status) => {
  const files = createFiles();
  serve(body, status);
  expect(await files.recording(url('tree'))).toBeNull();
  expect(await files.image(url('stick'))).toBeNull();
  expect(phone.files.stored()).toEqual([]);
  serve(SVG);
  expect(await files.image(url('stick'))).toEqual({ kind: 'svg', xml: SVG });
});

test('a download that breaks off and never settles is given up', async () => {
  serve(new ReadableStream({ start: stream => stream.error(new Error('In a tunnel')) }));
  const recording = createFiles().recording(url('tree'));
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await recording).toBeNull();
});

test('only web addresses are downloaded', async () => {
  serve(SVG);
  expect(await createFiles().image('file:///stick.svg')).toBeNull();
  expect(phone.files.downloads).toEqual([]);
});

test('recordings stay within 50 MB, and those unused for longest go first', async () => {
  serve('ID3'.padEnd(2_000_000));
  const files = createFiles();
  for (let word = 0; word < 40; word++) {
    await files.recording(url(word));
    await files.recording(url('favourite'));
    jest.advanceTimersByTime(1000);
    expect(sources().length * 2).toBeLessThanOrEqual(50);
  }
  expect(sources()).toContain(url(39));
  expect(sources()).not.toContain(url(0));
  expect(phone.files.downloads.filter(from => from === url('favourite'))).toHaveLength(1);
});

test('an image outlives the system’s purge of its caches', async () => {
  serve(SVG);
  await createFiles().image(url('stick'));
  phone.files.purgeCaches();
  goOffline();
  expect(await createFiles().image(url('stick'))).toEqual({ kind: 'svg', xml: SVG });
});

test('clearing removes everything, also when there is nothing', async () => {
  const files = createFiles();
  await files.clear();
  serve(SVG);
  await files.image(url('stick'));
  serve('ID3 sound');
  await files.recording(url('tree'));
  expect(sources()).toHaveLength(2);
  await files.clear();
  expect(sources()).toEqual([]);
});
