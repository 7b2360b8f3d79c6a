import { Center, Skeleton, Stack } from '@mantine/core';
import { mdiFileHidden } from '@mdi/js';

import { hasStatus } from '@/api/problem';
import { useSubmission } from '@/api/submissions';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';

import { Composer } from './Composer';
import { DetailsCard } from './DetailsCard';
import { SubmissionHeader } from './SubmissionHeader';
import classes from './SubmissionPane.module.css';
import { Thread } from './Thread';
import { UnreadUpdateNotice } from './UnreadUpdateNotice';

interface SubmissionPaneProps {
  id: string;
}

export function SubmissionPane({ id }: SubmissionPaneProps) {
  const query = useSubmission(id);
  const submission = query.data;

  if (hasStatus(query.error, 404)) {
    return (
      <Center>
        <EmptyState
          icon={mdiFileHidden}
          title="This record is not available"
          description="It may have been deleted, or it may belong to another role."
        />
      </Center>
    );
  }
  if (!submission && query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;

  return (
    <article aria-label={submission?.ref} className={classes.pane}>
      <div className={classes.header}>
        {submission ? (
          <SubmissionHeader submission={submission} />
        ) : (
          <Skeleton height={28} width={240} />
        )}
      </div>
      <div className={classes.conversation}>
        {submission ? (
          <Thread submission={submission} className={classes.thread} />
        ) : (
          <ThreadSkeleton />
        )}
        <Stack gap="sm" className={classes.footer}>
          {submission && query.isFetchedAfterMount && (
            <UnreadUpdateNotice submission={submission} />
          )}
          {/* Present while loading, or a reply typed straight after J, R would run as shortcuts. */}
          <Composer id={id} submission={submission} />
        </Stack>
      </div>
      <div className={classes.details}>
        {submission ? (
          <DetailsCard submission={submission} />
        ) : (
          <Skeleton height={420} radius="lg" />
        )}
      </div>
    </article>
  );
}

function ThreadSkeleton() {
  return (
    <Stack role="status" aria-label="Loading" gap="sm" className={classes.thread}>
      <Skeleton height={104} radius="lg" />
      <Skeleton height={80} width="88%" ml="auto" radius="lg" />
    </Stack>
  );
}
