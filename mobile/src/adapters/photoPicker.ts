import * as ImagePicker from 'expo-image-picker';

import type { PhotoDataUri, PhotoPickerAdapter } from '@/types/adapters';

import { importPhotos } from './photoFiles';

function importSelection({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoDataUri[]> {
  return importPhotos(assets?.map(({ uri }) => uri) ?? []);
}

export const photoPicker: PhotoPickerAdapter = {
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The document picker that older Android versions fall back to ignores `selectionLimit`.
    return (await importSelection(result)).slice(0, maxCount);
  },
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? importSelection(result) : [];
  },
};
