import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColor } from '@/theme';
import type { ColorName } from '@/theme';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColor(color)} />;
}
