import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/useServices';
import { createAttachments } from '@/services/submissions/photoAttachments';
import type { PhotoDataUri } from '@/types/adapters';
import type { PhotoAttachment } from '@/types/submissions';
import { showToast } from '@/utils/toast';

import type { RunPicker } from './useQueuedForm';
import { useScreenResult } from './useScreenResult';

/** The `photos` field of the enclosing form. */
export function usePhotosField(maxCount: number, runPicker: RunPicker) {
  const { t } = useTranslation('submissions');
  const { photoPicker, encryption } = useAdapters();
  // Writes go through the form, because the passcode lock can unmount the caller during a pick.
  const { control, getValues, setValue } = useFormContext<{ photos: PhotoAttachment[] }>();
  const photos = useWatch({ control, name: 'photos' });

  function addPhotos(dataUris: PhotoDataUri[]): void {
    const allPhotos = [...getValues('photos'), ...createAttachments(encryption, dataUris)];
    setValue('photos', allPhotos.slice(0, maxCount));
  }

  function removePhoto(fileName: string): void {
    setValue(
      'photos',
      photos.filter((photo) => photo.fileName !== fileName),
    );
  }

  async function openLibrary(): Promise<void> {
    try {
      addPhotos(await runPicker(() => photoPicker.pickPhotos(maxCount - photos.length)));
    } catch {
      showToast({ type: 'error', message: t('photos.pickFailed') });
    }
  }

  useScreenResult('capturedPhoto', (dataUri) => addPhotos([dataUri]));

  return { photos, isFull: photos.length >= maxCount, openLibrary, removePhoto };
}
