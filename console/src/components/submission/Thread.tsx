import { Stack, Text } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import type { ThreadEntry } from '@qapha/api-types';
import { useLayoutEffect, useRef } from 'react';

import { Icon } from '@/components/common/Icon';
import { useSession } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/utils/dates';
import { KINDS, toCitizenTime } from '@/utils/triage/kinds';
import { getStaffName } from '@/utils/triage/labels';

import { PhotoGallery } from './PhotoGallery';
import type { SubmissionProps } from './props';
import classes from './Thread.module.css';

const ENTRY_LABELS: Record<ThreadEntry['kind'], string> = {
  update: 'Update',
  reply: 'Reply',
  note: 'Internal note · staff only',
};

interface ThreadProps extends SubmissionProps {
  className?: string;
}

export function Thread({ submission, className = '' }: ThreadProps) {
  const { id, kind, thread } = submission;
  const scrollArea = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    // Offset 0 is the newest entry, because the scroll area is a reversed column.
    scrollArea.current?.scrollTo({ top: 0 });
  }, [thread.length]);

  return (
    <div
      ref={scrollArea}
      role="log"
      aria-label="Thread"
      tabIndex={0}
      className={`${className} ${classes.scrollArea}`}
    >
      <Stack gap="sm" mb="auto">
        <div className={classes.entry}>
          <div className={classes.caption}>
            {KINDS[kind].name} · {formatRelativeDateTime(toCitizenTime(kind, submission.createdAt))}
          </div>
          <Text size="lg" className={classes.body}>
            {submission.description}
          </Text>
          {submission.suspectInfo && (
            <div className={classes.suspect}>
              <div className={classes.caption}>Suspect</div>
              <Text className={classes.body}>{submission.suspectInfo}</Text>
            </div>
          )}
          {submission.photoIds.length > 0 && (
            <PhotoGallery submissionId={id} photoIds={submission.photoIds} />
          )}
        </div>
        {thread.map((entry, index) => (
          <ThreadItem key={index} submission={submission} entry={entry} />
        ))}
      </Stack>
    </div>
  );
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
