import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';

import { parseDateParameter } from '@/utils/dates';

interface DateFilterInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | undefined;
  /** Called with a complete date, or with undefined when a field that is not required is emptied. */
  onChange: (date: string | undefined) => void;
}

export function DateFilterInput({ value, onChange, ...inputProps }: DateFilterInputProps) {
  // Typing a year passes through 0002, 0020 and 0202, which must not become filters.
  const [partialDate, setPartialDate] = useState<string | null>(null);

  function changeText(text: string) {
    const date = parseDateParameter(text);
    const isPartial = !date && (text !== '' || inputProps.required);
    setPartialDate(isPartial ? text : null);
    if (!isPartial) onChange(date);
  }

  return (
    <TextInput
      type="date"
      max="2999-12-31"
      value={partialDate ?? value ?? ''}
      onChange={(event) => changeText(event.currentTarget.value)}
      onBlur={() => setPartialDate(null)}
      {...inputProps}
    />
  );
}
