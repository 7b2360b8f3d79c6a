import { StyleSheet } from 'react-native';

import { paperThemes, useTheme } from './theme';
import type { Theme } from './theme';

/** Builds a style sheet once per colour scheme and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(paperThemes.light.tokens));
  const darkStyles = StyleSheet.create(buildStyles(paperThemes.dark.tokens));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
