import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, LabelledValue, SectionLabel, Text } from '@/components/common';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { TipOffFormValues } from '@/types/submissions';

import { TipOffDetails } from './TipOffDetails';

interface TipOffPreviewProps {
  values: TipOffFormValues;
}

/** Lists every value that the form will send. */
export function TipOffPreview({ values }: TipOffPreviewProps) {
  const { t } = useTranslation(['tipOff', 'submissions']);
  const { anonymous, category, description, photos } = values;
  return (
    <>
      <Banner
        tint="green"
        icon="eye-off-outline"
        title={t('preview.withheldTitle')}
        message={t(anonymous ? 'preview.withheldAnonymous' : 'preview.withheldNamed')}
      />
      <SectionLabel>{t('preview.sentLabel')}</SectionLabel>
      <LabelledValue
        label={t('preview.sender')}
        value={anonymous ? t('submissions:anonymous') : null}
      />
      <LabelledValue
        label={t('category.label')}
        value={category ? t(`categories.${category}`) : t('preview.empty')}
      />
      <LabelledValue
        label={t('submissions:form.description')}
        value={description.trim() || t('preview.empty')}
      />
      <TipOffDetails values={values} />
      {photos.length > 0 && (
        <View>
          <Text variant="secondary">{t('photos.title')}</Text>
          <PhotoStrip photos={photos} />
        </View>
      )}
      <LabelledValue label={t('preview.receivedAt')} value={t('preview.receivedAtValue')} />
    </>
  );
}
