import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { RetentionPolicy } from '@qapha/api-types';
import { useState } from 'react';

import { useSaveRetentionPolicy } from '@/api/retention';
import { Notice } from '@/components/common/Notice';
import { SectionCard } from '@/components/common/SectionCard';
import { showError } from '@/utils/notifications';
import { formatCount, formatNumber } from '@/utils/text';

import { RetentionConfirmDialog } from './RetentionConfirmDialog';

const MAX_RETENTION_DAYS = 36_500;

function validateDayCount(text: string): string | null {
  const isValid =
    /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_RETENTION_DAYS;
  return isValid ? null : `Enter a whole number from 1 to ${formatNumber(MAX_RETENTION_DAYS)}.`;
}

interface RetentionFormProps {
  policy: RetentionPolicy;
}

export function RetentionForm({ policy: { retentionDays } }: RetentionFormProps) {
  const savePolicy = useSaveRetentionPolicy();
  const [proposedDays, setProposedDays] = useState<number | null>(null);
  const form = useForm({
    initialValues: { dayCount: String(retentionDays ?? '') },
    validate: { dayCount: validateDayCount },
  });

  function stopDeleting() {
    savePolicy.mutate(
      {},
      { onSuccess: () => form.setFieldValue('dayCount', ''), onError: showError },
    );
  }

  return (
    <SectionCard title="Retention period">
      <Notice role="status" tint={retentionDays ? 'amber' : 'blue'}>
        {retentionDays
          ? `Records are deleted ${formatCount(retentionDays, 'day')} after they are closed.`
          : 'No period is set, so nothing is deleted.'}
      </Notice>
      <form
        noValidate
        onSubmit={form.onSubmit(({ dayCount }) => setProposedDays(Number(dayCount)))}
      >
        <Stack gap="md">
          <TextInput
            label="Days to keep a closed record"
            description="365 is one year; 1825 is five years."
            inputMode="numeric"
            maw={320}
            {...form.getInputProps('dayCount')}
          />
          <Group gap="sm">
            <Button type="submit">Review change</Button>
            {retentionDays && (
              <Button variant="default" loading={savePolicy.isPending} onClick={stopDeleting}>
                Stop deleting
              </Button>
            )}
          </Group>
        </Stack>
      </form>
      {proposedDays !== null && (
        <RetentionConfirmDialog
          retentionDays={proposedDays}
          onClose={() => setProposedDays(null)}
        />
      )}
    </SectionCard>
  );
}
