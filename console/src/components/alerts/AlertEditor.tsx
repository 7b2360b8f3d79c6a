import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { StaffAlert } from '@qapha/api-types';

import { SectionCard } from '@/components/common/SectionCard';
import { EditorPage } from '@/components/content/EditorPage';
import { PROVINCE_LABELS, toOptions } from '@/utils/labels';

import { AlertActions } from './AlertActions';
import { toAlertInput } from './alertForm';
import { ALERT_TYPE_LABELS, formatRegion } from './alertLabels';
import { AlertPreview } from './AlertPreview';
import { DeliveryCard } from './DeliveryCard';
import { MessageFields } from './MessageFields';
import { NotifyField } from './NotifyField';
import { SendDialog } from './SendDialog';
import { useAlertEditor } from './useAlertEditor';

const REGION_OPTIONS = [{ value: '', label: formatRegion() }, ...toOptions(PROVINCE_LABELS)];
export const ALERT_LIST_LINK = { to: '/alerts', label: 'Alerts' };

interface AlertEditorProps {
  /** Absent for a new alert. */
  alert?: StaffAlert;
}

export function AlertEditor({ alert }: AlertEditorProps) {
  const editor = useAlertEditor(alert, 'alert', ALERT_LIST_LINK.to);
  const { form, mutation, saveInput } = editor;
  const [isConfirming, confirmation] = useDisclosure();
  const saveAlert = () => saveInput(toAlertInput(form.getValues()));

  return (
    <EditorPage
      title={alert ? 'Edit alert' : 'New alert'}
      parent={ALERT_LIST_LINK}
      editor={editor}
      submitLabel={alert ? 'Save changes' : 'Publish'}
      onSubmit={form.onSubmit(({ notify }) => (notify ? confirmation.open() : saveAlert()))}
      actions={alert && <AlertActions alert={alert} />}
      summary={alert && <DeliveryCard alert={alert} hasUnsavedChanges={form.isDirty()} />}
      preview={<AlertPreview values={form.values} publishedAt={alert?.publishedAt} />}
    >
      <SectionCard title="Audience">
        <SimpleGrid cols={2}>
          <NativeSelect
            label="Type"
            data={toOptions(ALERT_TYPE_LABELS)}
            {...form.getInputProps('type')}
          />
          <NativeSelect
            label="Province"
            data={REGION_OPTIONS}
            {...form.getInputProps('province')}
          />
        </SimpleGrid>
        {!alert && <NotifyField form={form} />}
      </SectionCard>
      <SectionCard title="Message">
        <MessageFields form={form} />
      </SectionCard>
      <SectionCard title="Where and until when">
        <SimpleGrid cols={2}>
          <TextInput
            label="Location (optional)"
            description="Latitude and longitude, copied from a map."
            placeholder="-26.2041, 28.0473"
            {...form.getInputProps('location')}
          />
          <TextInput
            type="datetime-local"
            max="9999-12-31T00:00"
            label="Expires (optional)"
            description="South African time. The app then hides it."
            {...form.getInputProps('expiresAt')}
          />
        </SimpleGrid>
      </SectionCard>
      {isConfirming && (
        <SendDialog
          values={form.values}
          confirmLabel="Publish and notify"
          mutation={mutation}
          onConfirm={saveAlert}
          onClose={confirmation.close}
        />
      )}
    </EditorPage>
  );
}
