import { createStyles, radius, sizes } from '@/theme';
import type { ColorName } from '@/theme';
import type { IconName } from '@/types/icons';

import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  tonal: 'blue',
  neutral: 'grey',
  primary: 'onBrand',
  floating: 'text',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'isLoading' | 'isDisabled' | 'style'
> {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isLoading = false,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  tonal: { backgroundColor: tints.blue.fill },
  neutral: { backgroundColor: tints.grey.fill },
  primary: { backgroundColor: colors.brand },
  floating: { backgroundColor: colors.card, ...shadows.floating },
}));
