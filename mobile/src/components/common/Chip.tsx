import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';
import type { Tint } from '@/theme';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export function Chip({ label, tint = 'blue', icon }: ChipProps) {
  const { tints } = useTheme();
  return (
    // The outer row keeps the chip at its content width in both row and column parents.
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: tints[tint].fill }]}>
        {icon && <Icon name={icon} size={15} color={tint} />}
        <Text variant="captionStrong" color={tint} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-start', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.lg,
  },
  label: { flexShrink: 1 },
});
