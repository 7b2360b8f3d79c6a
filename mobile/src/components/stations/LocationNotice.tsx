import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Spinner, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PositionStatus } from '@/store/positionStore';
import { spacing } from '@/theme';
import { openSettings } from '@/utils/links';

interface LocationNoticeProps {
  status: Exclude<PositionStatus, 'checking' | 'found'>;
  onRequest: () => void;
}

/** Explains why the list is not sorted by distance, and offers the remedy. */
export function LocationNotice({ status, onRequest }: LocationNoticeProps) {
  const { t } = useTranslation(['stations', 'common']);
  const title = t(`location.${status}.title`);
  const message = t(`location.${status}.message`);
  useAnnouncement(title);

  if (status === 'undetermined' || status === 'locating') {
    return (
      <Card tint="blue" style={styles.card}>
        <View style={styles.row}>
          {status === 'locating' && <Spinner />}
          <View style={styles.text}>
            <Text variant="bodyStrong" color="blue">
              {title}
            </Text>
            <Text variant="secondary" color="blue">
              {message}
            </Text>
          </View>
        </View>
        {status === 'undetermined' && (
          <Button label={t('location.use')} icon="crosshairs-gps" onPress={onRequest} isCompact />
        )}
      </Card>
    );
  }

  const action =
    status === 'denied'
      ? { label: t('common:actions.openSettings'), onPress: openSettings }
      : { label: t('location.retry'), onPress: onRequest };
  return (
    <Banner
      tint="amber"
      icon="map-marker-off-outline"
      title={title}
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
