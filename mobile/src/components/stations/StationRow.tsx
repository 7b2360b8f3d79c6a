import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Text, Touchable } from '@/components/common';
import { useDistanceFormatter } from '@/hooks/stations/useDistanceFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import { hasVictimSupport } from '@/utils/stations/stationResults';
import type { StationResult } from '@/utils/stations/stationResults';

import { StationActions } from './StationActions';

interface StationRowProps {
  result: StationResult;
  /** The selected row also shows the station's badges and actions. */
  isSelected: boolean;
  onPress: (result: StationResult) => void;
}

export const StationRow = memo(function StationRow({
  result,
  isSelected,
  onPress,
}: StationRowProps) {
  const { t } = useTranslation(['stations', 'common']);
  const formatDistance = useDistanceFormatter();
  const isCompactLayout = useIsCompactLayout();
  const { station, distanceKm } = result;
  const location = station.address ?? t(`common:provinces.${station.province}`);
  const distance = distanceKm === undefined ? undefined : formatDistance(distanceKm);
  const isSatellite = station.kind === 'satellite';
  // Green reads as "open now", which is certain only for a station that never closes.
  const hoursTint = station.hours?.startsWith('24') ? 'green' : 'grey';
  const distanceText = distance && (
    <Text variant="bodyStrong" color="accent">
      {distance}
    </Text>
  );

  return (
    <View>
      <Touchable
        testID="station-row"
        label={[station.name, distance, location].filter(Boolean).join(', ')}
        onPress={() => onPress(result)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Text variant="title">{station.name}</Text>
          <Text variant="secondary">{location}</Text>
          {isCompactLayout && distanceText}
        </View>
        {!isCompactLayout && (distanceText ?? <Icon name="chevron-right" color="textSecondary" />)}
      </Touchable>
      {isSelected && (
        <View style={styles.details}>
          {(Boolean(station.hours) || isSatellite || hasVictimSupport(station)) && (
            <View style={styles.chips}>
              {station.hours ? (
                <Chip label={station.hours} tint={hoursTint} icon="clock-outline" />
              ) : null}
              {hasVictimSupport(station) && (
                <Chip label={t('filters.victimSupport')} tint="violet" icon="hand-heart-outline" />
              )}
              {isSatellite && <Chip label={t('kinds.satellite')} tint="grey" />}
            </View>
          )}
          <StationActions station={station} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  details: { gap: spacing.md, marginTop: -spacing.xs, paddingBottom: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
