import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { DiscardItemButton } from '@/components/submissions/DiscardItemButton';
import { SendWithoutPhotosButton } from '@/components/submissions/SendWithoutPhotosButton';
import { STATUS_APPEARANCES } from '@/config/submissionChoices';
import { useManualRetry } from '@/hooks/submissions/useManualRetry';
import { useSendProgress } from '@/hooks/submissions/useSubmissionSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getDeliveryState } from '@/services/submissions/queueItemState';
import { spacing } from '@/theme';
import type { QueueItem } from '@/types/submissions';
import { joinDetails } from '@/utils/text';

import { MESSAGE_PHOTO_SIZE, ThreadMessage } from './ThreadMessage';

interface QueuedUpdateProps {
  item: QueueItem;
  body: string;
  /** False when the submission accepts no updates from this phone. */
  canRetry: boolean;
}

export function QueuedUpdate({ item, body, canRetry }: QueuedUpdateProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const progress = useSendProgress(item.id);
  const deliveryState = getDeliveryState(item, progress);
  const retryItem = useManualRetry(item.id, deliveryState);
  const statusText = t(`statuses.${deliveryState}`);
  const uploadText =
    progress?.upload &&
    t('photos.progress', { percent: Math.round(progress.upload.fraction * 100) });
  const [photo] = item.photos;
  useAnnouncement(statusText);

  return (
    <View style={styles.container}>
      <ThreadMessage
        body={body}
        caption={joinDetails(statusText, uploadText)}
        captionColor={STATUS_APPEARANCES[deliveryState].tint}
        photo={photo && <PhotoThumbnail photo={photo} position={1} size={MESSAGE_PHOTO_SIZE} />}
      />
      {deliveryState !== 'sending' && (
        <View style={styles.actions}>
          <DiscardItemButton item={item} />
          {canRetry && (
            <>
              <Button
                label={t('common:actions.retry')}
                variant="tonal"
                onPress={retryItem}
                isCompact
              />
              <SendWithoutPhotosButton item={item} />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
