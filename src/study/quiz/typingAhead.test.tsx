import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, newJourney, press, see } from '../../../testing/phone/journey';
import { phone } from '../../../testing/phone/phone';

const KANJI = 4;

/** One kanji, with its first half marked right and the answer still on its way to the disk. */
async function whileSaving(first: 'meaning' | 'reading') {
  const { account, connect, quiz } = newJourney();
  account.arrange({ due: [KANJI], clearOthers: true });
  await connect();
  await press('Start reviews');
  while ((await quiz.prompt()).question !== first) {
    await quiz.answer(first === 'meaning' ? 'nupenupe' : 'quizzical');
    await quiz.next();
  }
  const save = phone.database.holdWrites();
  const { right } = await quiz.answer();
  const enter = (text = quiz.field().props.value) =>
    fireEvent(quiz.field(), 'submitEditing', { nativeEvent: { text } });
  async function nextCard() {
    save();
    await eventually(async () => expect((await quiz.prompt()).question).not.toBe(first));
  }
  return { quiz, right, enter, save, nextCard };
}

test('keys pressed before the next card appears are its answer, in kana if it wants a reading', async () => {
  const { quiz, enter, nextCard } = await whileSaving('meaning');
  await enter();
  await quiz.type('kaw');
  await nextCard();
  await quiz.type('a');
  expect(quiz.field().props.value).toBe('かわ');
});

test('a field that the phone has yet to empty passes on the new keys alone', async () => {
  const { quiz, right, enter, nextCard } = await whileSaving('meaning');
  await enter();
  await fireEvent.changeText(quiz.field(), `${right}k`);
  await nextCard();
  await fireEvent.changeText(quiz.field(), `${right}ka`);
  await quiz.type('wa');
  expect(quiz.field().props.value).toBe('かわ');
});

test('a double Enter moves on once, and never offers the last answer to the next card', async () => {
  const { quiz, right, enter, nextCard } = await whileSaving('reading');
  await enter(right);
  await enter(right);
  await nextCard();
  await enter(right);
  await quiz.type('ka');
  expect(quiz.field().props.value).toBe('ka');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByLabelText(/^(Correct|Wrong)$/)).toBeNull();
});

test('Enter cannot answer a card that has yet to appear', async () => {
  const { quiz, enter, nextCard } = await whileSaving('reading');
  await enter();
  await quiz.type('zzz');
  await enter();
  await nextCard();
  await quiz.type('z');
  expect(quiz.field().props.value).toBe('zzzz');
  expect(screen.queryByLabelText(/^(Correct|Wrong)$/)).toBeNull();
});

test('a shortcut pressed before the next card appears is obeyed', async () => {
  const { quiz, enter, save } = await whileSaving('meaning');
  await enter();
  await quiz.type('#');
  save();
  await see('Wrapping up');
  expect(quiz.field().props.value).toBe('');
});

test('an answer that could not be saved returns to the field', async () => {
  const { quiz, right, enter, save } = await whileSaving('meaning');
  await enter();
  phone.database.full = true;
  save();
  await see('That was not saved');
  await eventually(() => expect(quiz.field().props.value).toBe(right));
  phone.database.full = false;
  await enter();
  await eventually(() => screen.getByLabelText('Correct'));
});
