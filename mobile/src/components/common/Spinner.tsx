import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColor } from '@/theme';
import type { ColorName } from '@/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control reports `aria-busy`. */
export function Spinner({ color = 'accent', size = 20 }: SpinnerProps) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={useColor(color)} />
    </View>
  );
}
