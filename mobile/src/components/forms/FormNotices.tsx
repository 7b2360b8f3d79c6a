import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Dialog } from '@/components/common';
import type { QueueItem } from '@/types/submissions';

interface FormNoticesProps {
  editedItem?: QueueItem;
  isDraftRestored: boolean;
  onDiscardDraft: () => void;
}

/** Explains why a form opened with content: a rejected submission or a restored draft. */
export function FormNotices({ editedItem, isDraftRestored, onDiscardDraft }: FormNoticesProps) {
  const { t } = useTranslation('submissions');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (editedItem?.rejection) {
    return <Banner tint="red" icon="alert-circle-outline" message={t('form.rejected')} />;
  }
  if (!isDraftRestored) return null;

  return (
    <>
      <Banner
        icon="pencil-outline"
        message={t('form.draftRestored')}
        action={{ label: t('form.discardDraft'), onPress: () => setIsDialogVisible(true) }}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="trash-can-outline"
        title={t('form.discardDraftTitle')}
        message={t('form.discardDraftMessage')}
        confirmLabel={t('pending.discardConfirm')}
        onConfirm={onDiscardDraft}
        onCancel={() => setIsDialogVisible(false)}
        isDestructive
      />
    </>
  );
}
