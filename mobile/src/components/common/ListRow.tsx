import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { sizes, spacing } from '@/theme';
import type { ColorName, Tint } from '@/theme';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityHint'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: Tint;
  textColor?: ColorName;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  /** Replaces the trailing icon. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  /** Defaults to a chevron in a pressable row. */
  trailingIcon?: IconName;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  textColor,
  onPress,
  isDisabled,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  trailing,
  trailingIcon = onPress && 'chevron-right',
  ...accessibilityProps
}: ListRowProps) {
  const isCompactLayout = useIsCompactLayout();
  const content = (
    <>
      {icon && !isCompactLayout && <IconBox icon={icon} tint={tint} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={textColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={textColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing || (trailingIcon && <Icon name={trailingIcon} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 1, paddingVertical: 3 },
});
