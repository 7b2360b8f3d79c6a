import { StyleSheet, View } from 'react-native';

import { Field, IconButton, ListRow } from '@/components/common';
import { spacing } from '@/theme';
import type { IconName } from '@/types/icons';

interface ClearableRowProps {
  icon: IconName;
  title: string;
  placeholder: string;
  valueText: string | null;
  error?: string;
  clearLabel: string;
  onPress: () => void;
  onClear: () => void;
}

/** An optional value that is chosen in a picker. */
export function ClearableRow({
  icon,
  title,
  placeholder,
  valueText,
  error,
  clearLabel,
  onPress,
  onClear,
}: ClearableRowProps) {
  return (
    <View style={Boolean(error) && styles.invalid}>
      <Field label={title} isLabelHidden error={error}>
        <View style={styles.row}>
          <View style={styles.content}>
            <ListRow
              icon={icon}
              tint={valueText ? 'green' : 'blue'}
              title={title}
              subtitle={valueText ?? placeholder}
              trailing={valueText ? <View /> : undefined}
              onPress={onPress}
            />
          </View>
          {valueText ? (
            <IconButton
              icon="close"
              label={clearLabel}
              onPress={onClear}
              style={styles.clearButton}
            />
          ) : null}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});
