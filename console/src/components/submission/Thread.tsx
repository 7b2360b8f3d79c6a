import { Stack, Text } from '@mantine/core';
import { useLayoutEffect, useRef } from 'react';

import { formatRelativeDateTime } from '@/utils/dates';
import { KINDS, toCitizenTime } from '@/utils/triage/kinds';

import { EarlierMessages } from './EarlierMessages';
import { PhotoGallery } from './PhotoGallery';
import type { SubmissionProps } from './props';
import classes from './Thread.module.css';
import { ThreadEntries } from './ThreadEntries';

interface ThreadProps extends SubmissionProps {
  className?: string;
}

export function Thread({ submission, className = '' }: ThreadProps) {
  const { id, kind, thread } = submission;
  const lastEntryId = thread.at(-1)?.id;
  const scrollArea = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    // Offset 0 is the newest entry, because the scroll area is a reversed column.
    scrollArea.current?.scrollTo({ top: 0 });
  }, [lastEntryId]);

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
        {submission.earlierMessageCount > 0 && <EarlierMessages submission={submission} />}
        <ThreadEntries submission={submission} entries={thread} />
      </Stack>
    </div>
  );
}
