import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, IconBox, Text } from '@/components/common';
import { type DisplayStatus, STATUS_APPEARANCES } from '@/config/submissionChoices';
import { useSendProgress } from '@/hooks/submissions/useSubmissionSession';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getDeliveryState } from '@/services/submissions/queueItemState';
import { countUnreadReplies } from '@/services/submissions/submissionData';
import type { SubmissionEntry } from '@/services/submissions/submissionEntries';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

interface SubmissionRowProps {
  entry: SubmissionEntry;
  onPress: () => void;
}

export function SubmissionRow({ entry, onPress }: SubmissionRowProps) {
  const { kind, category, submission, queueItem } = entry;
  const { t } = useTranslation(['submissions', 'tipOff']);
  const { formatDay } = useFormatters();
  const isCompactLayout = useIsCompactLayout();
  const chips = useEntryChips(entry);
  const title = category ? t(`tipOff:categories.${category}`) : t(`kinds.${kind}`);
  const createdAt = (submission ?? queueItem)?.createdAt;
  const subtitle = joinDetails(submission?.ref, createdAt && formatDay(createdAt));

  return (
    <Card
      label={[title, subtitle, ...chips.map(({ label }) => label)].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {!isCompactLayout && (
        <IconBox
          icon={kind === 'tip' ? 'shield-lock-outline' : 'message-alert-outline'}
          tint={submission ? 'blue' : 'grey'}
        />
      )}
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Text variant="title" style={styles.fill}>
            {title}
          </Text>
          <Icon name="chevron-right" />
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        <View style={styles.chips}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
      </View>
    </Card>
  );
}

function useEntryChips({ id, submission, queueItem }: SubmissionEntry) {
  const { t } = useTranslation('submissions');
  const progress = useSendProgress(queueItem?.id ?? id);

  const statuses: DisplayStatus[] = [];
  if (submission) statuses.push(submission.isDetached ? 'detached' : submission.status);
  if (queueItem) statuses.push(getDeliveryState(queueItem, progress));
  if (statuses.length === 0) statuses.push('draft');
  const chips = statuses.map((status) => ({
    label: t(`statuses.${status}`) as string,
    ...STATUS_APPEARANCES[status],
  }));

  const unreadCount = submission ? countUnreadReplies(submission) : 0;
  if (unreadCount > 0) {
    chips.push({ label: t('newReplies', { count: unreadCount }), icon: 'message', tint: 'amber' });
  }
  if (submission && !submission.hasSeenReceipt) {
    chips.push({ label: t('list.receiptReady'), icon: 'key-outline', tint: 'blue' });
  }
  return chips;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
