import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  SkeletonList,
} from '@/components/common';
import { NotificationSettings } from '@/components/profile/NotificationSettings';
import { ProfileDetails } from '@/components/profile/ProfileDetails';
import { ProfileSyncNotice } from '@/components/profile/ProfileSyncNotice';
import { DeleteMyDataDialog } from '@/components/submissions/DeleteMyDataDialog';
import { useProfile, useProfileActions } from '@/hooks/profile/useProfile';
import type { ScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const { loadStatus } = useProfile();
  const { loadProfile } = useProfileActions();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  return (
    <Screen title={t('title')}>
      {loadStatus === 'loading' && <SkeletonList rowCount={3} />}
      {loadStatus === 'failed' && <ErrorState message={t('loadFailed')} onRetry={loadProfile} />}
      {loadStatus === 'loaded' && (
        <>
          <ProfileDetails />
          <ProfileSyncNotice />
          <NotificationSettings />
        </>
      )}

      <SectionLabel>{t('privacy.section')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          tint="grey"
          title={t('privacy.passcode')}
          subtitle={t('privacy.passcodeHint')}
          onPress={() => navigation.navigate('Passcode')}
        />
        <ListRow
          icon="shield-account-outline"
          tint="grey"
          title={t('privacy.policy')}
          subtitle={t('privacy.policyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="delete-outline"
          tint="red"
          textColor="red"
          title={t('privacy.deleteData')}
          onPress={() => setIsDeleteDialogVisible(true)}
        />
      </ListGroup>
      <DeleteMyDataDialog
        isVisible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </Screen>
  );
}
