import { View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { radius, sizes, useTheme } from '@/theme';
import type { Tint } from '@/theme';
import type { IconName } from '@/types/icons';

import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';

interface IconBoxProps {
  icon: IconName;
  tint?: Tint | 'brand';
  size?: number;
  isRound?: boolean;
}

export function IconBox({ icon, tint = 'blue', size = sizes.iconBox, isRound }: IconBoxProps) {
  const { tints } = useTheme();
  const boxStyle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : (radius.box * size) / sizes.iconBox,
    alignItems: 'center',
    justifyContent: 'center',
  };

  if (tint === 'brand') {
    return (
      <BrandGradient style={boxStyle}>
        <Icon name={icon} size={size / 2} color="onBrand" />
      </BrandGradient>
    );
  }
  return (
    <View style={[boxStyle, { backgroundColor: tints[tint].fill }]}>
      <Icon name={icon} size={size / 2} color={tint} />
    </View>
  );
}
