import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { STATUS_APPEARANCES } from '@/config/submissionChoices';
import { useManualRetry } from '@/hooks/submissions/useManualRetry';
import { useSendProgress, useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { getDeliveryState } from '@/services/submissions/queueItemState';
import { spacing } from '@/theme';
import type { DeliveryState, QueueItem } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';
import { showToast } from '@/utils/toast';

import { DiscardItemButton } from './DiscardItemButton';
import { OutcomeHeader } from './OutcomeHeader';
import { SendWithoutPhotosButton } from './SendWithoutPhotosButton';
import { UploadList } from './UploadList';

interface PendingReceiptProps {
  item: QueueItem;
  onOpenForm: () => void;
  onOpenList: () => void;
}

/** The receipt screen of a report that the server has not acknowledged. */
export function PendingReceipt({ item, onOpenForm, onOpenList }: PendingReceiptProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const { queue } = useSubmissionSession();
  const progress = useSendProgress(item.id);
  const deliveryState = getDeliveryState(item, progress);
  const retryItem = useManualRetry(item.id, deliveryState);
  const isInvalid = item.rejection?.reason === 'invalid';

  // A validation error that arrives while the user watches returns the report to its form.
  const [wasInvalidOnMount] = useState(isInvalid);
  const openForm = useEffectEvent(onOpenForm);
  useEffect(() => {
    if (isInvalid && !wasInvalidOnMount) openForm();
  }, [isInvalid, wasInvalidOnMount]);

  async function editItem(): Promise<void> {
    if (await queue.pauseItem(item.id)) onOpenForm();
    else showToast({ type: 'info', message: t('pending.editTooLate') });
  }

  function getSendLabel(): string {
    if (deliveryState === 'sending') return t('pending.sending');
    return item.status === 'paused' ? t('pending.send') : t('common:actions.retry');
  }

  return (
    <GuardedScreen
      footer={
        <>
          {!isInvalid && (
            <Button
              label={getSendLabel()}
              onPress={retryItem}
              isLoading={deliveryState === 'sending'}
            />
          )}
          <Button label={t('receipt.openList')} variant="text" onPress={onOpenList} isCompact />
        </>
      }
    >
      <View style={styles.content}>
        <OutcomeHeader
          {...STATUS_APPEARANCES[deliveryState]}
          title={t(`statuses.${deliveryState}`)}
          message={t(`pending.${getExplanationName(item, deliveryState)}Message`)}
        />
        <UploadList item={item} />
        <SendWithoutPhotosButton item={item} />
        {deliveryState !== 'sending' && (
          <View style={styles.actions}>
            {item.status !== 'frozen' && (
              <Button
                label={t('pending.edit')}
                variant={isInvalid ? 'primary' : 'tonal'}
                onPress={() => editItem().catch(showSaveError)}
                style={styles.action}
                isCompact
              />
            )}
            <DiscardItemButton item={item} style={styles.action} />
          </View>
        )}
      </View>
    </GuardedScreen>
  );
}

function getExplanationName(item: QueueItem, deliveryState: DeliveryState) {
  if (deliveryState !== 'notSent') return deliveryState;
  if (item.status === 'paused') return 'paused';
  return item.rejection?.reason === 'photo' ? 'photo' : 'invalid';
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '40%' },
});
