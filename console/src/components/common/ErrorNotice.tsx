import { mdiAlertCircleOutline } from '@mdi/js';

import { getErrorMessage } from '@/api/problem';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** The `error` of a mutation; nothing is rendered while it is null. */
  error: unknown;
}

export function ErrorNotice({ error }: ErrorNoticeProps) {
  if (!error) return null;

  return (
    <Notice role="alert" tint="red" icon={mdiAlertCircleOutline}>
      {getErrorMessage(error)}
    </Notice>
  );
}
