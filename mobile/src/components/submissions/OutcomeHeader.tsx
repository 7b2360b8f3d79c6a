import { StyleSheet, View } from 'react-native';

import { IconBox, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { radius, spacing, type Tint, useTheme } from '@/theme';
import type { IconName } from '@/types/icons';

interface OutcomeHeaderProps {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
}

export function OutcomeHeader({ icon, tint, title, message }: OutcomeHeaderProps) {
  const { tints } = useTheme();
  const isLarge = !useIsShortScreen();
  useAnnouncement(`${title}, ${message}`);
  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      <View style={styles.icon}>
        <View
          style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: tints[tint].fill }]}
        />
        <IconBox icon={icon} tint={tint} size={isLarge ? 104 : 56} isRound />
      </View>
      <Text role="heading" variant="display" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  largeHeader: { paddingTop: spacing.lg },
  icon: { marginBottom: spacing.md, padding: spacing.md },
  ring: { borderRadius: radius.pill, opacity: 0.45 },
});
