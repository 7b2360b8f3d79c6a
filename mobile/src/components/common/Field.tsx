import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, fonts, radius, sizes, spacing, typography } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** For example "97 / 2,000". */
  counter?: string;
  footerStyle?: StyleProp<ViewStyle>;
}

/** The label above a control, and the hint, error and counter below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  footerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const isCompactLayout = useIsCompactLayout();
  useAnnouncement(error && `${label}, ${error}`);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="control">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={[styles.footer, footerStyle]}>
          {error ? <Icon name="alert-circle" size={17} color="red" /> : null}
          <Text
            role={error ? 'alert' : undefined}
            variant={error ? 'captionStrong' : 'caption'}
            color={error ? 'red' : undefined}
            style={[styles.message, isCompactLayout && styles.fullWidthMessage]}
          >
            {error || hint}
          </Text>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </View>
      )}
    </View>
  );
}

/** The frame shared by text, search and picker fields. */
export const useInputStyles = createStyles(({ colors, tints }) => ({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.focus, boxShadow: `0 0 0 1px ${colors.focus}` },
  invalid: { borderColor: tints.red.text, boxShadow: `0 0 0 1px ${tints.red.text}` },
  text: {
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: spacing.sm },
  message: { flex: 1 },
  // Leaves room for the error icon only, so the counter wraps.
  fullWidthMessage: { minWidth: '85%' },
});
