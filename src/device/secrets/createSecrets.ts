import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from './secrets';

const service = 'api-token';

export function createSecrets(): Secrets {
  return {
    async readToken() {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async writeToken(token) {
      await setGenericPassword('learner', token, {
        service,
        // iOS: a backup cannot carry it to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // Android: a Keystore key that asks for no fingerprint.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}
