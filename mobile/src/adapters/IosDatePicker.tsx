import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components/common';
import type { DatePickerProps } from '@/types/adapters';

export function IosDatePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        locale={`${i18n.resolvedLanguage}-ZA`}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
