import { NativeSelect } from '@mantine/core';
import type { StaffAlert } from '@qapha/api-types';

import { SectionCard } from '@/components/common/SectionCard';
import { EditorPage } from '@/components/content/EditorPage';

import { AlertActions } from './AlertActions';
import { toAlertInput } from './alertForm';
import { AlertPreview } from './AlertPreview';
import { MessageFields } from './MessageFields';
import { useAlertEditor } from './useAlertEditor';
import { PAGE_MODULE_OPTIONS, usePageModule } from './usePageModule';

export const PAGE_LIST_LINK = { to: '/pages', label: 'EHW and GBV pages' };

interface ContentPageEditorProps {
  /** Absent for a new page. */
  page?: StaffAlert;
}

export function ContentPageEditor({ page }: ContentPageEditorProps) {
  const [{ module }] = usePageModule();
  const editor = useAlertEditor(page, module, PAGE_LIST_LINK.to);
  const { form, saveInput } = editor;

  return (
    <EditorPage
      title={page ? 'Edit page' : 'New page'}
      parent={{ ...PAGE_LIST_LINK, to: `${PAGE_LIST_LINK.to}?module=${page?.module ?? module}` }}
      editor={editor}
      submitLabel={page ? 'Save changes' : 'Publish'}
      onSubmit={form.onSubmit((values) => saveInput(toAlertInput(values)))}
      actions={page && <AlertActions alert={page} />}
      preview={<AlertPreview values={form.values} publishedAt={page?.publishedAt} />}
    >
      <SectionCard title="Page">
        <NativeSelect
          label="Section of the app"
          description="Pages never send a notification and never appear on the Home screen."
          data={PAGE_MODULE_OPTIONS}
          {...form.getInputProps('module')}
        />
        <MessageFields form={form} />
      </SectionCard>
    </EditorPage>
  );
}
