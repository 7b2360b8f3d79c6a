import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Field, ListGroup, SectionLabel } from '@/components/common';
import { DescriptionField } from '@/components/forms/DescriptionField';
import { FormNotices } from '@/components/forms/FormNotices';
import { FormSelect } from '@/components/forms/FormSelect';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { LinkedPersonCard } from '@/components/people/LinkedPersonCard';
import { IdentityFields } from '@/components/tipOff/IdentityFields';
import { IncidentTimeRow } from '@/components/tipOff/IncidentTimeRow';
import { LocationRow } from '@/components/tipOff/LocationRow';
import { PhotosRow } from '@/components/tipOff/PhotosRow';
import { SuspectRow } from '@/components/tipOff/SuspectRow';
import { HELPLINES } from '@/config/helplines';
import { TIP_OFF_CATEGORIES } from '@/config/submissionChoices';
import { useFormField } from '@/hooks/submissions/useFormField';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import type { ScreenProps } from '@/navigation/types';
import { createTipOffValues, tipOffSchema } from '@/services/forms/tipOffForm';
import { findQueueItem } from '@/services/submissions/submissionData';
import type { TipOffFormValues } from '@/types/submissions';
import { callNumber } from '@/utils/links';

export function TipOffFormScreen({ navigation, route }: ScreenProps<'TipOffForm'>) {
  const { category, personId, queueItemId, draftKey } = route.params ?? {};
  const { t } = useTranslation('tipOff');
  const item = useSubmissionData((data) => findQueueItem(data, queueItemId));
  const { form, isDraftRestored, submitForm, resetForm, runPicker } = useQueuedForm({
    schema: tipOffSchema,
    blankValues: createTipOffValues({
      category: category ?? (personId ? 'personOfInterest' : undefined),
      personOfInterestId: personId,
    }),
    draftKey: draftKey ?? `tip.${personId ?? category ?? 'general'}`,
    edit:
      item?.payload.kind === 'tip'
        ? { item, values: createTipOffValues(item.payload.fields, item.photos) }
        : undefined,
    onEnqueued: (submissionId) => navigation.replace('Receipt', { submissionId }),
  });

  return (
    <FormProvider {...form}>
      <GuardedScreen title={t('title')} footer={<SendButton onPress={submitForm} />}>
        <FormNotices
          editedItem={item}
          isDraftRestored={isDraftRestored}
          onDiscardDraft={resetForm}
        />
        <Banner
          tint="grey"
          icon="phone-alert-outline"
          message={t('emergency', { number: HELPLINES.police })}
          onPress={() => void callNumber(HELPLINES.police)}
        />
        <IdentityFields />
        <LinkedPersonField />
        <FormSelect
          name="category"
          label={t('category.label')}
          placeholder={t('category.placeholder')}
          requiredMessage={t('category.required')}
          options={TIP_OFF_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        />
        <DescriptionField placeholder={t('descriptionPlaceholder')} hint={t('descriptionHint')} />
        <SectionLabel>{t('detailsLabel')}</SectionLabel>
        <ListGroup>
          <IncidentTimeRow />
          <LocationRow />
          <SuspectRow />
          <PhotosRow runPicker={runPicker} />
        </ListGroup>
      </GuardedScreen>
    </FormProvider>
  );
}

function LinkedPersonField() {
  const { t } = useTranslation(['tipOff', 'people']);
  const { value, setValue, error } = useFormField<string | null>({
    name: 'personOfInterestId',
    invalidMessage: t('personUnknown'),
  });
  if (!value) return null;
  return (
    <Field label={t('people:linked.label')} isLabelHidden error={error}>
      <LinkedPersonCard personId={value} onRemove={() => setValue(null)} />
    </Field>
  );
}

interface SendButtonProps {
  onPress: () => void;
}

function SendButton({ onPress }: SendButtonProps) {
  const { t } = useTranslation('tipOff');
  const isAnonymous = useWatch<TipOffFormValues, 'anonymous'>({ name: 'anonymous' });
  return (
    <SubmitButton
      label={t(isAnonymous ? 'sendAnonymously' : 'sendWithName')}
      icon="send"
      onPress={onPress}
    />
  );
}
