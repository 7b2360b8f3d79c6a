import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';

import { useThreadPage } from '@/api/submissions';
import { Dialog } from '@/components/common/Dialog';
import { QueryState } from '@/components/common/QueryState';
import { formatCount } from '@/utils/text';

import type { SubmissionDialogProps, SubmissionProps } from './props';
import classes from './Thread.module.css';
import { ThreadEntries } from './ThreadEntries';

/** Gives access to the part of a long thread that the record omits. */
export function EarlierMessages({ submission }: SubmissionProps) {
  const [isOpen, dialog] = useDisclosure();

  return (
    <>
      <Button variant="default" mx="auto" onClick={dialog.open}>
        Show {formatCount(submission.earlierMessageCount, 'earlier message')}
      </Button>
      {isOpen && <EarlierMessagesDialog submission={submission} onClose={dialog.close} />}
    </>
  );
}

/** Shows one page at a time, so that a thread of any length fits in the browser's memory. */
function EarlierMessagesDialog({ submission, onClose }: SubmissionDialogProps) {
  const [endPositions, setEndPositions] = useState([submission.earlierMessageCount]);
  const query = useThreadPage(submission.id, Math.min(...endPositions));
  const earlierMessageCount = query.data?.earlierMessageCount ?? 0;

  return (
    <Dialog title="Earlier messages" size={720} onClose={onClose}>
      <div tabIndex={0} className={`${classes.scrollArea} ${classes.earlierPage}`}>
        <Stack gap="sm" mb="auto">
          <QueryState query={query}>
            {({ items }) => <ThreadEntries submission={submission} entries={items} />}
          </QueryState>
        </Stack>
      </div>
      <Group justify="space-between" mt="md">
        <Button
          variant="default"
          disabled={earlierMessageCount === 0}
          onClick={() => setEndPositions([...endPositions, earlierMessageCount])}
        >
          Earlier
        </Button>
        <Button
          variant="default"
          disabled={endPositions.length === 1}
          onClick={() => setEndPositions(endPositions.slice(0, -1))}
        >
          Later
        </Button>
      </Group>
    </Dialog>
  );
}
