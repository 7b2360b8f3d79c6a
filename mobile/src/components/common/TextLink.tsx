import { StyleSheet } from 'react-native';

import { fonts, sizes, typography } from '@/theme';
import type { ColorName } from '@/theme';
import type { Action } from '@/types/action';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  color?: ColorName;
}

const HIT_SLOP = (sizes.touchTarget - typography.secondary.lineHeight) / 2;

export function TextLink({ label, onPress, color = 'accent' }: TextLinkProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} hitSlop={HIT_SLOP} style={styles.link}>
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
  label: { fontFamily: fonts.semiBold, textDecorationLine: 'underline' },
});
