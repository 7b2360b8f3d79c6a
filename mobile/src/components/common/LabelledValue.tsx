import { View } from 'react-native';

import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  /** Nothing renders without a value. */
  value?: string | null;
  /** For public text only: keyboards keep a clipboard history. */
  isSelectable?: boolean;
}

export function LabelledValue({ label, value, isSelectable }: LabelledValueProps) {
  if (!value) return null;
  return (
    <View accessible>
      <Text variant="secondary">{label}</Text>
      <Text selectable={isSelectable}>{value}</Text>
    </View>
  );
}
