import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme';

export function BrandGradient(viewProps: ViewProps) {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.brand, colors.brandDark]} {...viewProps} />;
}
