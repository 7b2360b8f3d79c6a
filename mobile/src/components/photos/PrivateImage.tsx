import { Image, type ImageProps } from 'expo-image';

/** An image that enters neither the disk cache nor the memory cache. */
export function PrivateImage(props: Omit<ImageProps, 'cachePolicy'>) {
  return <Image {...props} cachePolicy="none" />;
}
