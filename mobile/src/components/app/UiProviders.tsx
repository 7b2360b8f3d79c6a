import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { paperThemes } from '@/theme';

interface UiProvidersProps {
  isDark: boolean;
  children: ReactNode;
}

export function UiProviders({ isDark, children }: UiProvidersProps) {
  // The hook merges into Paper's MD3 defaults. Importing `MD3LightTheme` instead would bundle
  // every Paper component, because Paper's Babel plugin has no mapping for it.
  const theme = usePaperTheme<MD3Theme>(isDark ? paperThemes.dark : paperThemes.light);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={theme}>{children}</PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
