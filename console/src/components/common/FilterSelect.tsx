import { NativeSelect, type NativeSelectProps } from '@mantine/core';

import type { Option } from '@/utils/labels';

interface FilterSelectProps extends Omit<NativeSelectProps, 'data' | 'value' | 'onChange'> {
  options: Option<string>[];
  /** The label of the option that applies no filter. */
  emptyLabel?: string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterSelect({
  options,
  emptyLabel = 'Any',
  value,
  onChange,
  ...selectProps
}: FilterSelectProps) {
  return (
    <NativeSelect
      data={[{ value: '', label: emptyLabel }, ...options]}
      value={value ?? ''}
      onChange={(event) => onChange(event.currentTarget.value || undefined)}
      {...selectProps}
    />
  );
}
