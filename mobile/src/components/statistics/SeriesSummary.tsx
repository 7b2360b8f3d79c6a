import type { CrimeStat } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Text } from '@/components/common';
import { spacing } from '@/theme';
import { selectComparison } from '@/utils/statistics/comparison';
import type { ComparisonChoice } from '@/utils/statistics/comparison';

import { ChangeCard } from './ChangeCard';
import { PeriodCount } from './PeriodCount';
import { PeriodPickers } from './PeriodPickers';
import { SourceNote } from './SourceNote';
import { TimelineCard } from './TimelineCard';

interface SeriesSummaryProps {
  series: CrimeStat[];
  /** Names the category and the region. */
  caption: string;
  choice?: ComparisonChoice;
  onChoiceChange: (choice: ComparisonChoice) => void;
}

export function SeriesSummary({ series, caption, choice, onChoiceChange }: SeriesSummaryProps) {
  const { t } = useTranslation('statistics');
  const comparison = selectComparison(series, choice);

  if (!comparison) {
    return (
      <>
        <Card isFeature style={styles.card}>
          <Text variant="title">{caption}</Text>
          <View style={styles.counts}>
            {series.map((stat) => (
              <PeriodCount key={stat.period} stat={stat} />
            ))}
          </View>
        </Card>
        <Banner message={t('noComparison')} />
        <SourceNote stats={series} />
      </>
    );
  }

  return (
    <>
      <PeriodPickers series={series} comparison={comparison} onChange={onChoiceChange} />
      <ChangeCard comparison={comparison} caption={caption} />
      <TimelineCard series={series} comparison={comparison} />
      <SourceNote stats={[comparison.earlier, comparison.later]} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
