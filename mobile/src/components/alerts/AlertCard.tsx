import type { Alert } from '@qapha/api-types';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, Text } from '@/components/common';
import { PublicImage } from '@/components/content/PublicImage';
import { useAlertSummary } from '@/hooks/alerts/useAlertSummary';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { radius, spacing } from '@/theme';

interface AlertCardProps {
  alert: Alert;
  onPress: () => void;
}

export function AlertCard({ alert, onPress }: AlertCardProps) {
  const { icon, tint, typeName, regionName, relativeTime } = useAlertSummary(alert);
  const isCompactLayout = useIsCompactLayout();

  return (
    <Card
      label={[alert.title, typeName, regionName, relativeTime].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <Chip label={typeName} tint={tint} icon={icon} />
        <Text variant="caption">{relativeTime}</Text>
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="title">{alert.title}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {alert.body.replace(/\s+/g, ' ')}
          </Text>
        </View>
        {alert.thumbnailUrl !== undefined && !isCompactLayout && (
          <PublicImage path={alert.thumbnailUrl} isPersisted style={styles.thumbnail} />
        )}
      </View>
      <View style={styles.region}>
        <Icon name="map-marker-outline" size={15} color="textSecondary" />
        <Text variant="caption">{regionName}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  content: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  thumbnail: { width: 64, height: 64, borderRadius: radius.box },
  region: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
