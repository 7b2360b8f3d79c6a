import type { CrimeStat } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPeriod, parsePeriod } from '@/utils/statistics/periods';

interface PeriodCountProps {
  stat: CrimeStat;
}

export function PeriodCount({ stat }: PeriodCountProps) {
  const { t } = useTranslation('statistics');
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={styles.container}>
      <Text variant="secondary">{formatPeriod(parsePeriod(stat), t)}</Text>
      <Text variant="header" style={styles.count}>
        {formatNumber(stat.count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minWidth: '45%', gap: 2 },
  count: { fontSize: 20, lineHeight: 26 },
});
