import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useServices';
import type { Credentials, LocalSubmission } from '@/types/submissions';

import { useSubmissionSession } from './useSubmissionSession';

/**
 * The value outlives the submission's removal until the caller unmounts. It is read again when
 * `isDetached` changes, because a recovery replaces the token.
 */
export function useCredentials({ id, isDetached }: LocalSubmission): Credentials | undefined {
  const { repository } = useSubmissionSession();
  const { crashReporter } = useAdapters();
  const [credentials, setCredentials] = useState<Credentials>();
  useEffect(() => {
    repository.readCredentials(id).then(setCredentials, crashReporter.reportError);
  }, [repository, id, isDetached, crashReporter]);
  return credentials;
}
