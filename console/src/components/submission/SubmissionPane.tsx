import { Center, Skeleton, Stack } from '@mantine/core';
import { mdiFileHidden } from '@mdi/js';

import { hasStatus } from '@/api/problem';
import { useSubmission } from '@/api/submissions';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';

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
  return (
    <QueryState query={query} skeleton={<SubmissionSkeleton />}>
      {(submission) => (
        <article aria-label={submission.ref} className={classes.pane}>
          <div className={classes.header}>
            <SubmissionHeader submission={submission} />
          </div>
          <div className={classes.conversation}>
            <Thread submission={submission} className={classes.thread} />
            <Stack gap="sm" className={classes.footer}>
              {query.isFetchedAfterMount && <UnreadUpdateNotice submission={submission} />}
              <Composer submission={submission} />
            </Stack>
          </div>
          <div className={classes.details}>
            <DetailsCard submission={submission} />
          </div>
        </article>
      )}
    </QueryState>
  );
}

function SubmissionSkeleton() {
  return (
    <div role="status" aria-label="Loading" className={classes.pane}>
      <div className={classes.header}>
        <Skeleton height={28} width={240} />
      </div>
      <Stack gap="sm" className={classes.thread}>
        <Skeleton height={104} radius="lg" />
        <Skeleton height={80} width="88%" ml="auto" radius="lg" />
      </Stack>
      <div className={classes.details}>
        <Skeleton height={420} radius="lg" />
      </div>
    </div>
  );
}
