import { Button } from '@mantine/core';
import { mdiMessageBadgeOutline } from '@mdi/js';
import { useEffect, useState } from 'react';

import { useMarkRead } from '@/api/submissions';
import { Notice } from '@/components/common/Notice';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { useSession } from '@/hooks/useSession';
import { showError } from '@/utils/notifications';

import type { SubmissionProps } from './props';

/**
 * Opening a record marks its update as read, unless it is a colleague's record. An update that
 * arrives while the record is open stays unread, because the screen may be unattended.
 */
export function UnreadUpdateNotice({ submission }: SubmissionProps) {
  const { id, version, assignee, hasUnreadUpdate } = submission;
  const session = useSession();
  const { mutate: markRead, isError } = useMarkRead(id);
  const isColleaguesRecord = assignee !== undefined && assignee.id !== session.id;
  const [versionReadOnOpen] = useState(hasUnreadUpdate && !isColleaguesRecord ? version : null);
  const isVisible = hasUnreadUpdate && (version !== versionReadOnOpen || isError);
  const markCurrentVersionRead = () => markRead({ version }, { onError: showError });

  useEffect(() => {
    if (versionReadOnOpen !== null) markRead({ version: versionReadOnOpen });
  }, [markRead, versionReadOnOpen]);
  useShortcut('markRead', markCurrentVersionRead, isVisible);

  if (!isVisible) return null;
  return (
    <Notice
      role="status"
      tint="amber"
      icon={mdiMessageBadgeOutline}
      action={
        <Button variant="default" size="xs" my={-4} onClick={markCurrentVersionRead}>
          Mark as read
        </Button>
      }
    >
      New update from the citizen
    </Notice>
  );
}
