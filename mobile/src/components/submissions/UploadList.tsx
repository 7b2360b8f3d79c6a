import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Text } from '@/components/common';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { useSendProgress } from '@/hooks/submissions/useSubmissionSession';
import { listFailedPhotos } from '@/services/submissions/queueItemState';
import { createStyles, radius, sizes, spacing, type Tint } from '@/theme';
import type { QueuedPhoto, QueueItem } from '@/types/submissions';

interface UploadListProps {
  item: QueueItem;
}

/** The upload progress of each photo of a queue item. */
export function UploadList({ item }: UploadListProps) {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const progress = useSendProgress(item.id);
  if (item.photos.length === 0) return null;

  function describeUpload(photo: QueuedPhoto): { percent: number; text: string; color: Tint } {
    if (photo.photoId) return { percent: 100, text: t('photos.uploaded'), color: 'green' };
    if (progress?.upload?.fileName === photo.fileName) {
      const percent = Math.round(progress.upload.fraction * 100);
      return { percent, text: t('photos.progress', { percent }), color: 'blue' };
    }
    return listFailedPhotos(item, progress).includes(photo)
      ? { percent: 0, text: t('photos.failed'), color: 'red' }
      : { percent: 0, text: t('photos.pending'), color: 'grey' };
  }

  return (
    <ListGroup>
      {item.photos.map((photo, index) => {
        const { percent, text, color } = describeUpload(photo);
        const label = t('photos.label', { position: index + 1 });
        return (
          <View key={photo.fileName} style={styles.row}>
            <PhotoThumbnail photo={photo} position={index + 1} size={sizes.touchTarget} />
            <View
              accessible
              role="progressbar"
              aria-label={`${label}, ${text}`}
              style={styles.details}
            >
              <View style={styles.labels}>
                <Text variant="bodyStrong">{label}</Text>
                <Text variant="captionStrong" color={color}>
                  {text}
                </Text>
              </View>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percent}%` }]} />
              </View>
            </View>
          </View>
        );
      })}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.skeleton },
  bar: { height: 6, backgroundColor: colors.focus },
}));
