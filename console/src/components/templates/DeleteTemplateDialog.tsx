import { Text } from '@mantine/core';
import type { ReplyTemplate } from '@qapha/api-types';

import { useDeleteReplyTemplate } from '@/api/replyTemplates';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface DeleteTemplateDialogProps {
  template: ReplyTemplate;
  onClose: () => void;
}

export function DeleteTemplateDialog({ template, onClose }: DeleteTemplateDialogProps) {
  const deleteTemplate = useDeleteReplyTemplate(template.id);

  return (
    <ConfirmDialog
      title={`Delete “${template.title}”?`}
      confirmLabel="Delete"
      isDestructive
      mutation={deleteTemplate}
      onConfirm={() => deleteTemplate.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text>
        The template is deleted for all staff. Replies already sent with it stay as they are.
      </Text>
    </ConfirmDialog>
  );
}
