import type { PhotoDataUri, PhotoPickerAdapter } from '@/types/adapters';
import { getUploadSize, PHOTO_JPEG_QUALITY } from '@/utils/photoSize';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

async function resizePhoto(file: File): Promise<PhotoDataUri> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), getUploadSize(bitmap));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

export const browserPhotoPicker: PhotoPickerAdapter = {
  async pickPhotos(maxCount) {
    const files = await chooseFiles(maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(resizePhoto));
  },
  getPendingPhotos: async () => [],
};
