import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, radius, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Renders a standalone card in `tint` instead of a row for a `ListGroup`. */
  isTinted?: boolean;
  /** Shown under the subtitle of a tinted row, outside the switch's touch target. */
  children?: ReactNode;
}

const THUMB_TRAVEL = 20;
const ICON_SIZE = 22;

export function SwitchRow({
  title,
  subtitle,
  icon,
  tint,
  isDisabled,
  value,
  onChange,
  isTinted,
  children,
}: SwitchRowProps) {
  const styles = useStyles();
  const cardIcon = useIsCompactLayout() ? undefined : icon;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const rowProps: ListRowProps = {
    role: 'switch',
    'aria-checked': value,
    accessibilityLabel: title,
    accessibilityHint: subtitle,
    title,
    subtitle,
    isDisabled,
    onPress: () => onChange(!value),
    trailing: (
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    ),
  };

  if (!isTinted) return <ListRow {...rowProps} icon={icon} tint={tint} />;
  return (
    <Card tint={tint} style={styles.card}>
      <View style={styles.cardRow}>
        {cardIcon && <Icon name={cardIcon} size={ICON_SIZE} color={tint} />}
        <View style={styles.cardContent}>
          <ListRow {...rowProps} textColor={tint} />
        </View>
      </View>
      {children && <View style={[styles.footer, cardIcon && styles.indented]}>{children}</View>}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.success },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onBrand },
  card: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  cardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cardContent: { flex: 1 },
  footer: { marginTop: -spacing.sm, paddingBottom: spacing.md },
  indented: { paddingLeft: ICON_SIZE + spacing.md },
}));
