import { View } from 'react-native';

import { createStyles, fonts, radius, sizes, spacing } from '@/theme';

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
            style={styles.touchTarget}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant="control"
                color={isSelected ? 'accent' : 'grey'}
                isCentered
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </Text>
            </View>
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
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tabTrack,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.selectedTab, ...shadows.card },
  selectedLabel: { fontFamily: fonts.bold },
}));
