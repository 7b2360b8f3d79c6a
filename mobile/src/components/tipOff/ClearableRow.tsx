import { type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, IconButton, ListRow } from '@/components/common';
import { ScrollIntoViewContext } from '@/components/common/ScrollBody';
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
  /** `focus` scrolls the row into view. */
  ref?: Ref<{ focus(): void }>;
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
  ref,
}: ClearableRowProps) {
  const rowRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView?.(rowRef) }));

  return (
    <View ref={rowRef} collapsable={false} style={Boolean(error) && styles.invalid}>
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
