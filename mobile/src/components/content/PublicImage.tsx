import { Image } from 'expo-image';
import type { ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/theme';
import type { IconName } from '@/types/icons';

interface PublicImageProps {
  /** Relative to the API. */
  path: string;
  /** Shown while `path` loads, and instead of it when offline. */
  thumbnailPath?: string;
  /** Omit for a decorative image. */
  label?: string;
  fallbackIcon?: IconName;
  /** With `contain`, the frame takes the image's aspect ratio once it is known. */
  contentFit?: ImageContentFit;
  /** Set it only in unfiltered lists: the disk cache must not reveal what was opened or sought. */
  isPersisted?: boolean;
  style: StyleProp<ViewStyle>;
}

export function PublicImage({
  path,
  thumbnailPath,
  label,
  fallbackIcon = 'image-outline',
  contentFit = 'cover',
  isPersisted = false,
  style,
}: PublicImageProps) {
  const { http } = useServices();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [aspectRatio, setAspectRatio] = useState<number>();
  // Offline, the disk cache can be read without adding to it.
  const cachePolicy = isPersisted || !isOnline ? 'memory-disk' : 'memory';

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style, aspectRatio !== undefined && { aspectRatio }]}
    >
      <Icon name={fallbackIcon} size={32} color="textSecondary" />
      {[thumbnailPath, path].filter(Boolean).map((url) => (
        <Image
          key={url}
          source={{ uri: http.getUri({ url }) }}
          accessibilityLabel=""
          cachePolicy={cachePolicy}
          contentFit={contentFit}
          onLoad={({ source }) => {
            if (contentFit === 'contain') setAspectRatio(source.width / source.height);
          }}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
