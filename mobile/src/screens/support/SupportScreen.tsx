import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Screen, Text, TextLink } from '@/components/common';
import { CallCard } from '@/components/support/CallCard';
import { HelpSections } from '@/components/support/HelpSections';
import { PublishedPages } from '@/components/support/PublishedPages';
import { ReportSheet } from '@/components/support/ReportSheet';
import { HELPLINES } from '@/config/helplines';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { callNumber } from '@/utils/links';

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation('support');
  const [isReportSheetVisible, setIsReportSheetVisible] = useState(false);

  return (
    <Screen title={t('title')}>
      <View>
        <Text role="heading" variant="display">
          {t('headline')}
        </Text>
        <Text color="textSecondary">{t('intro')}</Text>
      </View>
      <CallCard
        title={t('emergency.title', { number: HELPLINES.police })}
        subtitle={t('emergency.subtitle')}
        number={HELPLINES.police}
        icon="phone"
        color="emergency"
      />
      <CallCard
        title={t('counselling.title')}
        subtitle={t('counselling.subtitle', { number: HELPLINES.gbvCommandCentre })}
        number={HELPLINES.gbvCommandCentre}
        icon="headset"
        color="support"
      />
      <View style={styles.callNotice}>
        <Text variant="secondary">{t('callHistory')}</Text>
        <TextLink label={t('moreNumbers')} onPress={() => navigation.navigate('Helplines')} />
      </View>
      <ListGroup>
        <ListRow
          title={t('secondLine.title', { number: HELPLINES.stopGenderViolence })}
          subtitle={t('secondLine.subtitle')}
          icon="phone-refresh-outline"
          tint="violet"
          onPress={() => callNumber(HELPLINES.stopGenderViolence)}
        />
        <ListRow
          title={t('findStation.title')}
          subtitle={t('findStation.subtitle')}
          icon="map-marker-radius-outline"
          tint="violet"
          onPress={() => navigation.navigate('StationFinder', { filter: 'victimSupport' })}
        />
        <ListRow
          title={t('report.title')}
          subtitle={t('report.subtitle')}
          icon="shield-edit-outline"
          tint="violet"
          onPress={() => setIsReportSheetVisible(true)}
        />
      </ListGroup>
      <HelpSections />
      <PublishedPages />
      <ReportSheet
        isVisible={isReportSheetVisible}
        onClose={() => setIsReportSheetVisible(false)}
        onSelect={(category) => {
          setIsReportSheetVisible(false);
          navigation.navigate('TipOffForm', { category });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  callNotice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
