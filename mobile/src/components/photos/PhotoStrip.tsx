import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/common';
import { createStyles, radius, sizes, spacing } from '@/theme';
import type { PhotoAttachment } from '@/types/submissions';

import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: PhotoAttachment[];
  onRemove?: (fileName: string) => void;
}

export function PhotoStrip({ photos, onRemove }: PhotoStripProps) {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  if (photos.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <View key={photo.fileName}>
          <PhotoThumbnail photo={photo} position={index + 1} />
          {onRemove && (
            <Touchable
              label={t('photos.remove', { position: index + 1 })}
              onPress={() => onRemove(photo.fileName)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onInverse" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  removeButton: {
    position: 'absolute',
    top: -spacing.lg,
    right: -spacing.lg,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));
