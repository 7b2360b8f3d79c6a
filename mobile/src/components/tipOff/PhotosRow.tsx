import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/common';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { MAX_TIP_OFF_PHOTO_COUNT } from '@/config/submissionLimits';
import { usePhotosField } from '@/hooks/submissions/usePhotosField';
import type { RunPicker } from '@/hooks/submissions/useQueuedForm';

interface PhotosRowProps {
  runPicker: RunPicker;
}

export function PhotosRow({ runPicker }: PhotosRowProps) {
  const { t } = useTranslation('tipOff');
  const field = usePhotosField(MAX_TIP_OFF_PHOTO_COUNT, runPicker);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoCount = field.photos.length;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon="camera-outline"
        tint={photoCount > 0 ? 'green' : 'blue'}
        title={t('photos.title')}
        subtitle={t(photoCount > 0 ? 'photos.added' : 'photos.placeholder', {
          photoCount,
          maxCount: MAX_TIP_OFF_PHOTO_COUNT,
        })}
        trailingIcon={field.isFull ? undefined : 'plus'}
        onPress={field.isFull ? undefined : openSheet}
      />
      <PhotoStrip photos={field.photos} onRemove={field.removePhoto} />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onOpenLibrary={field.openLibrary}
      />
    </>
  );
}
