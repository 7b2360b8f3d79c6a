import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconBox, ListGroup, ListRow, Screen, SectionLabel } from '@/components/common';
import { HELPLINES } from '@/config/helplines';
import { callNumber } from '@/utils/links';

const GROUPS = [
  { id: 'emergency', tint: 'red', lineIds: ['police', 'mobileEmergency'] },
  {
    id: 'support',
    tint: 'violet',
    lineIds: [
      'gbvCommandCentre',
      'gbvCallback',
      'stopGenderViolence',
      'childline',
      'shelters',
      'humanTrafficking',
    ],
  },
  { id: 'reporting', tint: 'blue', lineIds: ['crimeStop', 'policeComplaints'] },
] as const;

export function HelplinesScreen() {
  const { t } = useTranslation('support', { keyPrefix: 'helplines' });
  return (
    <Screen title={t('title')}>
      <Banner message={t('notice')} />
      {GROUPS.map(({ id, tint, lineIds }) => (
        <Fragment key={id}>
          <SectionLabel>{t(`groups.${id}`)}</SectionLabel>
          <ListGroup>
            {lineIds.map((lineId) => {
              const name = t(`lines.${lineId}.name`);
              const number = HELPLINES[lineId];
              return (
                <ListRow
                  key={lineId}
                  title={name}
                  subtitle={t(`lines.${lineId}.detail`, { number })}
                  accessibilityLabel={t('callLabel', { name, number })}
                  trailing={<IconBox icon="phone" tint={tint} isRound />}
                  onPress={() => callNumber(number)}
                />
              );
            })}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
