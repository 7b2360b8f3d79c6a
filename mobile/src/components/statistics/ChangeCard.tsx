import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Divider, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import type { Comparison } from '@/utils/statistics/comparison';
import { formatPercentageChange } from '@/utils/statistics/numberFormats';

import { PeriodCount } from './PeriodCount';

interface ChangeCardProps {
  comparison: Comparison;
  /** Names the category and the region. */
  caption: string;
}

const TRENDS = {
  fewer: { tint: 'green', icon: 'trending-down' },
  more: { tint: 'red', icon: 'trending-up' },
  unchanged: { tint: 'grey', icon: 'trending-neutral' },
} as const;

function getTrend(difference: number): keyof typeof TRENDS {
  if (difference === 0) return 'unchanged';
  return difference < 0 ? 'fewer' : 'more';
}

export function ChangeCard({ comparison: { earlier, later }, caption }: ChangeCardProps) {
  const { t } = useTranslation('statistics');
  const { formatNumber, localizeSeparators } = useFormatters();
  const difference = later.count - earlier.count;
  const trend = getTrend(difference);
  const percentage = formatPercentageChange(earlier.count, later.count);
  const changeText = percentage ? localizeSeparators(percentage) : t('change.noPriorRecords');
  useAnnouncement(`${changeText}, ${caption}`);

  return (
    <Card isFeature style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <Text
            variant={percentage ? 'display' : 'header'}
            color={percentage ? TRENDS[trend].tint : 'text'}
            style={percentage !== undefined && styles.percentage}
          >
            {changeText}
          </Text>
          <Chip
            label={t(`change.${trend}`, { difference: formatNumber(Math.abs(difference)) })}
            {...TRENDS[trend]}
          />
        </View>
        <Text variant="secondary">{caption}</Text>
      </View>
      <Divider />
      <View style={styles.row}>
        <PeriodCount stat={earlier} />
        <PeriodCount stat={later} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  percentage: { fontSize: 40, lineHeight: 48 },
});
