import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, SectionLabel } from '@/components/common';
import { IncidentDateField } from '@/components/complaint/IncidentDateField';
import { StationField } from '@/components/complaint/StationField';
import { ContactFields } from '@/components/forms/ContactFields';
import { DescriptionField } from '@/components/forms/DescriptionField';
import { FormNotices } from '@/components/forms/FormNotices';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { COMPLAINT_TYPES } from '@/config/submissionChoices';
import { MAX_EMAIL_LENGTH } from '@/config/submissionLimits';
import { useProfileContact } from '@/hooks/profile/useProfile';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import type { ScreenProps } from '@/navigation/types';
import { complaintSchema, createComplaintValues } from '@/services/forms/complaintForm';
import { findQueueItem } from '@/services/submissions/submissionData';
import type { ComplaintFormValues } from '@/types/submissions';

export function ComplaintFormScreen({ navigation, route }: ScreenProps<'ComplaintForm'>) {
  const { t } = useTranslation('complaint');
  const item = useSubmissionData((data) => findQueueItem(data, route.params?.queueItemId));
  const { form, isDraftRestored, submitForm, resetForm } = useQueuedForm({
    schema: complaintSchema,
    blankValues: createComplaintValues(),
    draftKey: 'complaint',
    edit:
      item?.payload.kind === 'complaint'
        ? { item, values: createComplaintValues(item.payload.fields) }
        : undefined,
    onEnqueued: (submissionId) => navigation.replace('Receipt', { submissionId }),
  });

  // The description is not carried over, because it was written to be sent with a name. It stays
  // in the complaint's draft.
  function openAnonymousTipOff(): void {
    if (form.getValues('description') === '') resetForm();
    navigation.replace('TipOffForm', { category: 'corruption' });
  }

  return (
    <FormProvider {...form}>
      <GuardedScreen
        title={t('title')}
        footer={<SubmitButton label={t('send')} icon="send" onPress={submitForm} />}
      >
        <FormNotices
          editedItem={item}
          isDraftRestored={isDraftRestored}
          onDiscardDraft={resetForm}
        />
        <Banner tint="grey" icon="account-voice" message={t('introduction')} />
        <StationField />
        <IncidentDateField />
        <FormSelect
          name="type"
          label={t('type.label')}
          placeholder={t('type.placeholder')}
          requiredMessage={t('type.required')}
          options={COMPLAINT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
        <CorruptionOffer onAccept={openAnonymousTipOff} />
        <DescriptionField placeholder={t('descriptionPlaceholder')} hint={t('descriptionHint')} />
        <SectionLabel>{t('contactLabel')}</SectionLabel>
        <ProfileContactButton />
        <ContactFields nameField="name" phoneField="phone" />
        <FormTextField
          name="email"
          label={t('email.label')}
          invalidMessage={t('email.invalid')}
          characterLimit={MAX_EMAIL_LENGTH}
          inputMode="email"
          autoCapitalize="none"
          enterKeyHint="done"
        />
      </GuardedScreen>
    </FormProvider>
  );
}

interface CorruptionOfferProps {
  onAccept: () => void;
}

function CorruptionOffer({ onAccept }: CorruptionOfferProps) {
  const { t } = useTranslation('complaint');
  if (useWatch<ComplaintFormValues, 'type'>({ name: 'type' }) !== 'corruption') return null;
  return (
    <Banner
      tint="green"
      icon="incognito"
      title={t('corruption.title')}
      message={t('corruption.message')}
      action={{ label: t('corruption.action'), onPress: onAccept }}
      isAnnounced
    />
  );
}

/** Profile details enter a form only at the user's request. */
function ProfileContactButton() {
  const { t } = useTranslation('complaint');
  const { setValue } = useFormContext<ComplaintFormValues>();
  const { name, phone } = useProfileContact();
  if (!name && !phone) return null;

  function fillContactFields(): void {
    if (name) setValue('name', name, { shouldValidate: true });
    if (phone) setValue('phone', phone, { shouldValidate: true });
  }

  return (
    <Button
      label={t('useProfile')}
      icon="account-outline"
      variant="tonal"
      onPress={fillContactFields}
      isCompact
    />
  );
}
