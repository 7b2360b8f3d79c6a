import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, fonts, GUTTER, MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OfflineBannerProps {
  /** Epoch milliseconds of the last successful fetch. */
  updatedAt: number;
  onRetry: () => void;
}

export function OfflineBanner({ updatedAt, onRetry }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormatters();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatShortDate(updatedAt);
  const message = t(isOnline ? 'states.refreshFailedBanner' : 'states.offlineBanner', { time });
  useAnnouncement(message);

  return (
    <View style={styles.banner}>
      <Icon name={isOnline ? 'cloud-alert-outline' : 'wifi-off'} size={18} color="onBrand" />
      <Text
        variant="secondary"
        color="onBrand"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Touchable label={t('actions.retry')} onPress={() => onRetry()} style={styles.retry}>
        <Text
          variant="secondary"
          color="onBrand"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.retryLabel}
        >
          {t('actions.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    backgroundColor: colors.offlineBanner,
  },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  retry: {
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: GUTTER,
  },
  retryLabel: { fontFamily: fonts.bold },
}));
