import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, SectionLabel, Text } from '@/components/common';
import { PublicImage } from '@/components/content/PublicImage';
import { useGbvPages } from '@/hooks/alerts/useAlerts';
import { radius } from '@/theme';
import { openDirections } from '@/utils/links';

import { ExpandableRow } from './ExpandableRow';

/** Staff-published pages. They expand in place, so that reading one requests no page by its id. */
export function PublishedPages() {
  const { t } = useTranslation(['support', 'alerts']);
  const pages = useGbvPages();
  if (pages.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('pagesHeading')}</SectionLabel>
      <ListGroup>
        {pages.map(({ id, title, body, imageUrl, lat, lng }) => (
          <ExpandableRow key={id} title={title}>
            {imageUrl !== undefined && (
              <PublicImage path={imageUrl} contentFit="contain" style={styles.image} />
            )}
            <Text>{body}</Text>
            {lat !== undefined && lng !== undefined && (
              <Button
                label={t('alerts:reader.openMap')}
                icon="map-outline"
                variant="tonal"
                isCompact
                onPress={() => openDirections({ lat, lng }, title)}
              />
            )}
          </ExpandableRow>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: radius.box },
});
