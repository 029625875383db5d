import { readLaunchConfig } from '../launchConfig.web';
import type { Secrets } from './secrets';

export function createSecrets(): Secrets {
  // The launcher can be restarted with another API, which must never see this one's token.
  const key = `token ${readLaunchConfig().apiUrl}`;
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}
