import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, IconBox, Text } from '@/components/common';
import { usePasscodeStatus, useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { isSendable } from '@/services/submissions/queueItemState';
import { countUnreadReplies, EMPTY_SUBMISSION_DATA } from '@/services/submissions/submissionData';
import { listSubmissionEntries } from '@/services/submissions/submissionEntries';
import { spacing, type Tint } from '@/theme';
import type { SubmissionData } from '@/types/submissions';

interface MySubmissionsCardProps {
  /** Renders the card of a phone without reports. */
  isConcealed: boolean;
}

/** While the passcode is locked, the card reveals neither a count nor a badge. */
export function MySubmissionsCard({ isConcealed }: MySubmissionsCardProps) {
  const { t } = useTranslation('submissions');
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const isLocked = usePasscodeStatus() === 'locked';
  const { entryCount, unreadCount, hasStoppedItem, hasWaitingItem } = useSubmissionData((data) =>
    summarizeData(isConcealed ? EMPTY_SUBMISSION_DATA : data),
  );

  function getSubtitle(): string {
    if (isLocked) return t('card.locked');
    return entryCount > 0 ? t('card.count', { count: entryCount }) : t('card.empty');
  }

  function getBadge(): { label: string; tint: Tint } | undefined {
    if (isLocked) return undefined;
    if (unreadCount > 0) return { label: t('newReplies', { count: unreadCount }), tint: 'blue' };
    if (hasStoppedItem) return { label: t('statuses.notSent'), tint: 'red' };
    return hasWaitingItem ? { label: t('statuses.waiting'), tint: 'amber' } : undefined;
  }

  const subtitle = getSubtitle();
  const badge = getBadge();
  return (
    <Card
      label={[t('title'), subtitle, badge?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MySubmissions')}
      style={styles.card}
    >
      {!isCompactLayout && (
        <IconBox icon={isLocked ? 'lock-outline' : 'text-box-outline'} tint="grey" />
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{t('title')}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {badge && <Chip {...badge} />}
      </View>
      {!badge && <Icon name="chevron-right" />}
    </Card>
  );
}

function summarizeData(data: SubmissionData) {
  return {
    entryCount: listSubmissionEntries(data).length,
    unreadCount: data.submissions.reduce(
      (sum, submission) => sum + countUnreadReplies(submission),
      0,
    ),
    hasStoppedItem: !data.queue.every(isSendable),
    hasWaitingItem: data.queue.some(isSendable),
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
