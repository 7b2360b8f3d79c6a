import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/config/submissionLimits';
import { preventLineBreaks } from '@/utils/text';

import { FormTextField } from './FormTextField';

const EXAMPLE_PHONE_NUMBER = preventLineBreaks('082 123 4567');

interface ContactFieldsProps {
  nameField: string;
  phoneField: string;
}

export function ContactFields({ nameField, phoneField }: ContactFieldsProps) {
  const { t } = useTranslation('submissions');
  const { setFocus } = useFormContext();
  return (
    <>
      <FormTextField
        name={nameField}
        label={t('form.name')}
        requiredMessage={t('form.nameRequired')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(phoneField)}
      />
      <FormTextField
        name={phoneField}
        label={t('form.phone')}
        requiredMessage={t('form.phoneRequired')}
        invalidMessage={t('form.phoneInvalid', { example: EXAMPLE_PHONE_NUMBER })}
        inputMode="tel"
        enterKeyHint="done"
      />
    </>
  );
}
