import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoDataUri } from '@/types/adapters';
import { getUploadSize, PHOTO_JPEG_QUALITY } from '@/utils/photoSize';

import { deleteIfExists } from './files';

/** Re-encoding the decoded pixels drops all metadata, including the GPS position. */
async function reencodePhoto(uri: string): Promise<PhotoDataUri> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size accounts for EXIF orientation; the size that the picker reports may be 0.
    const original = await context.renderAsync();
    const size = getUploadSize(original);
    const resized = await context.resize(size).renderAsync();
    const output = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
      base64: true,
    });
    deleteIfExists(new File(output.uri));
    original.release();
    resized.release();
    return `data:image/jpeg;base64,${output.base64}`;
  } finally {
    context.release();
  }
}

/** Loads the cache files at `uris` into memory and deletes them, also when one fails to decode. */
export async function importPhotos(uris: string[]): Promise<PhotoDataUri[]> {
  try {
    const photos: PhotoDataUri[] = [];
    // Sequential, because a low-end phone has memory for only one full-size bitmap.
    for (const uri of uris) photos.push(await reencodePhoto(uri));
    return photos;
  } finally {
    for (const uri of uris) deleteIfExists(new File(uri));
  }
}
