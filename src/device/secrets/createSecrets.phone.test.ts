import { phone } from '../../../testing/phone/phone';
import { createSecrets } from './createSecrets';

const secrets = createSecrets();

beforeEach(phone.wipe);

test('the newest token is kept until it is deleted', async () => {
  expect(await secrets.readToken()).toBeNull();
  await secrets.writeToken('old');
  await secrets.writeToken('new');
  expect(await createSecrets().readToken()).toBe('new');
  await secrets.deleteToken();
  expect(await secrets.readToken()).toBeNull();
});

test('the token stays on this device and needs no fingerprint', async () => {
  await secrets.writeToken('token');
  expect([...phone.keychain.entries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('a locked keychain is an error, not a missing token', async () => {
  await secrets.writeToken('token');
  phone.keychain.locked = true;
  await expect(secrets.readToken()).rejects.toThrow();
});
