import { Button, Group, Text } from '@mantine/core';
import { mdiMessageTextOutline, mdiPencilOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import type { ReplyTemplate } from '@qapha/api-types';
import { useState } from 'react';

import { useReplyTemplates } from '@/api/replyTemplates';
import { type Column, DataTable } from '@/components/common/DataTable';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { DeleteTemplateDialog } from '@/components/templates/DeleteTemplateDialog';
import { TemplateDialog } from '@/components/templates/TemplateDialog';

type OpenDialog =
  { name: 'edit'; template?: ReplyTemplate } | { name: 'delete'; template: ReplyTemplate };

export function ReplyTemplatesPage() {
  const query = useReplyTemplates();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);

  const columns: Column<ReplyTemplate>[] = [
    {
      header: 'Title',
      width: '26%',
      render: ({ title }) => (
        <Text size="sm" fw={700}>
          {title}
        </Text>
      ),
    },
    {
      header: 'Reply',
      render: ({ body }) => (
        <Text size="sm" lineClamp={3}>
          {body}
        </Text>
      ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 110,
      render: (template) => (
        <Group gap={4} wrap="nowrap">
          <IconButton
            icon={mdiPencilOutline}
            label={`Edit ${template.title}`}
            onClick={() => setDialog({ name: 'edit', template })}
          />
          <IconButton
            icon={mdiTrashCanOutline}
            label={`Delete ${template.title}`}
            onClick={() => setDialog({ name: 'delete', template })}
          />
        </Group>
      ),
    },
  ];

  return (
    <Page
      title="Reply templates"
      description="Shared by everyone who answers tip-offs and complaints."
      actions={
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDialog({ name: 'edit' })}>
          Add template
        </Button>
      }
    >
      <QueryState query={query}>
        {(templates) => (
          <DataTable
            label="Reply templates"
            columns={columns}
            rows={templates}
            getRowKey={({ id }) => id}
            emptyState={
              <EmptyState
                icon={mdiMessageTextOutline}
                title="No templates yet"
                description="Add the replies that you send most often, then press T on any record to use one."
              />
            }
          />
        )}
      </QueryState>
      {dialog?.name === 'edit' && (
        <TemplateDialog template={dialog.template} onClose={closeDialog} />
      )}
      {dialog?.name === 'delete' && (
        <DeleteTemplateDialog template={dialog.template} onClose={closeDialog} />
      )}
    </Page>
  );
}
