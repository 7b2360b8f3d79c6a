import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useSendProgress, useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { listFailedPhotos } from '@/services/submissions/queueItemState';
import type { QueueItem } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

interface SendWithoutPhotosButtonProps {
  item: QueueItem;
}

/** Renders nothing unless an upload of `item` has failed. */
export function SendWithoutPhotosButton({ item }: SendWithoutPhotosButtonProps) {
  const { t } = useTranslation('submissions');
  const { queue } = useSubmissionSession();
  const failedPhotoCount = listFailedPhotos(item, useSendProgress(item.id)).length;
  if (failedPhotoCount === 0) return null;

  return (
    <Button
      label={t('pending.sendWithoutPhotos', { count: failedPhotoCount })}
      icon="image-off-outline"
      variant="tonal"
      onPress={() => queue.sendWithoutFailedPhotos(item.id).catch(showSaveError)}
      isCompact
    />
  );
}
