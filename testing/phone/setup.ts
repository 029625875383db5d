// Only the native halves are faked. Each library's own JavaScript, with its checks, runs for real.
import { appState as mockAppState } from './appState';
import { database as mockDatabase } from './database';
import { files } from './files';
import { keychain } from './keychain';
import { notifications } from './notifications';
import { sound } from './sound';
import { speech } from './speech';

const mockNativeModules = {
  NotifeeApiModule: notifications.native,
  ReactNativeFs: files.native,
  RNKeychainManager: keychain.native,
  RNSound: sound.native,
  RNSpeech: speech.native,
};

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => {
  const preset = jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules');
  return { __esModule: true, default: { ...preset.default, ...mockNativeModules } };
});
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: mockAppState,
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockDatabase.native },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/src/jest/mock').default,
);
