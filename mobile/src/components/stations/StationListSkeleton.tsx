import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/theme';

const ROW_COUNT = 5;

export function StationListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="45%" height={16} />
          <Skeleton width="75%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
});
