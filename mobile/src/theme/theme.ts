import { configureFonts, useTheme as usePaperTheme } from 'react-native-paper';

import { darkColors, darkTints, lightColors, lightTints } from './colors';
import type { Colors, Tint, Tints } from './colors';
import { shadows } from './layout';
import { fonts } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
  shadows: typeof shadows;
}

/** A colour role, or a tint, which stands for that tint's text colour. */
export type ColorName = keyof Colors | Tint;

function createPaperTheme(tokens: Theme) {
  const { colors, tints, isDark } = tokens;
  return {
    dark: isDark,
    tokens,
    // The family name selects the weight; a numeric weight makes Android fall back to Roboto.
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.focus,
      onPrimary: colors.card,
      primaryContainer: tints.blue.fill,
      onPrimaryContainer: tints.blue.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.skeleton,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tints.red.text,
      backdrop: colors.scrim,
    },
  };
}

export const paperThemes = {
  light: createPaperTheme({ isDark: false, colors: lightColors, tints: lightTints, shadows }),
  dark: createPaperTheme({ isDark: true, colors: darkColors, tints: darkTints, shadows }),
};

export function useTheme(): Theme {
  return usePaperTheme<typeof paperThemes.light>().tokens;
}

function isTint(name: ColorName): name is Tint {
  return name in lightTints;
}

export function useColor(name: ColorName): string {
  const { colors, tints } = useTheme();
  return isTint(name) ? tints[name].text : colors[name];
}
