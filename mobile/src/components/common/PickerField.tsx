import { useContext, useImperativeHandle, useRef } from 'react';
import type { Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { spacing } from '@/theme';
import type { IconName } from '@/types/icons';

import { Field, useInputStyles } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { ScrollIntoViewContext } from './ScrollBody';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends Omit<FieldProps, 'counter'> {
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** `focus` scrolls the field into view; react-hook-form calls it on the first invalid field. */
  ref?: Ref<{ focus(): void }>;
  style?: StyleProp<ViewStyle>;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  isDisabled,
  ref,
  style,
  ...fieldProps
}: PickerFieldProps) {
  const { label, error } = fieldProps;
  const inputStyles = useInputStyles();
  const containerRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView?.(containerRef) }));

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <Field {...fieldProps}>
        <Touchable
          label={valueText ? `${label}, ${valueText}` : label}
          accessibilityHint={error}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[inputStyles.frame, styles.row, Boolean(error) && inputStyles.invalid]}
        >
          <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} />
        </Touchable>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
