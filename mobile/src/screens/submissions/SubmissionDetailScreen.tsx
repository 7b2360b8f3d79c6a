import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Button, QueryContent, SkeletonList, StaleDataBanner } from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { DetachedNotice } from '@/components/thread/DetachedNotice';
import { SubmissionMenu } from '@/components/thread/SubmissionMenu';
import { ThreadList } from '@/components/thread/ThreadList';
import { UpdateComposer } from '@/components/thread/UpdateComposer';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import { useThreadRefresh } from '@/hooks/submissions/useThreadRefresh';
import type { ScreenProps } from '@/navigation/types';
import { BLANK_UPDATE_VALUES, updateSchema } from '@/services/forms/updateForm';
import { findSubmission } from '@/services/submissions/submissionData';
import { GUTTER } from '@/theme';
import type { LocalSubmission } from '@/types/submissions';

export function SubmissionDetailScreen({ navigation, route }: ScreenProps<'SubmissionDetail'>) {
  const submission = useSubmissionData((data) => findSubmission(data, route.params.submissionId));
  const isRemoved = submission === undefined;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);
  if (!submission) return null;

  return (
    <SubmissionDetail
      key={submission.id}
      submission={submission}
      onRecover={() => navigation.navigate('Recover', { reference: submission.ref })}
    />
  );
}

interface SubmissionDetailProps {
  submission: LocalSubmission;
  onRecover: () => void;
}

function SubmissionDetail({ submission, onRecover }: SubmissionDetailProps) {
  const { id } = submission;
  const { t } = useTranslation('submissions');
  const thread = useSubmissionData(({ threads }) => threads[id]);
  const { error, fetchStatus, refetch } = useThreadRefresh(id);
  const query = {
    data: thread,
    dataUpdatedAt: submission.refreshedAt ?? 0,
    error,
    fetchStatus,
    refetch,
  };
  const { form, submitForm, runPicker } = useQueuedForm({
    schema: updateSchema,
    blankValues: BLANK_UPDATE_VALUES,
    draftKey: `update.${id}`,
    submissionId: id,
  });

  function renderFooter() {
    if (submission.isDetached) {
      return <Button label={t('detail.recoverHere')} icon="backup-restore" onPress={onRecover} />;
    }
    if (submission.status === 'Closed') {
      return <Banner tint="grey" icon="lock-outline" message={t('detail.closed')} />;
    }
    return <UpdateComposer runPicker={runPicker} onSubmit={submitForm} />;
  }

  return (
    <FormProvider {...form}>
      <GuardedScreen
        title={submission.ref}
        headerAction={<SubmissionMenu submission={submission} />}
        banner={<StaleDataBanner query={query} />}
        footer={renderFooter()}
        isScrollable={false}
      >
        <QueryContent
          query={query}
          skeleton={
            <ScrollView contentContainerStyle={styles.placeholder}>
              {submission.isDetached ? (
                <DetachedNotice />
              ) : (
                <SkeletonList rowCount={3} imageSize={0} />
              )}
            </ScrollView>
          }
        >
          {(data) => <ThreadList submission={submission} thread={data} onRefresh={refetch} />}
        </QueryContent>
      </GuardedScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: GUTTER },
});
