import { useEffect, useState } from 'react';

import { PendingReceipt } from '@/components/submissions/PendingReceipt';
import { SentReceipt } from '@/components/submissions/SentReceipt';
import { useSubmissionData } from '@/hooks/submissions/useSubmissionSession';
import type { ScreenProps } from '@/navigation/types';
import { findQueueItem, findSubmission } from '@/services/submissions/submissionData';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { submissionId } = route.params;
  const item = useSubmissionData((data) => findQueueItem(data, submissionId));
  const storedSubmission = useSubmissionData((data) => findSubmission(data, submissionId));

  // The receipt stays on screen after "Keep on this phone" has removed the stored record.
  const [submission, setSubmission] = useState(storedSubmission);
  if (storedSubmission && storedSubmission !== submission) setSubmission(storedSubmission);

  const isDiscarded = !item && !submission;
  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  const openList = () => navigation.popTo('MySubmissions');
  if (submission) {
    return (
      <SentReceipt
        submission={submission}
        isKept={storedSubmission !== undefined}
        onOpenList={openList}
        onClose={navigation.popToTop}
      />
    );
  }
  if (!item) return null;

  const formRouteName = item.payload.kind === 'tip' ? 'TipOffForm' : 'ComplaintForm';
  return (
    <PendingReceipt
      item={item}
      onOpenForm={() => navigation.replace(formRouteName, { queueItemId: item.id })}
      onOpenList={openList}
    />
  );
}
