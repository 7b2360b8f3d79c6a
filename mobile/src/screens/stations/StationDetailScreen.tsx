import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ListGroup, Screen, SectionLabel, Text } from '@/components/common';
import { DetailRow } from '@/components/content/DetailRow';
import { MiniMap } from '@/components/content/MiniMap';
import { PhoneNumberRow } from '@/components/content/PhoneNumberRow';
import { ShareStationRows } from '@/components/stations/ShareStationRows';
import { StationActions } from '@/components/stations/StationActions';
import { STATION_ICONS } from '@/components/stations/stationIcons';
import { useDistanceFormatter } from '@/hooks/stations/useDistanceFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

export function StationDetailScreen({ route }: ScreenProps<'StationDetail'>) {
  const { t } = useTranslation(['stations', 'common']);
  const { formatDate } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const { station, distanceKm } = route.params;
  const { name, kind, lat, lng, address, hours, phones, services } = station;
  const summary = joinDetails(
    t(`common:provinces.${station.province}`),
    distanceKm !== undefined && t('detail.distance', { distance: formatDistance(distanceKm) }),
  );

  return (
    <Screen title={t(`kinds.${kind}`)}>
      <MiniMap
        label={t('detail.mapLabel', { name })}
        coordinates={{ lat, lng }}
        icon={STATION_ICONS[kind]}
      />
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {name}
        </Text>
        <Text color="textSecondary">{summary}</Text>
        {station.hasVictimSupport && (
          <Chip label={t('filters.victimSupport')} tint="violet" icon="hand-heart-outline" />
        )}
      </View>
      <StationActions station={station} />

      {Boolean(address || hours || phones.length || services.length) && (
        <ListGroup>
          {address ? (
            <DetailRow icon="map-marker-outline" label={t('detail.address')} value={address} />
          ) : null}
          {phones.map((phoneNumber) => (
            <PhoneNumberRow key={phoneNumber} phoneNumber={phoneNumber} />
          ))}
          {hours ? (
            <DetailRow icon="clock-outline" label={t('detail.hours')} value={hours} />
          ) : null}
          {services.length > 0 && (
            <DetailRow
              icon="clipboard-check-outline"
              label={t('detail.services')}
              value={services.join('\n')}
            />
          )}
        </ListGroup>
      )}

      <SectionLabel>{t('share.title')}</SectionLabel>
      <ShareStationRows station={station} />
      <Text variant="caption" isCentered>
        {t('detail.updated', { date: formatDate(station.updatedAt) })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.xs },
});
