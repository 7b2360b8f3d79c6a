import type { Submission } from '@qapha/api-types';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text, useListContentStyle } from '@/components/common';
import { useMarkAsSeen } from '@/hooks/submissions/useMarkAsSeen';
import { useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { canAddUpdate, countUnreadReplies } from '@/services/submissions/submissionData';
import { spacing } from '@/theme';
import type { LocalSubmission } from '@/types/submissions';

import { DetachedNotice } from './DetachedNotice';
import { QueuedUpdate } from './QueuedUpdate';
import { ReportCard } from './ReportCard';
import { SentMessage } from './SentMessage';
import { StatusTimeline } from './StatusTimeline';

interface ThreadListProps {
  submission: LocalSubmission;
  thread: Submission;
  onRefresh: () => Promise<unknown>;
}

export function ThreadList({ submission, thread, onRefresh }: ThreadListProps) {
  const { t } = useTranslation('submissions');
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const { messages } = thread;
  // An update whose response was lost is in the thread before its replay dequeues it.
  const queuedItems = useSubmissionData(({ queue }) =>
    queue.filter(
      (item) => item.submissionId === thread.id && !messages.some(({ id }) => id === item.id),
    ),
  );
  const messageCount = messages.length + queuedItems.length;
  const unreadCount = countUnreadReplies(submission);
  useAnnouncement(unreadCount > 0 ? t('newReplies', { count: unreadCount }) : undefined);
  useMarkAsSeen(submission, 'seenReplyCount', submission.replyCount);

  // An update is rejected when the submission was closed or recovered elsewhere; this shows which.
  const hasRejectedUpdate = queuedItems.some(({ status }) => status === 'rejected');
  useEffect(() => {
    if (hasRejectedUpdate) void onRefresh();
  }, [hasRejectedUpdate, onRefresh]);

  // The list follows its end from an unread, unsent or new message until the user scrolls.
  const listRef = useRef<FlatList>(null);
  const scrolledMessageCountRef = useRef(messages.length - unreadCount);

  return (
    <FlatList
      ref={listRef}
      data={messages}
      renderItem={({ item, index }) => (
        <SentMessage submission={submission} message={item} previousMessage={messages[index - 1]} />
      )}
      ListHeaderComponent={
        <View style={styles.section}>
          {submission.isDetached && <DetachedNotice />}
          <StatusTimeline thread={thread} />
          <ReportCard submission={submission} thread={thread} />
          {thread.omittedUpdateCount ? (
            <Text variant="secondary" isCentered style={styles.notice}>
              {t('detail.omittedUpdates', { count: thread.omittedUpdateCount })}
            </Text>
          ) : null}
        </View>
      }
      ListFooterComponent={
        <View style={styles.section}>
          {queuedItems.map(
            (item) =>
              item.payload.kind === 'update' && (
                <QueuedUpdate
                  key={item.id}
                  item={item}
                  body={item.payload.fields.body}
                  canRetry={canAddUpdate(submission)}
                />
              ),
          )}
          {messageCount === 0 && canAddUpdate(submission) && (
            <Text variant="secondary" isCentered style={styles.notice}>
              {t('detail.noMessages')}
            </Text>
          )}
        </View>
      }
      onContentSizeChange={(_width, height) => {
        if (messageCount > scrolledMessageCountRef.current) {
          listRef.current?.scrollToOffset({ offset: height, animated: false });
        }
      }}
      onScrollBeginDrag={() => {
        scrolledMessageCountRef.current = messageCount;
      }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  section: { gap: spacing.md },
  notice: { paddingHorizontal: spacing.xl },
});
