import type { Submission } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, IconBox, Text } from '@/components/common';
import { STATUS_APPEARANCES, STATUS_SEQUENCES } from '@/config/submissionChoices';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, GUTTER, spacing } from '@/theme';

const MARKER_SIZE = 32;
/** An upper estimate for `captionStrong`, in points. */
const CHARACTER_WIDTH = 7.4;

interface StatusTimelineProps {
  thread: Submission;
}

/** Horizontal when every label fits its column without breaking a word, otherwise vertical. */
export function StatusTimeline({ thread }: StatusTimelineProps) {
  const { t } = useTranslation('submissions');
  const { formatDay } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  useAnnouncement(t(`statuses.${thread.status}`));

  const statuses = STATUS_SEQUENCES[thread.kind];
  const currentIndex = statuses.indexOf(thread.status);
  const reachedAtByStatus = new Map(
    thread.statusEvents.map((event) => [event.status, event.createdAt]),
  );
  const words = statuses.flatMap((status) => t(`statuses.${status}`).split(' '));
  const columnWidth = (width - 2 * (GUTTER + spacing.xs)) / statuses.length;
  const isHorizontal = words.every(
    (word) => word.length * CHARACTER_WIDTH * fontScale <= columnWidth,
  );
  const layout = isHorizontal ? horizontalStyles : verticalStyles;

  /** The half of a connector that leads to the step at `index`. */
  const renderConnector = (index: number) => (
    <View
      style={[
        styles.connector,
        index <= currentIndex && styles.reachedConnector,
        (index === 0 || index === statuses.length) && styles.hiddenConnector,
      ]}
    />
  );

  return (
    <Card style={layout.card}>
      {statuses.map((status, index) => {
        const reachedAt = index <= currentIndex ? reachedAtByStatus.get(status) : undefined;
        const day = reachedAt && formatDay(reachedAt);
        const label = t(`statuses.${status}`);
        return (
          <View
            key={status}
            accessible
            role="img"
            aria-label={`${label}, ${day ?? t('detail.stepPending')}`}
            style={layout.step}
          >
            <View style={layout.rail}>
              {renderConnector(index)}
              <IconBox
                icon={STATUS_APPEARANCES[status].icon}
                tint={day ? 'brand' : 'grey'}
                size={MARKER_SIZE}
                isRound
              />
              {renderConnector(index + 1)}
            </View>
            <View style={layout.text}>
              <Text
                variant={isHorizontal ? 'captionStrong' : 'control'}
                color={day ? 'text' : 'textSecondary'}
                isCentered={isHorizontal}
              >
                {label}
              </Text>
              {day && (
                <Text variant="caption" isCentered={isHorizontal}>
                  {day}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flexGrow: 1, minWidth: 2, minHeight: 2, backgroundColor: colors.border },
  reachedConnector: { backgroundColor: colors.focus },
  hiddenConnector: { opacity: 0 },
}));

const horizontalStyles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  step: { flex: 1 },
  rail: { flexDirection: 'row', alignItems: 'center' },
  text: { marginTop: spacing.sm },
});

const verticalStyles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  step: {
    minHeight: MARKER_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
