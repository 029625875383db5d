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

  test.each(['asked', 'automatic'] as const)('music goes on under an %s sound', async cue => {
    await audio.play(tree, cue);
    expect(phone.sound.mixesWithMusic()).toBe(true);
  });

  test('a silent switch mutes only what plays by itself', async () => {
    await audio.play(tree, 'asked');
    expect(phone.sound.mutedBySilentSwitch()).toBe(false);
    await audio.play(tree, 'automatic');
    expect(phone.sound.mutedBySilentSwitch()).toBe(platform === 'ios');
  });

  test('a recording is released when it ends', async () => {
    await audio.play(tree, 'asked');
    expect(phone.sound.playing()).toEqual([TREE]);
    phone.sound.finish();
    expect(phone.sound.held()).toBe(0);
  });

  test('a recording takes the place of the one playing', async () => {
    await audio.play(tree, 'asked');
    await audio.play(book, 'asked');
    expect(phone.sound.playing()).toEqual([BOOK]);
  });

  test('one that is overtaken or stopped while it loads is released unheard', async () => {
    await Promise.all([audio.play(tree, 'asked'), audio.play(book, 'asked'), audio.stop()]);
    expect(phone.sound.played).toEqual([]);
    expect(phone.sound.held()).toBe(0);
  });

  test('a recording that has gone from the cache is refused', async () => {
    phone.files.purgeCaches();
    await expect(audio.play(tree, 'asked')).rejects.toThrow('cannot be played');
  });
});
