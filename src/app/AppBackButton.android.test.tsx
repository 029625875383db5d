import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { eventually, newJourney, press, see, tapSubject } from '../../testing/phone/journey';

const RADICALS = [1, 2, 3];
/** 万, which has stroke data. */
const KANJI = 7;
const WORD = 9;

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
beforeEach(() => exitApp.mockClear());

/** As on a phone, an open dialog takes the press, and the app's listeners never hear it. */
async function back() {
  const dialog = screen.container.queryAll(node => node.type === 'Modal').at(-1);
  await act(async () => {
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

const gone = (text: string | RegExp) =>
  eventually(() => expect(screen.queryByText(text)).toBeNull());
const onDashboard = () =>
  eventually(() => expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected());

test('it closes a dialog, then goes from a tab to Dashboard, and only then leaves the app', async () => {
  await newJourney().connect();
  await press('Settings', 'tab');
  await press('Sign out');
  await see('Sign out?');
  await back();
  await gone('Sign out?');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();

  await back();
  await onDashboard();
  expect(exitApp).not.toHaveBeenCalled();
  await back();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('it leaves a review ready to resume with its miss, and never returns to it from Summary', async () => {
  const { account, connect, quiz } = newJourney();
  account.arrange({ due: RADICALS, clearOthers: true });
  await connect();
  await press('Set up');
  await see('Set up reviews');
  await eventually(() => expect(screen.getByRole('button', { name: /^Start/ })).toBeEnabled());
  await press(/^Start/);
  const missed = await quiz.answer('quizzical');
  await back();
  await onDashboard();

  await press('Resume session · 3 left');
  await quiz.finish();
  await see('Summary');
  await back();
  await onDashboard();
  await eventually(() => expect(account.ledger()).toHaveLength(3));
  expect(account.ledger().filter((entry: any) => entry.wrongMeaning > 0)).toMatchObject([
    { subjectId: missed.id, wrongMeaning: 1 },
  ]);
});

test('it asks before a typed synonym is lost, and stays on the card', async () => {
  const { account, connect, quiz } = newJourney();
  account.arrange({ due: RADICALS, clearOthers: true });
  await connect();
  await press('Start reviews');
  const { id } = await quiz.answer('quizzical');
  await press('Add synonym');
  await fireEvent.changeText(screen.getByLabelText('Synonym'), 'my own word');
  await back();
  await see('Discard what you typed?');
  await back();
  expect(screen.getByLabelText('Synonym')).toHaveDisplayValue('my own word');

  await back();
  await press('Discard');
  await gone('Discard what you typed?');
  expect(await quiz.prompt()).toMatchObject({ id });
});

test('it asks before a typed token is lost', async () => {
  await newJourney().connect();
  await press('Settings', 'tab');
  await press(/^Replace token/);
  await fireEvent.changeText(await screen.findByLabelText('API token'), 'half a token');
  await back();
  await press('Keep editing');
  expect(screen.getByLabelText('API token')).toHaveDisplayValue('half a token');

  await back();
  await press('Discard');
  await eventually(() => expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected());
});

test('it turns lesson pages back, keeps the picks, and leaves a lesson quiz ready to resume', async () => {
  const { account, connect, quiz } = newJourney();
  account.arrange({ lessons: [KANJI, WORD], clearOthers: true });
  await connect();
  await press('Pick lessons');
  await tapSubject(KANJI);
  await tapSubject(WORD);
  await press('Start 2 lessons');
  await press('Next');
  await see('Lesson 2 of 2');
  await back();
  await see('Lesson 1 of 2');
  await back();

  await press('Start 2 lessons');
  await press('Next');
  await press('Start quiz');
  await quiz.answer();
  await back();
  await back();
  await press('Resume lesson quiz · 2 left');
  await quiz.finish();
  await eventually(() => expect(account.lessonSubjectIds()).toEqual([]));
});

test('it asks before leaving a round of writing practice, which cannot be resumed', async () => {
  const { account, connect, quiz } = newJourney();
  account.arrange({ items: [{ subjectId: KANJI, stage: 9 }], clearOthers: true });
  await connect();
  await press('Practice');
  await press(/^Burned items/, 'radio');
  await press(/^By writing/, 'radio');
  await see(/^1 item/);
  await press('Start practice');
  await quiz.prompt();
  await back();
  await see('Leave practice?');
  await back();
  await gone('Leave practice?');
  expect(await quiz.prompt()).toMatchObject({ id: KANJI, question: 'writing' });

  await back();
  await press('Leave');
  await see('Start practice');
});

test('it goes from the writing pad to the item, and from there to the search as it was left', async () => {
  const { connect, standIn } = newJourney();
  const { characters } = standIn.subject(KANJI).data;
  await connect();
  await press('Search', 'tab');
  await fireEvent.changeText(screen.getByPlaceholderText(/^Characters/), characters);
  await tapSubject(KANJI);
  await press('Write it');
  await screen.findByTestId('writing-pad');
  await back();
  await eventually(() => expect(screen.getByRole('button', { name: 'Write it' })).toBeVisible());
  await back();
  expect(await screen.findByPlaceholderText(/^Characters/)).toHaveDisplayValue(characters);
});
