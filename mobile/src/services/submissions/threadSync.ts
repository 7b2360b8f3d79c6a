import type { RecoveryRequest } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

import { ApiError } from '@/services/api/ApiError';
import { createAnonymousSession } from '@/services/api/auth';
import { fetchSubmission, requestRecovery } from '@/services/api/submissions';

import { addRecoveredSubmission, setThread, updateSubmission } from './submissionData';
import type { SubmissionRepository } from './SubmissionRepository';

/** Stores the server's current record, or marks the submission as detached from this phone. */
export async function refreshThread(
  http: AxiosInstance,
  repository: SubmissionRepository,
  submissionId: string,
): Promise<void> {
  const readToken = async () => (await repository.readCredentials(submissionId))?.token;
  const token = await readToken();
  const thread =
    token && (await fetchSubmission(http, submissionId, { token }).catch(ignoreNotFound));

  if (thread) {
    await repository.commitChange((data) => setThread(data, thread));
  } else if (token === (await readToken())) {
    // The comparison excludes a recovery on this phone that replaced the token meanwhile.
    await repository.commitChange((data) =>
      updateSubmission(data, submissionId, () => ({ isDetached: true })),
    );
  }
}

/** Attaches a submission to this phone under a fresh token, and resolves to its id. */
export async function recoverSubmission(
  http: AxiosInstance,
  repository: SubmissionRepository,
  recovery: RecoveryRequest,
): Promise<string> {
  const { token } = await createAnonymousSession(http);
  const thread = await requestRecovery(http, recovery, { token });
  await repository.commitChange((data) => addRecoveredSubmission(data, thread), {
    credentialsById: { [thread.id]: { token, pin: recovery.pin } },
  });
  return thread.id;
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof ApiError && error.code === 'notFound') return undefined;
  throw error;
}
