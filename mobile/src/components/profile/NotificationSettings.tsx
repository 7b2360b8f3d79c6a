import type { AlertType } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, SectionLabel, SwitchRow, Text } from '@/components/common';
import { ALERT_APPEARANCES, ALERT_TYPES } from '@/config/alertTypes';
import { useProfile, useProfileActions } from '@/hooks/profile/useProfile';
import { openSettings } from '@/utils/links';

import { HomeProvinceRow } from './HomeProvinceRow';

export function NotificationSettings() {
  const { t } = useTranslation(['profile', 'common']);
  const { profile, pushFailure } = useProfile();
  const { setNotificationsOn, updateProfile } = useProfileActions();

  function setTopicOn(topic: AlertType, isOn: boolean) {
    void updateProfile(({ topics }) => ({
      topics: ALERT_TYPES.filter((type) => (type === topic ? isOn : topics.includes(type))),
    }));
  }

  return (
    <>
      <SectionLabel>{t('notifications.section')}</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('notifications.master')}
          subtitle={t('notifications.masterHint')}
          value={profile.notificationsOn}
          onChange={setNotificationsOn}
        />
        <HomeProvinceRow />
      </ListGroup>
      {pushFailure && (
        <Banner
          tint="amber"
          icon="bell-off-outline"
          title={t(`${pushFailure}.title`)}
          message={t(`${pushFailure}.message`)}
          action={
            pushFailure === 'permissionDenied'
              ? { label: t('common:actions.openSettings'), onPress: openSettings }
              : { label: t('common:actions.retry'), onPress: () => setNotificationsOn(true) }
          }
          isAnnounced
        />
      )}

      <SectionLabel>{t('notifications.topicsSection')}</SectionLabel>
      <ListGroup>
        {ALERT_TYPES.map((topic) => (
          <SwitchRow
            key={topic}
            {...ALERT_APPEARANCES[topic]}
            title={t(`topics.${topic}`)}
            subtitle={t(`topicHints.${topic}`)}
            value={profile.notificationsOn && profile.topics.includes(topic)}
            onChange={(isOn) => setTopicOn(topic, isOn)}
            isDisabled={!profile.notificationsOn}
          />
        ))}
      </ListGroup>
      <Text variant="caption">{t('notifications.repliesNote')}</Text>
    </>
  );
}
