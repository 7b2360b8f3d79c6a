import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { MAX_FONT_SCALES, typography, useColor } from '@/theme';
import type { ColorName, TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

export function Text({ variant = 'body', color, isCentered, style, ...textProps }: TextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  const textColor = useColor(color ?? defaultColor);
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
