import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Button } from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { useDevicePosition } from '@/hooks/location/useDevicePosition';
import { useReturnResult } from '@/hooks/submissions/useScreenResult';
import { useAdapters } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';
import type { MapMarker } from '@/types/adapters';
import { roundCoordinates } from '@/utils/coordinates';
import { openSettings } from '@/utils/links';

export function LocationPickerScreen({ route }: ScreenProps<'LocationPicker'>) {
  const { initialLocation } = route.params;
  const { t } = useTranslation(['tipOff', 'common']);
  const { map } = useAdapters();
  const returnResult = useReturnResult();
  const { status, position, requestPosition } = useDevicePosition();
  const [location, setLocation] = useState(initialLocation);
  const [focusedLocation, setFocusedLocation] = useState(initialLocation);
  const [deviceRequest, setDeviceRequest] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function selectDevicePosition(): Promise<void> {
    setDeviceRequest('pending');
    const devicePosition = await requestPosition();
    setDeviceRequest(devicePosition ? 'idle' : 'failed');
    if (!devicePosition) return;
    setLocation(devicePosition);
    setFocusedLocation(devicePosition);
  }

  function getNoticeName() {
    if (deviceRequest !== 'failed') return location ? 'warning' : 'instruction';
    return status === 'denied' || status === 'servicesDisabled' ? status : 'unavailable';
  }

  const noticeName = getNoticeName();
  const focusPoint = focusedLocation ?? position;
  const marker: MapMarker | undefined = location && {
    id: 'incident',
    coordinates: location,
    label: t('locationPicker.markerLabel'),
    icon: 'map-marker',
    isSelected: true,
  };

  return (
    <GuardedScreen
      title={t('locationPicker.title')}
      isScrollable={false}
      footer={
        <>
          <Button
            label={t('locationPicker.useDevice')}
            icon="crosshairs-gps"
            variant="tonal"
            onPress={selectDevicePosition}
            isLoading={deviceRequest === 'pending'}
            isCompact
          />
          <Button
            label={t('locationPicker.confirm')}
            onPress={() => returnResult({ pickedLocation: location && roundCoordinates(location) })}
            isDisabled={!location}
          />
        </>
      }
    >
      <map.View
        label={t('locationPicker.mapLabel')}
        focusPoints={focusPoint ? [focusPoint] : []}
        markers={marker ? [marker] : []}
        userPosition={position}
        onPress={(coordinates) => {
          setLocation(coordinates);
          setDeviceRequest('idle');
        }}
        style={styles.map}
      />
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.notice}>
        <Banner
          tint={noticeName === 'instruction' ? 'blue' : 'amber'}
          icon={noticeName === 'instruction' ? 'gesture-tap' : 'map-marker-alert-outline'}
          message={t(`locationPicker.${noticeName}`)}
          action={
            noticeName === 'denied'
              ? { label: t('common:actions.openSettings'), onPress: openSettings }
              : undefined
          }
          isAnnounced
        />
      </ScrollView>
    </GuardedScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    // Enlarged text scrolls instead of covering the map.
    maxHeight: '40%',
    borderRadius: radius.card,
  },
});
