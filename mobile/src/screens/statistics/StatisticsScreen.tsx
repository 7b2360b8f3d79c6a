import type { StatRegion } from '@qapha/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  QueryContent,
  Screen,
  SegmentedTabs,
  Select,
  Skeleton,
  SkeletonGroup,
  StaleDataBanner,
} from '@/components/common';
import type { SelectOption } from '@/components/common';
import { SeriesSummary } from '@/components/statistics/SeriesSummary';
import { useStatistics } from '@/hooks/statistics/useStatistics';
import type { StatisticsChoice } from '@/hooks/statistics/useStatistics';
import { radius, sizes, spacing } from '@/theme';
import type { ComparisonChoice } from '@/utils/statistics/comparison';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

export function StatisticsScreen() {
  const { t } = useTranslation(['statistics', 'common']);
  const [choice, setChoice] = useState<StatisticsChoice>({});
  const [comparisonChoice, setComparisonChoice] = useState<ComparisonChoice>();
  const { levels, level, regions, region, categories, category, series, refetch } =
    useStatistics(choice);

  function createRegionOption({ name, province }: StatRegion): SelectOption {
    const provinceName = province && t(`common:provinces.${province}`);
    if (level === 'station') return { value: name, label: name, description: provinceName };
    return { value: name, label: provinceName ?? name };
  }

  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={sizes.input} borderRadius={radius.card} />
      <Skeleton height={180} borderRadius={radius.sheet} />
      <Skeleton height={250} borderRadius={radius.card} />
    </SkeletonGroup>
  );

  return (
    <Screen title={t('title')} banner={<StaleDataBanner query={series} />} onRefresh={refetch}>
      {levels.length > 1 && (
        <SegmentedTabs
          label={t('regionLevel')}
          options={levels.map((value) => ({ value, label: t(`levels.${value}`) }))}
          value={level}
          onChange={(value) => setChoice({ ...choice, level: value })}
        />
      )}
      {region && level !== 'national' && (
        <Select
          label={t(`levels.${level}`)}
          isLabelHidden
          options={regions.map(createRegionOption)}
          value={region.name}
          onChange={(name) =>
            setChoice({ ...choice, regionNames: { ...choice.regionNames, [level]: name } })
          }
          isSearchable={level === 'station'}
        />
      )}
      {category !== undefined && (
        <Select
          label={t('category')}
          isLabelHidden
          options={categories.map((name) => ({ value: name, label: name }))}
          value={category}
          onChange={(name) => setChoice({ ...choice, category: name })}
          isSearchable={categories.length > MAX_UNSEARCHABLE_OPTION_COUNT}
        />
      )}
      <QueryContent query={series} skeleton={skeleton}>
        {(stats) =>
          region && stats.length > 0 ? (
            <SeriesSummary
              series={stats}
              caption={t(`captions.${level}`, {
                category,
                region: createRegionOption(region).label,
              })}
              choice={comparisonChoice}
              onChoiceChange={setComparisonChoice}
            />
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('common:actions.checkAgain'), onPress: refetch }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
