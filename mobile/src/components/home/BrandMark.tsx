import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BrandGradient } from '@/components/common';
import { radius, spacing, useTheme } from '@/theme';
import { BRAND_MARK_PATH } from '@/theme/brandMark';

export function BrandMark() {
  const { colors } = useTheme();
  return (
    <BrandGradient aria-hidden style={styles.box}>
      <Svg width={28} height={28} viewBox="0 0 100 100">
        <Path d={BRAND_MARK_PATH} fill={colors.onBrand} />
      </Svg>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.sm, borderRadius: radius.box },
});
