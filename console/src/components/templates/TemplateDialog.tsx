import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReplyTemplate } from '@qapha/api-types';

import { getFieldErrors } from '@/api/problem';
import { useSaveReplyTemplate } from '@/api/replyTemplates';
import { CountedTextarea } from '@/components/common/CountedTextarea';
import { FormDialog } from '@/components/common/FormDialog';
import { validateLength } from '@/utils/text';
import { MAX_REPLY_LENGTH } from '@/utils/triage/limits';

interface TemplateDialogProps {
  /** Undefined for a new template. */
  template?: ReplyTemplate;
  onClose: () => void;
}

export function TemplateDialog({ template, onClose }: TemplateDialogProps) {
  const saveTemplate = useSaveReplyTemplate(template?.id);
  const form = useForm({
    initialValues: { title: template?.title ?? '', body: template?.body ?? '' },
    validate: { title: validateLength(1, 80), body: validateLength(1, MAX_REPLY_LENGTH) },
  });

  const handleSubmit = form.onSubmit((input) =>
    saveTemplate.mutate(input, {
      onSuccess: onClose,
      onError: (error) => form.setErrors(getFieldErrors(error)),
    }),
  );

  return (
    <FormDialog
      title={template ? 'Edit template' : 'Add template'}
      submitLabel="Save"
      isDirty={form.isDirty()}
      mutation={saveTemplate}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput
        label="Title"
        description="Only staff see the title."
        data-autofocus
        {...form.getInputProps('title')}
      />
      <CountedTextarea
        label="Reply"
        description="Do not sign it with a name."
        characterLimit={MAX_REPLY_LENGTH}
        {...form.getInputProps('body')}
      />
    </FormDialog>
  );
}
