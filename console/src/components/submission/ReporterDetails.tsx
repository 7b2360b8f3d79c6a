import { Button, Stack, Text } from '@mantine/core';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';

import { useRevealReporter } from '@/api/submissions';
import { Icon } from '@/components/common/Icon';
import { showError } from '@/utils/notifications';

import { DetailField } from './DetailField';
import type { SubmissionProps } from './props';

const MASK = (
  <span role="img" aria-label="Hidden">
    ••••••••••
  </span>
);

export function ReporterDetails({ submission }: SubmissionProps) {
  const reveal = useRevealReporter(submission.id);
  const details = reveal.data;

  return (
    <>
      <Stack gap="sm" aria-live="polite">
        <DetailField label="Name">{details ? details.name : MASK}</DetailField>
        <DetailField label="Phone">{details ? details.phone : MASK}</DetailField>
        {details?.email && <DetailField label="E-mail">{details.email}</DetailField>}
      </Stack>
      <Button
        variant="default"
        size="xs"
        leftSection={<Icon path={details ? mdiEyeOffOutline : mdiEyeOutline} size={16} />}
        loading={reveal.isPending}
        onClick={() =>
          details ? reveal.reset() : reveal.mutate(undefined, { onError: showError })
        }
      >
        {details ? 'Hide details' : 'Reveal details'}
      </Button>
      <Text size="xs" c="dimmed" mt={-6}>
        Each reveal is logged.
      </Text>
    </>
  );
}
