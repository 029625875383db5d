import { createStore } from 'zustand/vanilla';
import type { Settings } from '../domain/settings';
import { saveSettings } from '../storage/account';
import type { Storage } from '../storage/storage';

export function createSettings(storage: Storage, saved: Settings) {
  const store = createStore<Settings>(() => saved);
  return {
    store,
    /** Applies at once. If it cannot be kept, it is taken back and this rejects. */
    async change(changes: Partial<Settings>): Promise<void> {
      const before = store.getState();
      store.setState(changes);
      try {
        await storage.write(saveSettings(changes));
      } catch (error) {
        store.setState(before);
        throw error;
      }
    },
  };
}

export type SettingsStore = ReturnType<typeof createSettings>;
