import type { PersonOfInterest } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Text } from '@/components/common';
import { PublicImage } from '@/components/content/PublicImage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import { joinDetails, preventLineBreaks } from '@/utils/text';

import { PERSON_TINTS } from './personTints';

interface PersonCardProps {
  person: PersonOfInterest;
  isPhotoPersisted: boolean;
  onPress: () => void;
}

export function PersonCard({ person, isPhotoPersisted, onPress }: PersonCardProps) {
  const { t } = useTranslation('people');
  const { formatShortDate } = useFormatters();
  const isCompactLayout = useIsCompactLayout();
  const name = person.name ?? t('unidentified');
  const reportDate = t('reported', { date: formatShortDate(person.dateReported) });
  const caseSummary = joinDetails(person.stationName, preventLineBreaks(person.caseNumber));

  return (
    <Card
      label={[name, person.ageOrDescription, reportDate, caseSummary].join(', ')}
      onPress={onPress}
      style={[styles.card, !isCompactLayout && styles.row]}
    >
      <PublicImage
        path={person.thumbnailUrl}
        fallbackIcon="account-outline"
        isPersisted={isPhotoPersisted}
        style={styles.photo}
      />
      <View style={styles.text}>
        <Chip label={reportDate} tint={PERSON_TINTS[person.kind]} />
        <View>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {person.ageOrDescription}
          </Text>
        </View>
        <Text variant="caption">{caseSummary}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md + 2, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: '30%', aspectRatio: 4 / 5, borderRadius: spacing.lg },
  text: { flexShrink: 1, gap: spacing.xs },
});
