import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { createStyles, spacing } from '@/theme';
import type { MapAdapter, MapViewProps } from '@/types/adapters';

import { DeviceMap } from './DeviceMap';

function UnavailableMap({ insets, style }: MapViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[styles.notice, { paddingTop: insets?.top, paddingBottom: insets?.bottom }, style]}
    >
      <Icon name="map-marker-off-outline" size={28} color="grey" />
      <Text variant="secondary" color="grey" isCentered>
        {t('states.mapUnavailable')}
      </Text>
    </View>
  );
}

/** Google's map view crashes the process when the manifest has no API key. Expo Go has its own. */
export function createMapAdapter(): MapAdapter {
  const isAvailable =
    Platform.OS === 'ios' ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return { isAvailable, View: isAvailable ? DeviceMap : UnavailableMap };
}

const useStyles = createStyles(({ tints }) => ({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    backgroundColor: tints.grey.fill,
  },
}));
