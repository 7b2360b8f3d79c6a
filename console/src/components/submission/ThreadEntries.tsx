import { Text } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import type { ThreadEntry } from '@qapha/api-types';

import { Icon } from '@/components/common/Icon';
import { useSession } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/utils/dates';
import { toCitizenTime } from '@/utils/triage/kinds';
import { getStaffName } from '@/utils/triage/labels';

import { PhotoGallery } from './PhotoGallery';
import type { SubmissionProps } from './props';
import classes from './Thread.module.css';

const ENTRY_LABELS: Record<ThreadEntry['kind'], string> = {
  update: 'Update',
  reply: 'Reply',
  note: 'Internal note · staff only',
};

interface ThreadEntriesProps extends SubmissionProps {
  entries: ThreadEntry[];
}

export function ThreadEntries({ submission, entries }: ThreadEntriesProps) {
  return entries.map((entry) => (
    <ThreadItem key={entry.id} submission={submission} entry={entry} />
  ));
}

interface ThreadItemProps extends SubmissionProps {
  entry: ThreadEntry;
}

function ThreadItem({ submission, entry }: ThreadItemProps) {
  const session = useSession();
  const time =
    entry.kind === 'update' ? toCitizenTime(submission.kind, entry.createdAt) : entry.createdAt;
  const captionParts = [
    ENTRY_LABELS[entry.kind],
    entry.author && getStaffName(entry.author, session),
    formatRelativeDateTime(time),
  ];

  return (
    <div className={classes.entry} data-kind={entry.kind}>
      <div className={classes.caption}>
        {entry.kind === 'note' && <Icon path={mdiLockOutline} size={14} />}
        {captionParts.filter(Boolean).join(' · ')}
      </div>
      <Text className={classes.body}>{entry.body}</Text>
      {entry.photoId && <PhotoGallery submissionId={submission.id} photoIds={[entry.photoId]} />}
    </div>
  );
}
