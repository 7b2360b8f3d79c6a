import type { PersonOfInterest } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Chip, ListGroup, Text } from '@/components/common';
import { DetailRow } from '@/components/content/DetailRow';
import { PublicImage } from '@/components/content/PublicImage';
import { HELPLINES } from '@/config/helplines';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme';

import { PERSON_TINTS } from './personTints';

interface PersonSummaryProps {
  person: PersonOfInterest;
}

/** Leaves the name in view above the actions on a small phone. */
const PHOTO_HEIGHT_RATIO = 0.52;

export function PersonSummary({ person }: PersonSummaryProps) {
  const { t } = useTranslation(['people', 'common']);
  const { formatDate } = useFormatters();
  const { height } = useWindowDimensions();
  const name = person.name ?? t('unidentified');

  return (
    <>
      <PublicImage
        path={person.photoUrl}
        thumbnailPath={person.thumbnailUrl}
        label={t('detail.photoLabel', { name })}
        fallbackIcon="account-outline"
        // Cropping could remove the feature that identifies the person.
        contentFit="contain"
        style={[styles.photo, { height: height * PHOTO_HEIGHT_RATIO }]}
      />
      <View style={styles.heading}>
        <Chip
          label={t('reported', { date: formatDate(person.dateReported) })}
          tint={PERSON_TINTS[person.kind]}
        />
        <Text role="heading" variant="display">
          {name}
        </Text>
        <Text selectable>{person.ageOrDescription}</Text>
      </View>
      {person.kind === 'wanted' && (
        <Banner
          tint="amber"
          icon="alert-outline"
          message={t('detail.wantedWarning', { number: HELPLINES.police })}
        />
      )}
      <ListGroup>
        <DetailRow
          icon="shield-home-outline"
          label={t('detail.station')}
          value={person.stationName}
        />
        <DetailRow icon="pound" label={t('detail.caseNumber')} value={person.caseNumber} />
        <DetailRow
          icon="map-marker-outline"
          label={t('province')}
          value={t(`common:provinces.${person.province}`)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { maxWidth: '100%', aspectRatio: 4 / 5, alignSelf: 'center', borderRadius: radius.sheet },
  heading: { gap: spacing.sm, paddingVertical: spacing.xs },
});
