import { StyleSheet, View } from 'react-native';

import { IconBox, Text } from '@/components/common';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import type { IconName } from '@/types/icons';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

/** A read-only field of a record, for a `ListGroup`. */
export function DetailRow({ icon, label, value }: DetailRowProps) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View accessible style={styles.row}>
      {!isCompactLayout && <IconBox icon={icon} tint="grey" />}
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1, justifyContent: 'center' },
});
