import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormField } from '@/hooks/submissions/useFormField';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdapters } from '@/hooks/useServices';

import { ClearableRow } from './ClearableRow';

export function IncidentTimeRow() {
  const { t } = useTranslation('tipOff');
  const { formatDateTime } = useFormatters();
  const { DatePicker } = useAdapters();
  const { setValue } = useFormContext();
  const { value, registerControl, error } = useFormField<string | null>({ name: 'incidentAt' });
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date>();

  // Validated at once, because Android's time dialog has no maximum.
  function setIncidentTime(time: Date | null): void {
    setPickerOpenedAt(undefined);
    setValue('incidentAt', time && startOfMinute(time).toISOString(), { shouldValidate: true });
  }

  return (
    <>
      <ClearableRow
        ref={registerControl}
        icon="clock-outline"
        title={t('when.title')}
        placeholder={t('when.placeholder')}
        valueText={value && formatDateTime(value)}
        error={error}
        clearLabel={t('when.remove')}
        onPress={() => {
          Keyboard.dismiss();
          setPickerOpenedAt(new Date());
        }}
        onClear={() => setIncidentTime(null)}
      />
      {pickerOpenedAt && (
        <DatePicker
          title={t('when.pickerTitle')}
          mode="datetime"
          initialValue={value ? new Date(value) : pickerOpenedAt}
          maximumDate={pickerOpenedAt}
          onConfirm={setIncidentTime}
          onCancel={() => setPickerOpenedAt(undefined)}
        />
      )}
    </>
  );
}
