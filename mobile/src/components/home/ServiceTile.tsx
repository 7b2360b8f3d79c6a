import { StyleSheet } from 'react-native';

import { Card, IconBox, Text } from '@/components/common';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/useIsCompactLayout';
import { fonts, spacing } from '@/theme';
import type { Tint } from '@/theme';
import type { Action } from '@/types/action';
import type { IconName } from '@/types/icons';

interface ServiceTileProps extends Action {
  icon: IconName;
  tint: Tint;
}

export function ServiceTile({ label, icon, tint, onPress }: ServiceTileProps) {
  // In a narrow half-width tile, a label beside its icon would break inside a word.
  const isNarrow = useIsNarrowLayout();
  const isFullWidth = useIsCompactLayout();
  const isInline = isFullWidth || !isNarrow;

  return (
    <Card
      label={label}
      onPress={onPress}
      style={[styles.tile, isInline && styles.inline, isFullWidth && styles.fullWidth]}
    >
      <IconBox icon={icon} tint={tint} />
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10, padding: 14, paddingRight: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { flexBasis: '100%' },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
