import { Image } from 'expo-image';

/** expo-image cannot evict a single entry. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
