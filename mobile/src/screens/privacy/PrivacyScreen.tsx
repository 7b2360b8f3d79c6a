import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListGroup, ListRow, Screen, SectionLabel, Text } from '@/components/common';
import { PasscodeRow } from '@/components/passcode/PasscodeRow';
import { DeleteMyDataRow } from '@/components/submissions/DeleteMyDataRow';
import { spacing } from '@/theme';

const SECTIONS = [
  {
    id: 'phone',
    tint: 'green',
    facts: [
      { id: 'localReports', icon: 'cellphone-lock' },
      { id: 'position', icon: 'crosshairs-gps' },
    ],
  },
  {
    id: 'server',
    tint: 'blue',
    facts: [
      { id: 'tipOffs', icon: 'shield-lock-outline' },
      { id: 'complaints', icon: 'message-alert-outline' },
      { id: 'profile', icon: 'account-outline' },
    ],
  },
  {
    id: 'limits',
    tint: 'amber',
    facts: [
      { id: 'network', icon: 'access-point' },
      { id: 'maps', icon: 'map-outline' },
      { id: 'crashReports', icon: 'bug-outline' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');

  return (
    <Screen title={t('title')}>
      <Card tint="green" isFeature style={styles.summary}>
        <Icon name="incognito" size={32} color="green" />
        <Text role="heading" variant="header" color="green">
          {t('summary.title')}
        </Text>
        <Text color="green">{t('summary.message')}</Text>
      </Card>
      {SECTIONS.map((section) => (
        <Fragment key={section.id}>
          <SectionLabel>{t(`sections.${section.id}`)}</SectionLabel>
          <ListGroup>
            {section.facts.map(({ id, icon }) => (
              <View key={id} style={styles.fact}>
                <ListRow title={t(`facts.${id}.title`)} icon={icon} tint={section.tint} />
                <Text color="textSecondary">{t(`facts.${id}.text`)}</Text>
              </View>
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <SectionLabel>{t('sections.controls')}</SectionLabel>
      <ListGroup>
        <PasscodeRow />
        <DeleteMyDataRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  fact: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
