import { mdiAlertCircleOutline } from '@mdi/js';

import { ApiError, getErrorMessage, hasStatus } from '@/api/problem';
import { Notice } from '@/components/common/Notice';

interface ImportErrorNoticeProps {
  /** A request's error or a failed job's message; nothing is rendered without one. */
  error: unknown;
}

export function ImportErrorNotice({ error }: ImportErrorNoticeProps) {
  if (!error) return null;

  return (
    <Notice role="alert" tint="red" icon={mdiAlertCircleOutline}>
      {getImportErrorMessage(error)}
    </Notice>
  );
}

function getImportErrorMessage(error: unknown): string {
  if (typeof error === 'string') return error;
  if (error instanceof ApiError && error.problem?.code === 'unreadableFile')
    return error.problem.detail;
  if (hasStatus(error, 404))
    return 'The server no longer has this file. Go back and upload it again.';
  return getErrorMessage(error);
}
