import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet, SwitchRow, TextLink } from '@/components/common';
import { ContactFields } from '@/components/forms/ContactFields';
import { useProfileContact } from '@/hooks/profile/useProfile';
import type { TipOffFormValues } from '@/types/submissions';

import { TipOffPreview } from './TipOffPreview';

export function IdentityFields() {
  const { t } = useTranslation('tipOff');
  const { control, getValues, setValue, clearErrors } = useFormContext<TipOffFormValues>();
  const isAnonymous = useWatch({ control, name: 'anonymous' });
  const profileContact = useProfileContact();
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const tint = isAnonymous ? 'green' : 'amber';

  // An anonymous form holds no name or number, so that its draft holds none either.
  function setAnonymous(anonymous: boolean): void {
    const contact = anonymous ? undefined : profileContact;
    setValue('reporterName', contact?.name ?? '');
    setValue('reporterPhone', contact?.phone ?? '');
    setValue('anonymous', anonymous);
    clearErrors(['reporterName', 'reporterPhone']);
  }

  return (
    <>
      <SwitchRow
        title={t('anonymous.title')}
        subtitle={t(isAnonymous ? 'anonymous.on' : 'anonymous.off')}
        icon={isAnonymous ? 'incognito' : 'incognito-off'}
        tint={tint}
        value={isAnonymous}
        onChange={setAnonymous}
        isTinted
      >
        <TextLink
          label={t('preview.title')}
          color={tint}
          onPress={() => setIsPreviewVisible(true)}
        />
      </SwitchRow>
      {!isAnonymous && <ContactFields nameField="reporterName" phoneField="reporterPhone" />}
      <Sheet
        isVisible={isPreviewVisible}
        title={t('preview.title')}
        onClose={() => setIsPreviewVisible(false)}
      >
        <TipOffPreview values={getValues()} />
      </Sheet>
    </>
  );
}
