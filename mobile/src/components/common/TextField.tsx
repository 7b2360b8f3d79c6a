import { useState } from 'react';
import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { spacing, typography, useTheme } from '@/theme';

import { Field, useInputStyles } from './Field';
import type { FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  footerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      footerStyle={footerStyle}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.focus}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.frame,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 118,
    maxHeight: 220,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.md + 2,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
