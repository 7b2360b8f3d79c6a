import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { fonts, sizes, spacing } from '@/theme';
import type { Tint } from '@/theme';
import type { Action } from '@/types/action';
import type { IconName } from '@/types/icons';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface BannerProps {
  /** A red banner is an error and is announced. */
  tint?: Tint;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A link under the message. Use either this or `onPress`. */
  action?: Action;
  onPress?: () => void;
  /** Set it on a notice that appears while the user is on the screen. */
  isAnnounced?: boolean;
}

export function Banner({
  tint = 'blue',
  icon = 'information-outline',
  title,
  message,
  action,
  onPress,
  isAnnounced,
}: BannerProps) {
  const isCompactLayout = useIsCompactLayout();
  const label = [title, message].filter(Boolean).join(', ');
  const isError = tint === 'red';
  useAnnouncement(isError || isAnnounced ? label : undefined);
  const pressProps = onPress ? { label, onPress } : {};

  return (
    <Card tint={tint} style={styles.banner} {...pressProps}>
      {!isCompactLayout && <Icon name={icon} color={tint} />}
      <View role={isError ? 'alert' : undefined} style={styles.text}>
        {title ? (
          <Text variant="control" color={tint} style={styles.title}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={tint}>
            {message}
          </Text>
        ) : null}
        {action && <TextLink {...action} color={tint} />}
      </View>
      {onPress && <Icon name="chevron-right" color={tint} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  title: { fontFamily: fonts.bold },
});
