import { Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { hasStatus } from '@/api/problem';
import { useChangeDuplicate } from '@/api/submissions';
import { FormDialog } from '@/components/common/FormDialog';
import { KINDS } from '@/utils/triage/kinds';

import type { SubmissionDialogProps } from './props';

export function DuplicateDialog({ submission, onClose }: SubmissionDialogProps) {
  const changeDuplicate = useChangeDuplicate(submission.id);
  const kindName = KINDS[submission.kind].name.toLowerCase();
  const form = useForm({
    initialValues: { ref: '' },
    validate: { ref: isNotEmpty('Enter a reference.') },
  });

  const handleSubmit = form.onSubmit((change) =>
    changeDuplicate.mutate(change, {
      onSuccess: onClose,
      onError: (error) => {
        if (hasStatus(error, 422))
          form.setFieldError('ref', `No ${kindName} with this reference can be the original.`);
      },
    }),
  );

  return (
    <FormDialog
      title={`Link ${submission.ref} as a duplicate`}
      submitLabel="Link"
      size={460}
      mutation={changeDuplicate}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text>
        Staff see the link on both records. Neither citizen is told, and neither record is closed.
      </Text>
      <TextInput
        label="Reference of the original"
        spellCheck={false}
        data-autofocus
        {...form.getInputProps('ref')}
      />
    </FormDialog>
  );
}
