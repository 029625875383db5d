interface Options {
  service?: string;
  accessible?: string;
  storage?: string;
}

function requireUnlocked() {
  if (keychain.locked) throw new Error('User interaction is not allowed.');
}

/** react-native-keychain. */
export const keychain = {
  /** Every call rejects, as before a phone's first unlock. */
  locked: false,
  entries: new Map<string | undefined, Options & { username: string; password: string }>(),

  wipe() {
    keychain.locked = false;
    keychain.entries.clear();
  },

  native: {
    async setGenericPasswordForOptions(options: Options, username: string, password: string) {
      requireUnlocked();
      if (!username || !password) throw new Error('you passed empty or null username/password');
      keychain.entries.set(options.service, { ...options, username, password });
      return { service: options.service, storage: options.storage };
    },
    async getGenericPasswordForOptions({ service }: Options) {
      requireUnlocked();
      return keychain.entries.get(service) ?? false;
    },
    async resetGenericPasswordForOptions({ service }: Options) {
      requireUnlocked();
      keychain.entries.delete(service);
      return true;
    },
  },
};
