import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  SkeletonList,
} from '@/components/common';
import { PasscodeRow } from '@/components/passcode/PasscodeRow';
import { NotificationSettings } from '@/components/profile/NotificationSettings';
import { ProfileDetails } from '@/components/profile/ProfileDetails';
import { ProfileSyncNotice } from '@/components/profile/ProfileSyncNotice';
import { DeleteMyDataRow } from '@/components/submissions/DeleteMyDataRow';
import { useProfile, useProfileActions } from '@/hooks/profile/useProfile';
import type { ScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const { loadStatus } = useProfile();
  const { loadProfile } = useProfileActions();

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
        <PasscodeRow />
        <ListRow
          icon="shield-account-outline"
          tint="grey"
          title={t('privacy.policy')}
          subtitle={t('privacy.policyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeleteMyDataRow />
      </ListGroup>
    </Screen>
  );
}
