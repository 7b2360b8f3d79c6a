import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconBox, IconButton, Text } from '@/components/common';
import { PublicImage } from '@/components/content/PublicImage';
import { usePerson } from '@/hooks/people/usePeople';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { radius, spacing } from '@/theme';
import { joinDetails, preventLineBreaks } from '@/utils/text';

interface LinkedPersonCardProps {
  personId: string;
  onRemove?: () => void;
}

const PHOTO_SIZE = 56;

/** The person that a tip-off is about. The link holds even when the entry cannot be shown. */
export function LinkedPersonCard({ personId, onRemove }: LinkedPersonCardProps) {
  const { t } = useTranslation('people');
  const { data: person } = usePerson(personId);
  const isCompactLayout = useIsCompactLayout();
  const photo = person ? (
    <PublicImage path={person.thumbnailUrl} fallbackIcon="account-outline" style={styles.photo} />
  ) : (
    <IconBox icon="account-search-outline" size={PHOTO_SIZE} />
  );

  return (
    <Card style={styles.card}>
      {!isCompactLayout && photo}
      <View accessible style={styles.text}>
        <Text variant="caption">{t('linked.label')}</Text>
        <Text variant="bodyStrong">
          {person ? (person.name ?? t('unidentified')) : t('linked.unavailable')}
        </Text>
        {person && (
          <Text variant="caption">
            {joinDetails(t(`kinds.${person.kind}`), preventLineBreaks(person.caseNumber))}
          </Text>
        )}
      </View>
      {onRemove && <IconButton icon="close" label={t('linked.remove')} onPress={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.box },
  text: { flex: 1 },
});
