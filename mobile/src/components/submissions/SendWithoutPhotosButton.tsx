import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useSendProgress, useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { listFailedPhotos } from '@/services/submissions/queueItemState';
import type { QueueItem } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

interface SendWithoutPhotosButtonProps {
  item: QueueItem;
}

/** Renders nothing unless an upload of `item` has failed. */
export function SendWithoutPhotosButton({ item }: SendWithoutPhotosButtonProps) {
  const { t } = useTranslation(['submissions', 'tipOff']);
  const { queue } = useSubmissionSession();
  const failedPhotoCount = listFailedPhotos(item, useSendProgress(item.id)).length;
  useAnnouncement(
    failedPhotoCount > 0 ? `${t('tipOff:photos.title')}, ${t('photos.failed')}` : undefined,
  );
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
