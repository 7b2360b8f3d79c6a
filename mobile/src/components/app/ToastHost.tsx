import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { Icon, Text, TextLink } from '@/components/common';
import { useIsForeground } from '@/hooks/useIsForeground';
import { createStyles, GUTTER, radius, sizes, spacing } from '@/theme';
import type { Action } from '@/types/action';
import type { IconName } from '@/types/icons';

interface ToastCardProps extends ToastConfigParams<{ action?: Action }> {
  icon: IconName;
}

function ToastCard({ icon, isVisible, text1, props: { action }, hide }: ToastCardProps) {
  const styles = useStyles();
  const isForeground = useIsForeground();
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible || !isForeground) return null;

  return (
    <View role="status" style={styles.card}>
      <Icon name={icon} color="onInverse" />
      <Text variant="control" color="onInverse" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <View>
          <TextLink
            label={action.label}
            color="onInverse"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        </View>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="check-circle-outline" />,
  error: (params) => <ToastCard {...params} icon="alert-circle-outline" />,
  info: (params) => <ToastCard {...params} icon="information-outline" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // Below the header, so that a toast never covers Back or Quick exit.
  return <Toast config={toastConfig} topOffset={insets.top + sizes.header + spacing.md} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  message: { flex: 1 },
}));
