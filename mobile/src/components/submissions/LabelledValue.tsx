import { View } from 'react-native';

import { Text } from '@/components/common';

interface LabelledValueProps {
  label: string;
  /** Nothing renders without a value. */
  value?: string | null;
}

export function LabelledValue({ label, value }: LabelledValueProps) {
  if (!value) return null;
  return (
    <View accessible>
      <Text variant="secondary">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}
