import { Button, Checkbox, Group, Image, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiMapMarkerPlusOutline } from '@mdi/js';
import { useId } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { getFieldErrors } from '@/api/problem';
import { getPhotoUrl, useRefer } from '@/api/submissions';
import { CountedTextarea } from '@/components/common/CountedTextarea';
import { FormDialog } from '@/components/common/FormDialog';
import { Icon } from '@/components/common/Icon';
import type { SubmissionDialogProps } from '@/components/submission/props';
import { useDraft } from '@/hooks/triage/useDraft';
import { useReviewedVersion } from '@/hooks/triage/useReviewedVersion';
import { validateLength } from '@/utils/text';
import { getReferralSheetPath } from '@/utils/triage/kinds';
import { formatCoordinates } from '@/utils/triage/location';
import { buildReferralSummary, listPhotoIds } from '@/utils/triage/referralSummary';

import { StationSuggestions } from './StationSuggestions';

const MAX_SUMMARY_LENGTH = 4000;

export function ReferralDialog({ submission, onClose }: SubmissionDialogProps) {
  const { id, lat, lng } = submission;
  const navigate = useNavigate();
  const { search } = useLocation();
  const refer = useRefer(id);
  const version = useReviewedVersion(submission.version, refer.error);
  const [summaryDraft, setSummaryDraft] = useDraft(`referral.${id}`);
  const suggestionsId = useId();
  const photoIds = listPhotoIds(submission);
  const locationLine =
    lat !== undefined && lng !== undefined && `Where: ${formatCoordinates({ lat, lng })}`;
  const form = useForm({
    initialValues: {
      destination: '',
      caseNumber: '',
      summary: summaryDraft || buildReferralSummary(submission),
      photoIds: [] as string[],
    },
    validate: {
      destination: validateLength(1, 120),
      caseNumber: validateLength(0, 60),
      summary: validateLength(1, MAX_SUMMARY_LENGTH),
    },
    onValuesChange: ({ summary }) => setSummaryDraft(summary),
  });

  function discardAndClose() {
    setSummaryDraft('');
    onClose();
  }

  const handleSubmit = form.onSubmit((values) =>
    refer.mutate(
      { ...values, caseNumber: values.caseNumber.trim() || undefined, version },
      {
        onSuccess: ({ referrals }) => {
          discardAndClose();
          const referral = referrals.at(-1);
          if (referral)
            void navigate({ pathname: getReferralSheetPath(submission, referral.id), search });
        },
        onError: (error) => form.setErrors(getFieldErrors(error)),
      },
    ),
  );

  return (
    <FormDialog
      title={`Refer ${submission.ref}`}
      submitLabel="Refer and open sheet"
      size={640}
      isDirty={form.isDirty() || summaryDraft !== ''}
      mutation={refer}
      onSubmit={handleSubmit}
      onClose={discardAndClose}
    >
      <Group align="flex-start" wrap="nowrap">
        <TextInput
          label="Refer to"
          placeholder="Station or unit"
          flex={3}
          list={suggestionsId}
          data-autofocus
          {...form.getInputProps('destination')}
        />
        <TextInput label="Case number (optional)" flex={2} {...form.getInputProps('caseNumber')} />
      </Group>
      <StationSuggestions id={suggestionsId} />
      <CountedTextarea
        label="Summary"
        description="Remove anything that could point to the reporter, such as where they live."
        minRows={6}
        characterLimit={MAX_SUMMARY_LENGTH}
        {...form.getInputProps('summary')}
      />
      {locationLine && (
        <Button
          variant="default"
          size="xs"
          mr="auto"
          leftSection={<Icon path={mdiMapMarkerPlusOutline} size={16} />}
          disabled={form.values.summary.includes(locationLine)}
          onClick={() => form.setFieldValue('summary', `${form.values.summary}\n\n${locationLine}`)}
        >
          Add the location
        </Button>
      )}
      {photoIds.length > 0 && (
        <Checkbox.Group label="Photos to include" {...form.getInputProps('photoIds')}>
          <Group gap="xs" mt={4}>
            {photoIds.map((photoId, index) => (
              <Checkbox
                key={photoId}
                value={photoId}
                styles={photoCheckboxStyles}
                label={
                  <Image
                    src={getPhotoUrl(id, photoId)}
                    alt={`Photo ${index + 1}`}
                    loading="lazy"
                    w={132}
                    h={96}
                    radius="md"
                  />
                }
              />
            ))}
          </Group>
        </Checkbox.Group>
      )}
    </FormDialog>
  );
}

const photoCheckboxStyles = {
  body: { position: 'relative' },
  inner: { position: 'absolute', top: 8, left: 8 },
  label: { padding: 0 },
} as const;
