import { Select, type SelectOption } from '@/components/common';
import { useFormField } from '@/hooks/submissions/useFormField';

interface FormSelectProps {
  name: string;
  label: string;
  placeholder: string;
  requiredMessage: string;
  options: SelectOption[];
  isSearchable?: boolean;
  isDisabled?: boolean;
}

export function FormSelect({ name, requiredMessage, ...selectProps }: FormSelectProps) {
  const { value, setValue, registerControl, error } = useFormField<string | null>({
    name,
    requiredMessage,
  });
  return (
    <Select
      {...selectProps}
      ref={registerControl}
      value={value}
      onChange={setValue}
      error={error}
    />
  );
}
