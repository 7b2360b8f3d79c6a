import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, MAX_CONTROL_FONT_SCALE, radius, sizes, spacing } from '@/theme';
import type { ColorName } from '@/theme';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onBrand',
  tonal: 'blue',
  text: 'accent',
  danger: 'onBrand',
  dangerTonal: 'red',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers where the visible text needs context. */
  accessibilityLabel?: string;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled,
  isCompact,
  style,
}: ButtonProps) {
  const variantStyles = useVariantStyles();
  const isCompactLayout = useIsCompactLayout();
  const color = CONTENT_COLORS[variant];
  const leadingIcon = icon && !isCompactLayout && <Icon name={icon} size={20} color={color} />;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : leadingIcon}
      <Text
        variant={isCompact ? 'bodyStrong' : 'title'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useVariantStyles = createStyles(({ colors, tints }) => ({
  primary: { backgroundColor: colors.brand },
  tonal: { backgroundColor: tints.blue.fill },
  text: {},
  danger: { backgroundColor: colors.emergency },
  dangerTonal: { backgroundColor: tints.red.fill },
}));

const styles = StyleSheet.create({
  button: {
    minWidth: 96,
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
