import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { radius, sizes, spacing, useColor } from '@/theme';
import type { IconName } from '@/types/icons';
import { callNumber } from '@/utils/links';

interface CallCardProps {
  title: string;
  subtitle: string;
  number: string;
  icon: IconName;
  color: 'emergency' | 'support';
}

export function CallCard({ title, subtitle, number, icon, color }: CallCardProps) {
  const backgroundColor = useColor(color);
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => callNumber(number)}
      style={[styles.card, { backgroundColor }]}
    >
      {!isCompactLayout && (
        <View style={styles.iconCircle}>
          <Icon name={icon} color="onBrand" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="title" color="onBrand">
          {title}
        </Text>
        <Text variant="secondary" color="onBrand">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  iconCircle: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.18)',
  },
  text: { flex: 1 },
});
