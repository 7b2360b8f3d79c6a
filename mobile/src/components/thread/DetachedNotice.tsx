import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';

/** Explains why this phone has lost access to a submission. */
export function DetachedNotice() {
  const { t } = useTranslation('submissions');
  return (
    <Banner
      tint="amber"
      icon="link-variant-off"
      title={t('detail.detachedTitle')}
      message={t('detail.detachedMessage')}
      isAnnounced
    />
  );
}
