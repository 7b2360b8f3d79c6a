import type { Station } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/theme';
import { callNumber, openDirections } from '@/utils/links';

interface StationActionsProps {
  station: Station;
}

export function StationActions({ station }: StationActionsProps) {
  const { t } = useTranslation('stations');
  const { name, phones } = station;
  const [phone] = phones;

  return (
    <View style={styles.row}>
      {phone !== undefined && (
        <Button
          label={t('actions.call')}
          accessibilityLabel={t('actions.callStation', { name })}
          icon="phone"
          onPress={() => callNumber(phone)}
          isCompact
          style={styles.button}
        />
      )}
      <Button
        label={t('actions.directions')}
        accessibilityLabel={t('actions.directionsToStation', { name })}
        icon="directions"
        variant="tonal"
        onPress={() => openDirections(station, name)}
        isCompact
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
