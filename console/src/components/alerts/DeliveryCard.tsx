import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiBellRingOutline } from '@mdi/js';
import type { StaffAlert } from '@qapha/api-types';

import { usePushReach, useSaveAlert } from '@/api/alerts';
import { Icon } from '@/components/common/Icon';
import { SectionCard } from '@/components/common/SectionCard';
import { PushStatusBadge } from '@/components/content/PublicationBadge';

import { toAlertInput, toAlertValues, toAudience } from './alertForm';
import { countProcessedPhones, DeliveryProgress } from './DeliveryProgress';
import { PushUnavailableNotice } from './PushUnavailableNotice';
import { SendDialog } from './SendDialog';

interface DeliveryCardProps {
  alert: StaffAlert;
  hasUnsavedChanges: boolean;
}

export function DeliveryCard({ alert, hasUnsavedChanges }: DeliveryCardProps) {
  const { push } = alert;
  const hasUnsentPhones = !push || push.status === 'failed' || push.status === 'cancelled';

  return (
    <SectionCard title="Notification" actions={<PushStatusBadge push={push} />}>
      {push ? (
        <DeliveryProgress push={push} />
      ) : (
        <Text size="sm" c="dimmed">
          No phone has been notified of this alert.
        </Text>
      )}
      {hasUnsentPhones && alert.status === 'published' && (
        <SendButton alert={alert} hasUnsavedChanges={hasUnsavedChanges} />
      )}
    </SectionCard>
  );
}

function SendButton({ alert, hasUnsavedChanges }: DeliveryCardProps) {
  const values = toAlertValues(alert);
  const reach = usePushReach(toAudience(values));
  const save = useSaveAlert();
  const [isConfirming, confirmation] = useDisclosure();

  if (reach.data?.isConfigured === false) return <PushUnavailableNotice />;
  if (hasUnsavedChanges) return <Text size="sm">Save your changes before you send it.</Text>;

  return (
    <>
      <Button
        variant="light"
        w="fit-content"
        leftSection={<Icon path={mdiBellRingOutline} size={18} />}
        onClick={confirmation.open}
      >
        {alert.push ? 'Send to the remaining phones' : 'Send a notification'}
      </Button>
      {isConfirming && (
        <SendDialog
          values={values}
          skippedCount={alert.push && countProcessedPhones(alert.push)}
          confirmLabel="Send"
          mutation={save}
          onConfirm={() =>
            save.mutate(
              { ...toAlertInput(values), id: alert.id, notify: true },
              { onSuccess: confirmation.close },
            )
          }
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
