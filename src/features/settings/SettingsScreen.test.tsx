import { act, screen } from '@testing-library/react-native';
import { eventually, newJourney, press, see } from '../../../testing/phone/journey';
import { phone } from '../../../testing/phone/phone';
import { floorToHour, HOUR } from '../../domain/time';

const ALLOW = 'Allow notifications in system settings';
const { notifications } = phone;
const theSwitch = () => screen.getByRole('switch', { name: /^Review notifications/ });
const titles = () => notifications.scheduled.map(({ title }) => title);

async function switchOn(answer: typeof notifications.answer) {
  const { account, connect } = newJourney();
  notifications.answer = answer;
  const items = [1, 2].map(id => ({
    subjectId: id,
    availableAt: floorToHour(Date.now()) + (id + 1) * HOUR,
  }));
  account.arrange({ items, clearOthers: true });
  await connect();
  await press('Settings', 'tab');
  await press(/^Review notifications/, 'switch');
}

test('reminders are scheduled, follow the minimum, and end with the permission', async () => {
  await switchOn('granted');
  await eventually(() => expect(titles()).toEqual(['1 review is due', '2 reviews are due']));
  await press('Increase minimum due');
  await eventually(() => expect(titles()).toEqual(['2 reviews are due']));
  await press(/^Quiet hours/, 'switch');
  expect(screen.getByLabelText('Quiet until')).toHaveDisplayValue('07:00');

  notifications.permission = 'denied';
  await act(async () => phone.appState.become('active'));
  await see(ALLOW);
  expect(theSwitch()).not.toBeChecked();
  expect(titles()).toEqual([]);
});

test('a denied permission leaves the switch off, and leads to the system’s settings', async () => {
  await switchOn('denied');
  await press(ALLOW);
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  expect(theSwitch()).not.toBeChecked();

  notifications.permission = 'granted';
  await act(async () => phone.appState.become('active'));
  await eventually(() => expect(screen.queryByText(ALLOW)).toBeNull());
});

test('the chosen speed can be heard', async () => {
  await newJourney().connect();
  await press('Settings', 'tab');
  await press('Decrease sentence speed');
  await press(/^Hear this speed/);
  await eventually(() => expect(phone.speech.spoken).toMatchObject([{ rate: 0.45 }]));
});

test('a setting that cannot be saved is taken back, with a message', async () => {
  await newJourney().connect();
  await press('Settings', 'tab');
  phone.database.full = true;
  await press(/^Self-graded/, 'switch');
  await see(/^That setting couldn’t be saved/);
  expect(screen.getByRole('switch', { name: /^Self-graded/ })).not.toBeChecked();
});
