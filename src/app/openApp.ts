import { createServiceClock } from '../course/serviceClock';
import type { Device } from '../device/device';
import { DAY } from '../domain/time';
import { createAccount } from '../state/account';
import type { App } from '../state/app';
import type { Config } from '../state/ground';
import { cacheImages } from '../state/images';
import { releaseLeftovers } from '../state/leftovers';
import { createMinutes } from '../state/minutes';
import { createQuiz } from '../state/quiz/quiz';
import { fetchRecordingsAhead } from '../state/recordingsAhead';
import { createReminderStatus, keepReminders } from '../state/reminders';
import { finishCutShortQuiz } from '../state/sessions';
import { createSettings } from '../state/settings';
import { createSyncing } from '../state/syncing';
import { readLearner, readSettings } from '../storage/account';
import { pruneReceipts } from '../storage/outbox';
import { openStorage } from '../storage/storage';
import { readSyncState } from '../storage/syncState';

const RECEIPTS_KEPT_FOR = 30 * DAY;

/** Opens the database and wires the stores together. It reads little, and starts nothing. */
export async function openApp(device: Device, config: Config): Promise<App> {
  const storage = await openStorage(await device.openDatabase());
  const [learner, saved, { clockOffset = 0 }] = await Promise.all([
    readLearner(storage),
    readSettings(storage),
    readSyncState(storage),
  ]);
  const ground = { config, device, storage, clock: createServiceClock(device.clock, clockOffset) };
  const syncing = createSyncing(ground);
  const quiz = createQuiz(ground, syncing);
  return {
    ...ground,
    syncing,
    quiz,
    account: createAccount(ground, syncing, quiz, learner),
    settings: createSettings(storage, saved),
    minutes: createMinutes(ground.clock),
    reminderStatus: createReminderStatus(),
  };
}

/** Starts what runs in the background. Returns how to stop it. */
export function runApp(app: App): () => Promise<void> {
  const { account, clock, device, minutes, storage, syncing } = app;
  // None of these is worth stopping for: each is tried again at the next sync or launch.
  const quietly = (task: Promise<unknown>) => void task.catch(() => {});

  minutes.tick();
  const stopWatching = storage.watch(['synced'], () => {
    quietly(cacheImages(app));
    void app.quiz.betweenSteps(() => finishCutShortQuiz(app));
  });
  const stopFetchingAhead = fetchRecordingsAhead(app);
  const stopReminding = keepReminders(app);
  const stopReleasing = releaseLeftovers(app);
  if (account.store.getState().connected) {
    syncing.start();
    const tidied = storage.write(pruneReceipts(clock.now() - RECEIPTS_KEPT_FOR));
    quietly(tidied.finally(syncing.sync));
  } else {
    // On iOS a token can outlive an uninstall.
    quietly(device.secrets.deleteToken());
  }

  return () => {
    minutes.stop();
    stopWatching();
    stopFetchingAhead();
    stopReminding();
    stopReleasing();
    return syncing.stop();
  };
}
