import { screen } from '@testing-library/react-native';
import { newJourney, press, see } from '../../testing/phone/journey';
import { phone } from '../../testing/phone/phone';
import { MIGRATIONS } from '../storage/migrations';

const setVersion = (version: number) => phone.database.rows(`PRAGMA user_version = ${version}`);

test('a database that will not open, or is from a newer release, is kept with its token', async () => {
  const { connect, network, relaunch } = newJourney();
  await connect();
  network.online = false;

  phone.database.damaged = true;
  await relaunch();
  await see('Your saved data can’t be opened');

  phone.database.damaged = false;
  setVersion(MIGRATIONS.length + 1);
  await press('Try again');
  await see('Update the app');
  expect(screen.queryByText(/clear the app’s data/)).toBeNull();

  setVersion(MIGRATIONS.length);
  await press('Try again');
  await see('Level 1');
  expect(phone.keychain.entries.size).toBe(1);
});
