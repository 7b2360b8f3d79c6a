import { useState } from 'react';

import { OptionList } from './OptionList';
import type { SelectOption } from './OptionList';
import { PickerField } from './PickerField';
import type { PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

interface SelectProps<Value extends string> extends Omit<
  PickerFieldProps,
  'valueText' | 'onPress'
> {
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  isSearchable = false,
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        isScrollable={false}
        isFullHeight={isSearchable}
      >
        <OptionList
          label={fieldProps.label}
          options={options}
          value={value ?? null}
          isSearchable={isSearchable}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
