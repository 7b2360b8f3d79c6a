import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { CrimeStat } from '@qapha/api-types';

import { getFieldErrors } from '@/api/problem';
import { type SeriesSelection, useCorrectCount } from '@/api/stats';
import { FormDialog } from '@/components/common/FormDialog';
import { Notice } from '@/components/common/Notice';
import { showSuccess } from '@/utils/notifications';
import { PUBLICATION_RULES } from '@/utils/stats/publication';
import { validateLength } from '@/utils/text';

import { PublicationFields } from './PublicationFields';

interface CorrectionDialogProps {
  selection: SeriesSelection;
  /** Undefined to add a count for another period. */
  stat?: CrimeStat;
  onClose: () => void;
}

export function CorrectionDialog({ selection, stat, onClose }: CorrectionDialogProps) {
  const correctCount = useCorrectCount();
  const form = useForm({
    initialValues: {
      period: stat?.period ?? '',
      count: stat?.count.toString() ?? '',
      source: stat?.source ?? '',
      publishedAt: stat?.publishedAt ?? '',
    },
    validate: {
      ...PUBLICATION_RULES,
      period: validateLength(1, 60),
      count: (text) =>
        /^\d{1,8}$/.test(text.trim()) ? null : 'Enter a whole number in digits only.',
    },
  });

  const handleSubmit = form.onSubmit((values) =>
    correctCount.mutate(
      { ...selection, ...values, count: Number(values.count) },
      {
        onSuccess: () => {
          showSuccess('The count is saved.');
          onClose();
        },
        onError: (error) => form.setErrors(getFieldErrors(error)),
      },
    ),
  );

  return (
    <FormDialog
      title={stat ? 'Correct count' : 'Add count'}
      submitLabel="Save"
      size={560}
      isDirty={form.isDirty()}
      mutation={correctCount}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text fw={700}>
        {selection.category} in {selection.region}
      </Text>
      <SimpleGrid cols={2}>
        <TextInput
          label="Period"
          description={
            stat ? undefined : 'Such as 2024/25 or Jan–Mar 2025. A count for it is replaced.'
          }
          readOnly={stat !== undefined}
          data-autofocus={stat ? undefined : true}
          {...form.getInputProps('period')}
        />
        <TextInput
          label="Recorded crimes"
          inputMode="numeric"
          data-autofocus
          {...form.getInputProps('count')}
        />
      </SimpleGrid>
      <PublicationFields getInputProps={form.getInputProps} />
      {stat?.isSum && (
        <Notice>
          This sum of stations becomes a published figure, which later sums do not replace.
        </Notice>
      )}
      {stat?.regionLevel === 'station' && (
        <Notice>Totals that were summed from this count change with it.</Notice>
      )}
    </FormDialog>
  );
}
