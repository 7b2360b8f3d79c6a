import { Image } from 'expo-image';
import type { ImageContentFit } from 'expo-image';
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
  /** Shown while `path` loads, instead of it when offline, and blurred behind it. */
  thumbnailPath?: string;
  /** Omit for a decorative image. */
  label?: string;
  fallbackIcon?: IconName;
  contentFit?: ImageContentFit;
  /** Set it only in unfiltered lists: the disk cache must not reveal what was opened or sought. */
  isPersisted?: boolean;
  style: StyleProp<ViewStyle>;
}

const BACKDROP_BLUR_RADIUS = 24;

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
  // Offline, the disk cache can be read without adding to it.
  const cachePolicy = isPersisted || !isOnline ? 'memory-disk' : 'memory';

  function renderLayer(url: string, layerFit: ImageContentFit, blurRadius?: number) {
    return (
      <Image
        source={{ uri: http.getUri({ url }) }}
        accessibilityLabel=""
        cachePolicy={cachePolicy}
        contentFit={layerFit}
        blurRadius={blurRadius}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
    >
      <Icon name={fallbackIcon} size={32} color="textSecondary" />
      {thumbnailPath && renderLayer(thumbnailPath, 'cover', BACKDROP_BLUR_RADIUS)}
      {thumbnailPath && renderLayer(thumbnailPath, contentFit)}
      {renderLayer(path, contentFit)}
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
