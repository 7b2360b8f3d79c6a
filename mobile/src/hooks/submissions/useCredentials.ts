import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useServices';
import type { Credentials } from '@/types/submissions';

import { useSubmissionSession } from './useSubmissionSession';

/** Reads once, so the value outlives the submission's removal until the caller unmounts. */
export function useCredentials(submissionId: string): Credentials | undefined {
  const { repository } = useSubmissionSession();
  const { crashReporter } = useAdapters();
  const [credentials, setCredentials] = useState<Credentials>();
  useEffect(() => {
    repository.readCredentials(submissionId).then(setCredentials, crashReporter.reportError);
  }, [repository, submissionId, crashReporter]);
  return credentials;
}
