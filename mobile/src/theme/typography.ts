// Each weight is imported from its own path: the package index would bundle all 14 font files.
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Headings start large. Scaled further, single words would be wider than a 320 pt screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  header: 1.7,
  title: 1.9,
  bodyStrong: 1.8,
};

/** For buttons and bars, which do not scroll and would otherwise cover the content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
