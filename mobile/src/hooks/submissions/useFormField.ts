import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_DESCRIPTION_LENGTH } from '@/config/submissionLimits';
import { useFormatters } from '@/hooks/useFormatters';

export interface FormFieldOptions {
  name: string;
  requiredMessage?: string;
  invalidMessage?: string;
  /** Reported when exceeded. Unlike a native `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

/** Binds one field of the enclosing form, so that a change re-renders only the caller. */
export function useFormField<Value>(options: FormFieldOptions) {
  const { t } = useTranslation('submissions');
  const { formatNumber } = useFormatters();
  const { field, fieldState } = useController({ name: options.name });

  function translateError(code?: string): string {
    if (code === 'required' && options.requiredMessage) return options.requiredMessage;
    if (code === 'tooShort') return t('form.tooShort', { minLength: MIN_DESCRIPTION_LENGTH });
    if (code === 'tooLong' && options.characterLimit) {
      return t('form.tooLong', { maxLength: formatNumber(options.characterLimit) });
    }
    if (code === 'inFuture') return t('form.inFuture');
    return options.invalidMessage ?? t('form.invalid');
  }

  const value: Value = field.value;
  const setValue: (value: Value) => void = field.onChange;
  return {
    value,
    setValue,
    registerControl: field.ref,
    error: fieldState.error && translateError(fieldState.error.message),
  };
}
