import type { Reminders } from './reminders';

/** A page cannot schedule a notification without a push server, and this app has no server. */
export function createReminders(): Reminders {
  return {
    supported: false,
    isPermitted: async () => false,
    requestPermission: async () => false,
    openSystemSettings: async () => {},
    schedule: async () => {},
    clear: async () => {},
    onOpened: () => () => {},
  };
}
