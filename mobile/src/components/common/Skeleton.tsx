import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue, ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, pulseStyle]}
    />
  );
}

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('states.loading')} {...viewProps} />;
}

interface SkeletonListProps {
  rowCount?: number;
  /** Side of each row's leading image; 0 omits it. */
  imageSize?: number;
}

export function SkeletonList({ rowCount = 4, imageSize = sizes.iconBox }: SkeletonListProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          {imageSize > 0 && (
            <Skeleton width={imageSize} height={imageSize} borderRadius={radius.box} />
          )}
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="90%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
