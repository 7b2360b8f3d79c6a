import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common';
import { useAdapters } from '@/hooks/useServices';
import { GUTTER, spacing } from '@/theme';
import type { Coordinates } from '@/types/adapters';
import { NEAREST_STATION_COUNT } from '@/utils/stations/stationResults';
import type { StationResult } from '@/utils/stations/stationResults';

import { STATION_ICONS } from './stationIcons';

interface StationMapProps {
  results: StationResult[];
  selectedIndex: number;
  firstVisibleIndex: number;
  focusPoints: Coordinates[];
  position?: Coordinates;
  isLocating: boolean;
  insets: { top: number; bottom: number };
  onSelect: (stationId: string) => void;
  onLocate: () => void;
}

export function StationMap({
  results,
  selectedIndex,
  firstVisibleIndex,
  focusPoints,
  position,
  isLocating,
  insets,
  onSelect,
  onLocate,
}: StationMapProps) {
  const { t } = useTranslation('stations');
  const { map } = useAdapters();
  const [focusKey, setFocusKey] = useState(0);

  // A thousand markers would stall a cheap phone, so they follow the rows in view.
  const startIndex = Math.min(firstVisibleIndex, results.length - NEAREST_STATION_COUNT);
  const endIndex = startIndex + NEAREST_STATION_COUNT;
  const markers = results
    .filter((_, index) => index === selectedIndex || (index >= startIndex && index < endIndex))
    .map(({ station: { id, lat, lng, name, kind } }) => ({
      id,
      coordinates: { lat, lng },
      label: name,
      icon: STATION_ICONS[kind],
      isSelected: id === results[selectedIndex]?.station.id,
    }));

  return (
    <>
      <map.View
        label={t('mapLabel')}
        markers={markers}
        focusPoints={focusPoints.map(({ lat, lng }) => ({ lat, lng }))}
        focusKey={focusKey}
        userPosition={position}
        insets={insets}
        onMarkerPress={onSelect}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon="crosshairs-gps"
        label={t('location.recentre')}
        variant="floating"
        isLoading={isLocating}
        onPress={() => {
          setFocusKey(focusKey + 1);
          onLocate();
        }}
        style={[styles.locateButton, { bottom: insets.bottom + spacing.lg }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  locateButton: { position: 'absolute', right: GUTTER },
});
