import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, Sheet } from '@/components/common';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
}

export function PhotoSourceSheet({
  isVisible,
  onClose,
  onOpenCamera,
  onOpenLibrary,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation('submissions');

  function selectSource(openSource: () => void): void {
    onClose();
    openSource();
  }

  return (
    <Sheet isVisible={isVisible} title={t('photos.add')} onClose={onClose}>
      <View>
        <ListRow
          icon="camera-outline"
          title={t('photos.camera')}
          subtitle={t('photos.cameraHint')}
          onPress={() => selectSource(onOpenCamera)}
        />
        <Divider />
        <ListRow
          icon="image-multiple-outline"
          title={t('photos.library')}
          subtitle={t('photos.libraryHint')}
          onPress={() => selectSource(onOpenLibrary)}
        />
      </View>
    </Sheet>
  );
}
