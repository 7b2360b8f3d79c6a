import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import './deviceEvents';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for every element in development, and jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The stack navigator and the dropdown picker use these deprecated exports of React Native.
const LIBRARY_WARNING = /^(InteractionManager|SafeAreaView) has been deprecated/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) logWarning(message, ...details);
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// Reduced motion turns the stack's transitions off, so that navigation completes synchronously.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: jest.fn(() => true),
}));
// A throttled write would outlive its app and land in the storage of the next test.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: (options) =>
    jest
      .requireActual('@tanstack/query-async-storage-persister')
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

beforeEach(async () => {
  // The app runs on real timers and sockets, so most of its updates happen outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Lets the previous test's app finish its storage writes, also under fake timers.
  await waitForImmediate();
  jest.clearAllMocks();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});
