import { useTranslation } from 'react-i18next';

import { MAX_DESCRIPTION_LENGTH } from '@/config/submissionLimits';

import { FormTextField } from './FormTextField';

interface DescriptionFieldProps {
  placeholder: string;
  hint: string;
}

export function DescriptionField({ placeholder, hint }: DescriptionFieldProps) {
  const { t } = useTranslation('submissions');
  return (
    <FormTextField
      name="description"
      label={t('form.description')}
      placeholder={placeholder}
      hint={hint}
      characterLimit={MAX_DESCRIPTION_LENGTH}
      counterThreshold={0}
      multiline
    />
  );
}
