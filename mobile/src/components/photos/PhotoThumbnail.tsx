import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Icon, Sheet, Text, Touchable } from '@/components/common';
import { usePhotoDataUri } from '@/hooks/submissions/usePhotoDataUri';
import { createStyles, MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/theme';
import type { PhotoAttachment } from '@/types/submissions';

import { PrivateImage } from './PrivateImage';

const DEFAULT_SIZE = 72;

interface PhotoThumbnailProps {
  photo: Partial<PhotoAttachment>;
  /** Starts at 1. */
  position: number;
  /** Used when the phone has no copy, and only once the user asks, because it costs data. */
  remoteSource?: ImageSource;
  size?: number;
}

/** A photo that opens at full size when pressed. */
export function PhotoThumbnail({
  photo,
  position,
  remoteSource,
  size = DEFAULT_SIZE,
}: PhotoThumbnailProps) {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const dataUri = usePhotoDataUri(photo);
  const [viewerState, setViewerState] = useState<'closed' | 'open' | 'failed'>('closed');
  const label = t('photos.label', { position });

  return (
    <>
      <Touchable
        label={label}
        onPress={() => setViewerState('open')}
        style={[styles.thumbnail, { width: size, minHeight: size }]}
      >
        {dataUri ? (
          <PrivateImage
            source={{ uri: dataUri }}
            accessibilityLabel=""
            style={{ width: size, height: size }}
          />
        ) : (
          <>
            <Icon name="image-outline" color="grey" />
            {!photo.fileName && (
              <Text
                variant="captionStrong"
                color="grey"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {t('photos.download')}
              </Text>
            )}
          </>
        )}
      </Touchable>
      <Sheet
        isVisible={viewerState !== 'closed'}
        title={label}
        onClose={() => setViewerState('closed')}
      >
        {viewerState === 'failed' ? (
          <Banner tint="red" icon="image-off-outline" message={t('photos.loadFailed')} />
        ) : (
          <PrivateImage
            source={dataUri ? { uri: dataUri } : remoteSource}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            onError={() => setViewerState('failed')}
            style={styles.fullSize}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ tints }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.box,
    backgroundColor: tints.grey.fill,
  },
  fullSize: { aspectRatio: 3 / 4, borderRadius: spacing.lg, backgroundColor: tints.grey.fill },
}));
