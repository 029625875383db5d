import type { Device } from '../../src/device/device';
import { appState } from './appState';
import { database } from './database';
import { files } from './files';
import { keychain } from './keychain';
import { notifications } from './notifications';
import { sound } from './sound';
import { speech } from './speech';

export const PLATFORMS = ['ios', 'android'] as const;

/**
 * The simulated phone under every `*.test.tsx` and `*.phone.test.ts`. It is an iPhone, except in
 * Jest's `android` project or after `launch` says otherwise.
 * With fake timers, leave `setImmediate` real: SQLite's queue runs on it.
 */
export const phone = {
  appState,
  database,
  files,
  keychain,
  notifications,
  sound,
  speech,

  /** Ends the process and keeps what is on disk. Unmount the app first, and render it again after. */
  relaunch() {
    for (const part of [appState, notifications, sound, speech]) part.relaunch();
  },

  /** A new phone. Call it before each test. */
  wipe() {
    phone.relaunch();
    for (const part of [database, files, keychain, notifications, sound, speech]) part.wipe();
  },

  /**
   * Loads every module anew as the given platform, as a real launch does. That includes React, so
   * a test that renders afterwards must `require` the app and the testing library again.
   */
  launch(platform: (typeof PLATFORMS)[number]): Device {
    jest.resetModules();
    require('react-native').Platform.OS = platform;
    return require('../../src/device/createDevice').createDevice();
  },
};
