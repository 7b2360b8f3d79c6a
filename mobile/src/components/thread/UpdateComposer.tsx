import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/common';
import { FormTextField } from '@/components/forms/FormTextField';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { MAX_UPDATE_LENGTH, MAX_UPDATE_PHOTO_COUNT } from '@/config/submissionLimits';
import { usePhotosField } from '@/hooks/submissions/usePhotosField';
import type { RunPicker } from '@/hooks/submissions/useQueuedForm';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { sizes, spacing, typography } from '@/theme';

const COUNTER_THRESHOLD = 0.8 * MAX_UPDATE_LENGTH;

interface UpdateComposerProps {
  runPicker: RunPicker;
  onSubmit: () => void;
}

export function UpdateComposer({ runPicker, onSubmit }: UpdateComposerProps) {
  const { t } = useTranslation('submissions');
  const photosField = usePhotosField(MAX_UPDATE_PHOTO_COUNT, runPicker);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The field is one line high until it has text, even where the placeholder would wrap.
  const isEmpty = useWatch({ name: 'body', compute: (body: string) => body === '' });
  const { fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const singleLineHeight =
    sizes.touchTarget + typography.body.lineHeight * Math.max(0, fontScale - 1);
  const buttonStyle = { marginTop: (singleLineHeight - sizes.touchTarget) / 2 };

  return (
    <>
      <PhotoStrip photos={photosField.photos} onRemove={photosField.removePhoto} />
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          label={t('photos.add')}
          variant="neutral"
          isDisabled={photosField.isFull}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
          style={buttonStyle}
        />
        <View style={styles.field}>
          <FormTextField
            name="body"
            label={t('detail.updateLabel')}
            isLabelHidden
            placeholder={t(
              isCompactLayout ? 'detail.shortUpdatePlaceholder' : 'detail.updateLabel',
            )}
            requiredMessage={t('detail.updateRequired')}
            characterLimit={MAX_UPDATE_LENGTH}
            counterThreshold={COUNTER_THRESHOLD}
            multiline
            footerStyle={styles.fieldFooter}
            style={[styles.input, isEmpty && { maxHeight: singleLineHeight }]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('detail.sendUpdate')}
          variant="primary"
          onPress={onSubmit}
          style={buttonStyle}
        />
      </View>
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onOpenLibrary={photosField.openLibrary}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: -spacing.xs },
  field: { flex: 1 },
  // The error and the counter also use the width under the two buttons.
  fieldFooter: { marginHorizontal: -(sizes.touchTarget + spacing.sm) },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
