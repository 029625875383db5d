import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, newJourney, press, see } from '../../testing/phone/journey';
import { isIos } from '../../testing/phone/platform';

const pause = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

const RADICALS = [1, 2, 3];
const WORD = 9;

async function reviewing(due: number[], setting?: RegExp) {
  const { account, connect, quiz } = newJourney();
  account.arrange({ due, clearOthers: true });
  await connect();
  if (setting) {
    await press('Settings', 'tab');
    await press(setting, 'switch');
    await press('Dashboard', 'tab');
  }
  await press('Start reviews');
  if ((await quiz.prompt()).question === 'meaning' && due.includes(WORD)) {
    await quiz.answer();
    await quiz.next();
  }
  return quiz;
}

test('the keyboard is one that never composes, and one that sends whole words doubles nothing', async () => {
  const quiz = await reviewing([WORD]);
  expect(quiz.field()).toHaveProp('keyboardType', isIos() ? 'ascii-capable' : 'visible-password');
  for (const sent of ['i', 'ik', 'ikk', 'ikki', 'ikkin', 'ikkini'])
    await fireEvent.changeText(quiz.field(), sent);
  expect(quiz.field()).toHaveDisplayValue('いっきに');
});

test('romaji typed inside a word becomes kana there', async () => {
  const quiz = await reviewing([WORD]);
  for (const sent of ['かな', 'かtな', 'かtaな']) await fireEvent.changeText(quiz.field(), sent);
  expect(quiz.field()).toHaveDisplayValue('かたな');
});

test('with the Japanese-keyboard option, text is never rewritten under a composition', async () => {
  const quiz = await reviewing([WORD], /^Japanese keyboard/);
  expect(quiz.field()).toHaveProp('keyboardType', 'default');
  await quiz.type('ikkini');
  expect(quiz.field()).toHaveDisplayValue('ikkini');
});

test('Enter marks the field’s own text, even when that is a key ahead of the app', async () => {
  const quiz = await reviewing(RADICALS);
  const { right } = await quiz.prompt();
  await fireEvent(quiz.field(), 'submitEditing', { nativeEvent: { text: right } });
  await screen.findByLabelText('Correct');
});

test('after a miss, Enter moves on in the same field, which a submit never blurs', async () => {
  const quiz = await reviewing(RADICALS);
  const field = quiz.field();
  const missed = await quiz.answer('quizzical');
  await quiz.next();
  expect((await quiz.prompt()).id).not.toBe(missed.id);
  expect(quiz.field() === field).toBe(true);
  expect(field).toHaveProp('submitBehavior', 'submit');
  expect(field).toHaveDisplayValue('');
});

test('a shortcut acts only in an empty field, and letters always type', async () => {
  const quiz = await reviewing(RADICALS);
  await quiz.type('>');
  await see('Skipped');
  await eventually(() => expect(quiz.field()).toHaveDisplayValue(''));
  await quiz.type('usdw?>');
  expect(quiz.field()).toHaveDisplayValue('usdw?>');
});

test('an Enter that crosses with moving on by itself does not answer the next card', async () => {
  const quiz = await reviewing(RADICALS, /^Move on/);
  const { id, right } = await quiz.answer();
  await eventually(async () => expect((await quiz.prompt()).id).not.toBe(id));
  await fireEvent(quiz.field(), 'submitEditing', { nativeEvent: { text: right } });
  await pause(100);
  expect(screen.queryByLabelText(/^(Correct|Wrong)$/)).toBeNull();
  expect(quiz.field()).toHaveDisplayValue('');
});

test('a key that follows a shortcut at once is all that the next card gets', async () => {
  const quiz = await reviewing(RADICALS);
  await quiz.type('>');
  await see('Skipped');
  await fireEvent.changeText(quiz.field(), '>f');
  expect(quiz.field()).toHaveDisplayValue('f');
});

test('a word pasted later stays whole, though it begins with the last answer', async () => {
  const quiz = await reviewing(RADICALS);
  await quiz.answer('fire');
  await quiz.next();
  await pause(1100);
  await fireEvent.changeText(quiz.field(), 'fireworks');
  expect(quiz.field()).toHaveDisplayValue('fireworks');
});

test('on a marked card the key pressed is the command, whatever marks the answer holds', async () => {
  const quiz = await reviewing(RADICALS);
  await quiz.answer('why?');
  await quiz.type('<');
  await eventually(() => expect(screen.queryByLabelText('Wrong')).toBeNull());
});
