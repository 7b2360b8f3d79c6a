import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '@/theme';
import type { Tint } from '@/theme';
import type { Action } from '@/types/action';

import { Touchable } from './Touchable';

interface BaseCardProps {
  children: ReactNode;
  tint?: Tint;
  /** The larger radius and padding of a screen's main card. */
  isFeature?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pressable card requires an accessibility label. */
type CardProps = BaseCardProps & (Action | { label?: undefined; onPress?: undefined });

export function Card({ children, tint, isFeature, style, label, onPress }: CardProps) {
  const { tints } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    isFeature ? styles.feature : styles.regular,
    tint ? { backgroundColor: tints[tint].fill } : styles.elevated,
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  regular: { padding: spacing.lg, borderRadius: radius.card },
  feature: { padding: spacing.xl, borderRadius: radius.sheet },
  elevated: { backgroundColor: colors.card, ...shadows.card },
}));
