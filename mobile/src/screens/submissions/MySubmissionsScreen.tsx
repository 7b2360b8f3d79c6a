import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  EmptyState,
  ListGroup,
  ListRow,
  OfflineBanner,
  useListContentStyle,
} from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { PasscodeRow } from '@/components/passcode/PasscodeRow';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { useSubmissionData, useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { useAllThreadsRefresh } from '@/hooks/submissions/useThreadRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSupportFlow } from '@/hooks/useIsSupportFlow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/types';
import {
  isTipOffDraftKey,
  listSubmissionEntries,
  type SubmissionEntry,
} from '@/services/submissions/submissionEntries';
import { spacing } from '@/theme';

export function MySubmissionsScreen({ navigation }: ScreenProps<'MySubmissions'>) {
  const { t } = useTranslation(['submissions', 'tipOff']);
  const { queue } = useSubmissionSession();
  const data = useSubmissionData((data) => data);
  const isOnline = useIsOnline();
  // A form in the support flow cannot open a draft, so none is listed there.
  const isSupportFlow = useIsSupportFlow();
  const { hasFailed, refreshAll } = useAllThreadsRefresh();
  const contentStyle = useListContentStyle();
  const refreshTimes = data.submissions.flatMap(({ refreshedAt, isDetached }) =>
    refreshedAt && !isDetached ? [refreshedAt] : [],
  );
  const isStale = refreshTimes.length > 0 && (hasFailed || !isOnline);

  function refreshList(): Promise<unknown> {
    queue.retryWaitingItems();
    return refreshAll();
  }
  const refreshControl = useRefreshControl(refreshList);

  function openEntry({ id, submission, queueItem }: SubmissionEntry): void {
    if (submission?.hasSeenReceipt) navigation.navigate('SubmissionDetail', { submissionId: id });
    else if (submission || queueItem) navigation.navigate('Receipt', { submissionId: id });
    else if (isTipOffDraftKey(id)) navigation.navigate('TipOffForm', { draftKey: id });
    else navigation.navigate('ComplaintForm');
  }

  return (
    <GuardedScreen
      title={t('title')}
      banner={
        isStale && <OfflineBanner updatedAt={Math.min(...refreshTimes)} onRetry={refreshList} />
      }
      isScrollable={false}
    >
      <FlatList
        data={listSubmissionEntries(isSupportFlow ? { ...data, drafts: {} } : data)}
        renderItem={({ item }) => <SubmissionRow entry={item} onPress={() => openEntry(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="text-box-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('tipOff:title'), onPress: () => navigation.navigate('TipOffForm') }}
          />
        }
        ListFooterComponent={
          <ListGroup>
            <ListRow
              icon="backup-restore"
              tint="grey"
              title={t('recover.title')}
              subtitle={t('recover.rowHint')}
              onPress={() => navigation.navigate('Recover')}
            />
            <PasscodeRow />
          </ListGroup>
        }
        ListFooterComponentStyle={styles.footer}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </GuardedScreen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
