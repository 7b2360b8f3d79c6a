import type { CrimeStat } from '@qapha/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, TextLink } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles, spacing } from '@/theme';
import type { Comparison } from '@/utils/statistics/comparison';
import { buildTimeline, formatPeriod, parsePeriod } from '@/utils/statistics/periods';
import type { TimelinePoint } from '@/utils/statistics/periods';

import { TimelineChart } from './TimelineChart';

interface TimelineCardProps {
  series: CrimeStat[];
  comparison: Comparison;
}

/** Every period like the compared ones, as a bar chart or as its text alternative. */
export function TimelineCard({ series, comparison }: TimelineCardProps) {
  const { t } = useTranslation('statistics');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  // Chart labels do not follow the system text size, so enlarged text starts with the table.
  const [isTableShown, setIsTableShown] = useState(useIsCompactLayout());
  const points = buildTimeline(series, comparison.later.periodGroup);
  const earlierYear = parsePeriod(comparison.earlier).year;
  const laterYear = parsePeriod(comparison.later).year;

  function renderTableRow(point: TimelinePoint) {
    const variant = [earlierYear, laterYear].includes(point.year) ? 'bodyStrong' : 'body';
    return (
      <View key={point.year} accessible role="listitem" style={[styles.row, styles.tableRow]}>
        <Text variant={variant}>{formatPeriod(point, t)}</Text>
        <Text variant={variant}>
          {point.count === undefined ? t('timeline.noFigure') : formatNumber(point.count)}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="title">
          {t('timeline.title')}
        </Text>
        <TextLink
          label={t(isTableShown ? 'timeline.showChart' : 'timeline.showTable')}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </View>
      {isTableShown ? (
        <View role="list">{points.map(renderTableRow).reverse()}</View>
      ) : (
        <TimelineChart points={points} earlierYear={earlierYear} laterYear={laterYear} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  tableRow: { paddingVertical: spacing.sm + 2, borderTopWidth: 1, borderColor: colors.border },
}));
