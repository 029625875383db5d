import { act, fireEvent, screen } from '@testing-library/react-native';
import { eventually, newJourney, press, see, tapSubject } from '../../testing/phone/journey';
import { phone } from '../../testing/phone/phone';
import { floorToHour, HOUR } from '../domain/time';

const { appState, notifications } = phone;
const titles = () => notifications.scheduled.map(({ title }) => title);

/** Two reviews are due and a third is coming. It ends in Settings. */
async function withReminder() {
  const journey = newJourney();
  const items = [{ subjectId: 3, availableAt: floorToHour(Date.now()) + 3 * HOUR }];
  journey.account.arrange({ due: [1, 2], items, clearOthers: true });
  await journey.connect();
  await press('Settings', 'tab');
  await press(/^Review notifications/, 'switch');
  await eventually(() => expect(titles()).toEqual(['3 reviews are due']));
  return journey;
}

function tapReminder() {
  notifications.deliverUntil(Date.now() + 3 * HOUR);
  notifications.tap();
}

async function tapFromBackground() {
  await act(async () => appState.become('background'));
  await act(async () => {
    tapReminder();
    appState.become('active');
  });
}

test('a tap brings a running app from any screen to where reviews start', async () => {
  const { quiz } = await withReminder();
  await press(/^About/);
  await tapFromBackground();
  await press('Start reviews');
  expect(await quiz.prompt()).toMatchObject({ question: 'meaning' });
});

test('a tap that launches the app is taken, and opens it ready to review, offline too', async () => {
  const { network, quiz, relaunch } = await withReminder();
  network.online = false;
  await relaunch(tapReminder);
  await press('Start reviews');
  await quiz.prompt();
  expect(await notifications.native.getInitialNotification()).toBeNull();
  expect(notifications.tray).toEqual([]);
});

test('a tap during a session leaves the card and what was typed', async () => {
  const { quiz } = await withReminder();
  await press('Dashboard', 'tab');
  await press('Start reviews');
  const asked = await quiz.prompt();
  await quiz.type('half');
  await tapFromBackground();
  await eventually(() => expect(titles()).toHaveLength(1));
  expect(await quiz.prompt()).toEqual(asked);
  expect(quiz.field()).toHaveDisplayValue('half');
});

test('a tap while reading a lesson stays on it', async () => {
  const { account } = await withReminder();
  account.arrange({ lessons: [4] });
  await press('Dashboard', 'tab');
  await press('Refresh');
  await press('Pick lessons');
  await tapSubject(4);
  await press('Start 1 lesson');
  await screen.findByTestId(/^lesson-/);
  await tapFromBackground();
  expect(screen.getByTestId(/^lesson-/)).toBeOnTheScreen();
});

test('leaving the app in the middle of a session counts out what was answered', async () => {
  const { network, quiz } = await withReminder();
  network.online = false;
  await press('Dashboard', 'tab');
  await press('Start reviews');
  await quiz.answer();
  await act(async () => appState.become('background'));
  await eventually(() => expect(titles()[0]).toBe('2 reviews are due'));
});

test('signing out cancels them', async () => {
  await withReminder();
  await press('Sign out');
  await see('Sign out?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await eventually(() => expect(titles()).toEqual([]));
});
