import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenProtection } from '@/adapters/screenProtection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setProtected(%s) calls only the function of this platform', async (isProtected, expected) => {
  await screenProtection.setProtected(isProtected);

  const calledNames = Object.keys(ScreenCapture).filter(
    (name) => ScreenCapture[name].mock?.calls.length,
  );
  expect(calledNames).toEqual([expected[Platform.OS]]);
});
