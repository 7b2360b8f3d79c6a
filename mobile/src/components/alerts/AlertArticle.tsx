import type { Alert } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, SectionLabel, Text } from '@/components/common';
import { MiniMap } from '@/components/content/MiniMap';
import { PublicImage } from '@/components/content/PublicImage';
import { useAlertSummary } from '@/hooks/alerts/useAlertSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme';
import { openDirections } from '@/utils/links';
import { joinDetails } from '@/utils/text';

interface AlertArticleProps {
  alert: Alert;
}

export function AlertArticle({ alert }: AlertArticleProps) {
  const { t } = useTranslation('alerts');
  const { formatDateTime } = useFormatters();
  const { icon, tint, typeName, regionName } = useAlertSummary(alert);
  const { title, lat, lng } = alert;

  return (
    <>
      <View style={styles.heading}>
        <Chip label={typeName} tint={tint} icon={icon} />
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="secondary">
          {joinDetails(regionName, formatDateTime(alert.publishedAt))}
        </Text>
      </View>
      {alert.imageUrl !== undefined && (
        <PublicImage
          path={alert.imageUrl}
          thumbnailPath={alert.thumbnailUrl}
          label={t('reader.imageLabel', { title })}
          contentFit="contain"
          style={styles.image}
        />
      )}
      <Text selectable style={styles.body}>
        {alert.body}
      </Text>
      {alert.expiresAt !== undefined && (
        <Chip
          label={t('reader.expires', { time: formatDateTime(alert.expiresAt) })}
          tint="grey"
          icon="clock-outline"
        />
      )}
      {lat !== undefined && lng !== undefined && (
        <>
          <SectionLabel>{t('reader.location')}</SectionLabel>
          <MiniMap label={t('reader.mapLabel')} coordinates={{ lat, lng }} icon={icon} />
          <Button
            label={t('reader.openMap')}
            icon="map-outline"
            variant="tonal"
            onPress={() => openDirections({ lat, lng }, title)}
            isCompact
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.xs },
  image: { aspectRatio: 4 / 3, borderRadius: radius.card },
  body: { fontSize: 16, lineHeight: 25 },
});
