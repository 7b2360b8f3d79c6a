import { View } from 'react-native';

import { createStyles, fonts, MAX_CONTROL_FONT_SCALE, radius, sizes, spacing } from '@/theme';
import type { Action } from '@/types/action';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps extends Action {
  isSelected: boolean;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="secondary"
          color={isSelected ? 'onInverse' : 'text'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { backgroundColor: colors.inverse },
  label: { fontFamily: fonts.semiBold },
}));
