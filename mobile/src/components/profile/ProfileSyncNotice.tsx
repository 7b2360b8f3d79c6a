import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useProfile, useProfileActions } from '@/hooks/profile/useProfile';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says when the server does not hold what the screen shows. */
export function ProfileSyncNotice() {
  const { t } = useTranslation(['profile', 'common']);
  const { syncStatus, failureCount } = useProfile();
  const { syncWithServer } = useProfileActions();
  const isOnline = useIsOnline();
  const isDelayed = syncStatus === 'pending' && (!isOnline || failureCount > 0);

  if (syncStatus === 'detailsRejected') {
    return <Banner tint="red" icon="alert-circle-outline" message={t('details.rejected')} />;
  }
  if (!isDelayed) return null;
  return (
    <Banner
      tint="amber"
      icon="cloud-clock-outline"
      title={t('pending.title')}
      message={t('pending.message')}
      action={isOnline ? { label: t('common:actions.retry'), onPress: syncWithServer } : undefined}
      isAnnounced
    />
  );
}
