import { StyleSheet } from 'react-native';

import { fonts, sizes, typography } from '@/theme';
import type { ColorName } from '@/theme';
import type { Action } from '@/types/action';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  color?: ColorName;
}

// Padding with a negative margin, because `hitSlop` does not extend past the parent's bounds.
const TOUCH_PADDING = (sizes.touchTarget - typography.secondary.lineHeight) / 2;

export function TextLink({ label, onPress, color = 'accent' }: TextLinkProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
  label: { fontFamily: fonts.semiBold, textDecorationLine: 'underline' },
});
