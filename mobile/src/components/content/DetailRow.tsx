import { StyleSheet, View } from 'react-native';

import { IconBox, LabelledValue } from '@/components/common';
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
    <View style={styles.row}>
      {!isCompactLayout && <IconBox icon={icon} tint="grey" />}
      <View style={styles.text}>
        <LabelledValue label={label} value={value} isSelectable />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1, justifyContent: 'center' },
});
