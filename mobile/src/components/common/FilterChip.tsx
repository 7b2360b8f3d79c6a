import { createStyles, radius, sizes } from '@/theme';
import type { Action } from '@/types/action';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps extends Action {
  isSelected: boolean;
}

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="control" color={isSelected ? 'onInverse' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { backgroundColor: colors.inverse },
}));
