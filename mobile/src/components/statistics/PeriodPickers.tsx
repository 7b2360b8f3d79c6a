import type { CrimeStat } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Select } from '@/components/common';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import { listSelectablePeriods } from '@/utils/statistics/comparison';
import type { Comparison, ComparisonChoice } from '@/utils/statistics/comparison';
import { formatPeriod, parsePeriod } from '@/utils/statistics/periods';

interface PeriodPickersProps {
  series: CrimeStat[];
  comparison: Comparison;
  onChange: (choice: ComparisonChoice) => void;
}

export function PeriodPickers({ series, comparison, onChange }: PeriodPickersProps) {
  const { t } = useTranslation('statistics');
  const isCompactLayout = useIsCompactLayout();

  function renderPicker(side: keyof Comparison) {
    return (
      <Select
        label={t(`periods.${side}`)}
        isLabelHidden={!isCompactLayout}
        options={listSelectablePeriods(series, side).map((stat) => ({
          value: stat.period,
          label: formatPeriod(parsePeriod(stat), t),
        }))}
        value={comparison[side].period}
        onChange={(period) =>
          onChange({
            earlierPeriod: side === 'earlier' ? period : comparison.earlier.period,
            laterPeriod: side === 'later' ? period : comparison.later.period,
            changedSide: side,
          })
        }
        style={!isCompactLayout && styles.picker}
      />
    );
  }

  return (
    <View style={isCompactLayout ? styles.column : styles.row}>
      {renderPicker('earlier')}
      {!isCompactLayout && <Icon name="arrow-right" size={18} />}
      {renderPicker('later')}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  picker: { flex: 1 },
});
