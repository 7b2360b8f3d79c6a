import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { min } from 'date-fns/min';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DatePickerProps } from '@/types/adapters';

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selectedDay, setSelectedDay] = useState<Date>();
  const dialogMode = selectedDay ? 'time' : 'date';

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: selectedDay ?? initialValue,
      maximumDate,
      is24Hour: true,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange: (_event, value) => {
        if (mode === 'datetime' && !selectedDay) return setSelectedDay(value);
        // The time dialog ignores `maximumDate`.
        onConfirm(maximumDate ? min([value, maximumDate]) : value);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialogMode);
  }, [dialogMode]);

  return null;
}
