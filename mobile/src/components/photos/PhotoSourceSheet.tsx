import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, Sheet, Spinner } from '@/components/common';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onOpenLibrary: () => Promise<void>;
}

export function PhotoSourceSheet({ isVisible, onClose, onOpenLibrary }: PhotoSourceSheetProps) {
  const { t } = useTranslation('submissions');
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);

  function openCamera(): void {
    onClose();
    navigation.navigate('Camera');
  }

  // The sheet stays open to show progress while the selection is resized.
  async function openLibrary(): Promise<void> {
    setIsPicking(true);
    await onOpenLibrary();
    setIsPicking(false);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('photos.add')} onClose={onClose}>
      <View>
        <ListRow
          icon="camera-outline"
          title={t('photos.camera')}
          subtitle={t('photos.cameraHint')}
          isDisabled={isPicking}
          onPress={openCamera}
        />
        <Divider />
        <ListRow
          icon="image-multiple-outline"
          title={t('photos.library')}
          subtitle={t('photos.libraryHint')}
          trailing={isPicking && <Spinner />}
          isDisabled={isPicking}
          onPress={() => void openLibrary()}
        />
      </View>
    </Sheet>
  );
}
