import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Icon, IconButton, Spinner, Text, Touchable } from '@/components/common';
import { useAdapters } from '@/hooks/useServices';
import { createStyles, GUTTER, radius, spacing } from '@/theme';
import type { CameraHandle, PhotoDataUri } from '@/types/adapters';

const SHUTTER_SIZE = 76;

interface ViewfinderProps {
  onCapture: (photo: PhotoDataUri) => void;
}

export function Viewfinder({ onCapture }: ViewfinderProps) {
  const { t } = useTranslation('submissions');
  const { camera } = useAdapters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');

  function takePhoto(): void {
    setStatus('capturing');
    cameraRef.current?.takePhoto().then(onCapture, () => setStatus('failed'));
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + spacing.xl }]}>
      <View style={styles.frame}>
        <camera.View
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          onReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
          onError={() => setStatus('failed')}
          style={styles.camera}
        />
      </View>
      {status === 'failed' ? (
        <Banner tint="red" icon="camera-off-outline" message={t('camera.failed')} />
      ) : (
        <Text variant="secondary" isCentered>
          {t('camera.safety')}
        </Text>
      )}
      <View style={styles.controls}>
        <Touchable
          label={t('camera.shutter')}
          disabled={status === 'starting' || status === 'capturing'}
          onPress={takePhoto}
          style={styles.shutter}
        >
          {status === 'capturing' ? (
            <Spinner color="onBrand" />
          ) : (
            <Icon name="camera" size={30} color="onBrand" />
          )}
        </Touchable>
        <IconButton
          icon="camera-flip-outline"
          label={t('camera.flip')}
          variant="floating"
          onPress={() => setIsFrontFacing(!isFrontFacing)}
          style={styles.flipButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  container: { flex: 1, gap: spacing.lg, padding: spacing.md },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.skeleton,
  },
  camera: { flex: 1 },
  controls: { alignItems: 'center', justifyContent: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderColor: tints.blue.fill,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  flipButton: { position: 'absolute', right: GUTTER },
}));
