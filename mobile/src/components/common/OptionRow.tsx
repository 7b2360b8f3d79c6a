import { View } from 'react-native';

import { createStyles, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'blue' : 'text'}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'blue' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ tints }) => ({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.lg,
  },
  selected: { backgroundColor: tints.blue.fill },
  text: { flex: 1 },
}));
