import { View } from 'react-native';

import { IconBox } from '@/components/common';
import { createStyles, radius, spacing } from '@/theme';
import type { MapMarker } from '@/types/adapters';

export function MapPin({ icon, isSelected }: Pick<MapMarker, 'icon' | 'isSelected'>) {
  const styles = useStyles();
  return (
    // Android draws a marker into a bitmap of the root view's size, which must include the shadow.
    <View collapsable={false} style={styles.shadowBounds}>
      <View style={styles.ring}>
        <IconBox
          icon={icon}
          tint={isSelected ? 'brand' : 'blue'}
          size={isSelected ? 46 : 32}
          isRound
        />
      </View>
    </View>
  );
}

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={[styles.ring, styles.dot]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shadowBounds: { padding: spacing.xs + 1 },
  ring: {
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
    boxShadow: '0 1px 4px rgba(17, 24, 39, 0.35)',
  },
  halo: { padding: 14, borderRadius: radius.pill, backgroundColor: `${colors.brand}30` },
  dot: { width: 18, height: 18, backgroundColor: colors.brand },
}));
