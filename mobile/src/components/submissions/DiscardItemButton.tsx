import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, Dialog } from '@/components/common';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import type { QueueItem } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

interface DiscardItemButtonProps {
  item: QueueItem;
  style?: StyleProp<ViewStyle>;
}

export function DiscardItemButton({ item, style }: DiscardItemButtonProps) {
  const { t } = useTranslation('submissions');
  const { queue } = useSubmissionSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function discardItem(): void {
    setIsDialogVisible(false);
    queue.discardItem(item.id).catch(showSaveError);
  }

  return (
    <>
      <Button
        label={t('pending.discard')}
        variant="dangerTonal"
        onPress={() => setIsDialogVisible(true)}
        style={style}
        isCompact
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="trash-can-outline"
        title={t('pending.discardTitle')}
        message={t(
          item.status === 'frozen' ? 'pending.discardFrozenMessage' : 'pending.discardMessage',
        )}
        confirmLabel={t('pending.discardConfirm')}
        onConfirm={discardItem}
        onCancel={() => setIsDialogVisible(false)}
        isDestructive
      />
    </>
  );
}
