import { View } from 'react-native';

import { createStyles, fonts, radius, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  /** Accessibility label of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="control"
              color={isSelected ? 'accent' : 'grey'}
              isCentered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tabTrack,
  },
  tab: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.selectedTab, ...shadows.card },
  selectedLabel: { fontFamily: fonts.bold },
}));
