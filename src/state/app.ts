import type { Account } from './account';
import type { Ground } from './ground';
import type { Minutes } from './minutes';
import type { Quiz } from './quiz/quiz';
import type { ReminderStatus } from './reminders';
import type { SettingsStore } from './settings';
import type { Syncing } from './syncing';

/** The running app, less its screens. Queries and actions take it as their first argument. */
export interface App extends Ground {
  account: Account;
  settings: SettingsStore;
  syncing: Syncing;
  quiz: Quiz;
  minutes: Minutes;
  reminderStatus: ReminderStatus;
}
