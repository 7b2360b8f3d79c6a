import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/common';
import { useFormField } from '@/hooks/submissions/useFormField';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdapters } from '@/hooks/useServices';
import { getCurrentCalendarDate } from '@/utils/calendarDate';

export function IncidentDateField() {
  const { t } = useTranslation('complaint');
  const { formatDate } = useFormatters();
  const { DatePicker } = useAdapters();
  const { value, setValue, registerControl, error } = useFormField<string | null>({
    name: 'incidentDate',
    requiredMessage: t('date.required'),
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getCurrentCalendarDate();

  return (
    <>
      <PickerField
        ref={registerControl}
        label={t('date.label')}
        placeholder={t('date.placeholder')}
        valueText={value ? formatDate(value) : undefined}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('date.label')}
          mode="date"
          initialValue={parseISO(value ?? today)}
          maximumDate={endOfDay(parseISO(today))}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            setValue(lightFormat(date, 'yyyy-MM-dd'));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
