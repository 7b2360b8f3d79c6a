import { TextField, type TextFieldProps } from '@/components/common';
import { type FormFieldOptions, useFormField } from '@/hooks/submissions/useFormField';
import { useFormatters } from '@/hooks/useFormatters';
import { countCharacters } from '@/utils/text';

interface FormTextFieldProps extends FormFieldOptions, Omit<TextFieldProps, 'error' | 'counter'> {
  /** The character count from which the counter shows. */
  counterThreshold?: number;
}

export function FormTextField({
  name,
  requiredMessage,
  invalidMessage,
  characterLimit,
  counterThreshold = Infinity,
  ...textFieldProps
}: FormTextFieldProps) {
  const { formatNumber } = useFormatters();
  const { value, setValue, registerControl, error } = useFormField<string>({
    name,
    requiredMessage,
    invalidMessage,
    characterLimit,
  });
  const characterCount = countCharacters(value);
  const counter =
    characterLimit && characterCount >= counterThreshold
      ? `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`
      : undefined;

  return (
    <TextField
      ref={registerControl}
      value={value}
      onChangeText={setValue}
      error={error}
      counter={counter}
      // The keyboard and the autofill service would otherwise learn names from a report, and
      // suggest them to the next person who uses the phone.
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      {...textFieldProps}
    />
  );
}
