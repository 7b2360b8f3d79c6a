import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/hooks/submissions/useFormField';
import { useScreenResult } from '@/hooks/submissions/useScreenResult';
import type { Coordinates } from '@/types/adapters';
import { formatCoordinates } from '@/utils/coordinates';

import { ClearableRow } from './ClearableRow';

export function LocationRow() {
  const { t } = useTranslation('tipOff');
  const navigation = useNavigation();
  const { value, setValue } = useFormField<Coordinates | null>({ name: 'location' });
  useScreenResult('pickedLocation', setValue);

  return (
    <ClearableRow
      icon="map-marker-radius-outline"
      title={t('where.title')}
      placeholder={t('where.placeholder')}
      valueText={value && formatCoordinates(value)}
      clearLabel={t('where.remove')}
      onPress={() => navigation.navigate('LocationPicker', { initialLocation: value ?? undefined })}
      onClear={() => setValue(null)}
    />
  );
}
