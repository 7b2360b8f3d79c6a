import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { updateSubmission } from '@/services/submissions/submissionData';
import type { LocalSubmission } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

import { usePasscodeStatus, useSubmissionSession } from './useSubmissionSession';

/** Stores `seenValue` in `field` once the calling screen is in the foreground and unlocked. */
export function useMarkAsSeen<Field extends 'hasSeenReceipt' | 'seenReplyCount'>(
  submission: LocalSubmission,
  field: Field,
  seenValue: LocalSubmission[Field],
): void {
  const { repository } = useSubmissionSession();
  const isForeground = useIsForeground();
  const isLocked = usePasscodeStatus() === 'locked';
  const shouldStore = isForeground && !isLocked && submission[field] !== seenValue;
  const { id } = submission;

  useEffect(() => {
    if (!shouldStore) return;
    repository
      .commitChange((data) => updateSubmission(data, id, () => ({ [field]: seenValue })))
      .catch(showSaveError);
  }, [repository, shouldStore, id, field, seenValue]);
}
