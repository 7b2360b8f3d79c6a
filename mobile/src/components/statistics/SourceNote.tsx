import type { CrimeStat } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { formatPeriod, parsePeriod } from '@/utils/statistics/periods';
import { joinDetails } from '@/utils/text';

interface SourceNoteProps {
  stats: CrimeStat[];
}

/** Credits the figures once when they share their provenance, otherwise period by period. */
export function SourceNote({ stats }: SourceNoteProps) {
  const { t } = useTranslation('statistics');
  const { formatDate } = useFormatters();

  function describeSource({ isSum, source, publishedAt }: CrimeStat): string {
    return t(isSum ? 'source.summed' : 'source.published', {
      source,
      date: formatDate(publishedAt),
    });
  }

  const distinctNotes = [...new Set(stats.map(describeSource))];
  const notes =
    distinctNotes.length === 1
      ? distinctNotes
      : stats.map((stat) => joinDetails(formatPeriod(parsePeriod(stat), t), describeSource(stat)));

  return (
    <View style={styles.note}>
      <Icon name="information-outline" size={20} color="textSecondary" />
      <Text variant="caption" style={styles.text}>
        {notes.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
