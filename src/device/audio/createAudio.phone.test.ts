import { phone, PLATFORMS } from '../../../testing/phone/phone';
import type { Audio } from './audio';

const TREE = 'http://127.0.0.1/tree';
const BOOK = 'http://127.0.0.1/book';

describe.each(PLATFORMS)('on %s', platform => {
  let audio: Audio;
  let tree: string;
  let book: string;

  beforeEach(async () => {
    phone.wipe();
    jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('ID3 sound'));
    const device = phone.launch(platform);
    audio = device.audio;
    tree = (await device.files.recording(TREE))!;
    book = (await device.files.recording(BOOK))!;
  });

  test('the learner’s music goes on', () => {
    expect(phone.sound.mixesWithMusic()).toBe(true);
  });

  test('a recording is released when it ends', async () => {
    await audio.play(tree);
    expect(phone.sound.playing()).toEqual([TREE]);
    phone.sound.finish();
    expect(phone.sound.held()).toBe(0);
  });

  test('a recording takes the place of the one playing', async () => {
    await audio.play(tree);
    await audio.play(book);
    expect(phone.sound.playing()).toEqual([BOOK]);
  });

  test('one that is overtaken or stopped while it loads is released unheard', async () => {
    await Promise.all([audio.play(tree), audio.play(book), audio.stop()]);
    expect(phone.sound.played).toEqual([]);
    expect(phone.sound.held()).toBe(0);
  });

  test('a recording that has gone from the cache is refused', async () => {
    phone.files.purgeCaches();
    await expect(audio.play(tree)).rejects.toThrow('cannot be played');
  });
});
