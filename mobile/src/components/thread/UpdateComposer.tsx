import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { FormTextField } from '@/components/forms/FormTextField';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { MAX_UPDATE_LENGTH, MAX_UPDATE_PHOTO_COUNT } from '@/config/submissionLimits';
import { usePhotosField } from '@/hooks/submissions/usePhotosField';
import type { RunPicker } from '@/hooks/submissions/useQueuedForm';
import { sizes, spacing } from '@/theme';

const COUNTER_THRESHOLD = 0.8 * MAX_UPDATE_LENGTH;

interface UpdateComposerProps {
  runPicker: RunPicker;
  onSubmit: () => void;
}

export function UpdateComposer({ runPicker, onSubmit }: UpdateComposerProps) {
  const { t } = useTranslation('submissions');
  const photosField = usePhotosField(MAX_UPDATE_PHOTO_COUNT, runPicker);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PhotoStrip photos={photosField.photos} onRemove={photosField.removePhoto} />
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          label={t('photos.add')}
          variant="neutral"
          isLoading={photosField.isPicking}
          isDisabled={photosField.isFull}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
        <View style={styles.field}>
          <FormTextField
            name="body"
            label={t('detail.updateLabel')}
            isLabelHidden
            placeholder={t('detail.updateLabel')}
            requiredMessage={t('detail.updateRequired')}
            characterLimit={MAX_UPDATE_LENGTH}
            counterThreshold={COUNTER_THRESHOLD}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label={t('detail.sendUpdate')}
          variant="primary"
          onPress={onSubmit}
        />
      </View>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onOpenCamera={photosField.openCamera}
        onOpenLibrary={photosField.openLibrary}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: -spacing.xs },
  field: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
