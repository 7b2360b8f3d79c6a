import { Radio, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { CloseReason } from '@qapha/api-types';

import { useChangeStatus } from '@/api/submissions';
import { FormDialog } from '@/components/common/FormDialog';
import { Notice } from '@/components/common/Notice';
import { useDraft } from '@/hooks/triage/useDraft';
import { useReviewedVersion } from '@/hooks/triage/useReviewedVersion';
import { toOptions } from '@/utils/labels';
import { CLOSE_REASON_LABELS } from '@/utils/triage/labels';

import type { SubmissionDialogProps } from './props';

export function CloseDialog({ submission, onClose }: SubmissionDialogProps) {
  const changeStatus = useChangeStatus(submission.id);
  const version = useReviewedVersion(submission.version, changeStatus.error);
  const [unsentReply] = useDraft(`reply.${submission.id}`);
  const form = useForm<{ closeReason: CloseReason }>({
    initialValues: { closeReason: 'actioned' },
  });

  const handleSubmit = form.onSubmit(({ closeReason }) =>
    changeStatus.mutate({ status: 'Closed', closeReason, version }, { onSuccess: onClose }),
  );

  return (
    <FormDialog
      title={`Close ${submission.ref}`}
      submitLabel="Close record"
      size={460}
      mutation={changeStatus}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text>
        The citizen sees the status Closed, without the reason, and can no longer add updates.
      </Text>
      <Radio.Group label="Reason" {...form.getInputProps('closeReason')}>
        <Stack gap="sm" mt={6}>
          {toOptions(CLOSE_REASON_LABELS).map((option, index) => (
            <Radio key={option.value} {...option} data-autofocus={index === 0 || undefined} />
          ))}
        </Stack>
      </Radio.Group>
      {unsentReply && <Notice tint="amber">You have a reply that has not been sent.</Notice>}
    </FormDialog>
  );
}
