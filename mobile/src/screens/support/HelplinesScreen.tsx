import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconBox, ListGroup, ListRow, Screen, SectionLabel } from '@/components/common';
import { HELPLINES } from '@/config/helplines';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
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
  const isCompactLayout = useIsCompactLayout();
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
              const detail = t(`lines.${lineId}.detail`, { number });
              return (
                <ListRow
                  key={lineId}
                  title={name}
                  subtitle={detail}
                  accessibilityLabel={t('callLabel', { name, number })}
                  trailing={!isCompactLayout && <IconBox icon="phone" tint={tint} isRound />}
                  trailingIcon="phone"
                  accessibilityHint={detail}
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
