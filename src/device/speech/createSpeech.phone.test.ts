import { phone } from '../../../testing/phone/phone';

beforeEach(phone.wipe);

test.each([
  ['ios', 0.4],
  ['android', 0.8],
] as const)('on %s a rate of 0.8 is %d on the platform’s scale', async (platform, rate) => {
  expect(await phone.launch(platform).speech.speak('木です。', 0.8)).toBe('speaking');
  expect(phone.speech.spoken).toEqual([{ text: '木です。', language: 'ja-JP', rate }]);
});

test('on iOS a sentence is heard over music, and with the silent switch on', async () => {
  await phone.launch('ios').speech.speak('木です。', 1);
  expect(phone.sound.mixesWithMusic()).toBe(true);
  expect(phone.sound.mutedBySilentSwitch()).toBe(false);
});

test('a sentence takes the place of the last, however quickly it follows', async () => {
  const { speech } = phone.launch('ios');
  await speech.speak('一', 1);
  await Promise.all([speech.speak('二', 1), speech.speak('三', 1)]);
  expect(phone.speech.queue).toEqual(['三']);
});

test('stopping also cancels a sentence that has not begun', async () => {
  const { speech } = phone.launch('ios');
  await Promise.all([speech.speak('一', 1), speech.stop()]);
  expect(phone.speech.queue).toEqual([]);
});

test('nothing is said until a Japanese voice is installed', async () => {
  const { speech } = phone.launch('android');
  phone.speech.voices = ['en-GB', 'zh-CN'];
  expect(await speech.speak('木', 1)).toBe('no-voice');
  expect(phone.speech.spoken).toEqual([]);
  phone.speech.voices = ['ja-JP'];
  expect(await speech.speak('木', 1)).toBe('speaking');
});

test('a phone with no speech engine has no voice', async () => {
  phone.speech.hasEngine = false;
  expect(await phone.launch('android').speech.speak('木', 1)).toBe('no-voice');
});

test('only Android can open a voice installer', async () => {
  expect(phone.launch('ios').speech.openVoiceInstaller).toBeNull();
  await phone.launch('android').speech.openVoiceInstaller!();
  expect(phone.speech.installerOpened).toBe(true);
});
