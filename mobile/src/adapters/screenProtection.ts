import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtectionAdapter } from '@/types/adapters';

const MAX_BLUR_INTENSITY = 1;

export const screenProtection: ScreenProtectionAdapter = {
  setProtected(isProtected) {
    if (Platform.OS === 'ios') {
      return isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the app in the recent-apps list and blocks screenshots.
    return isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
