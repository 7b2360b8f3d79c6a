import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';

import { getErrorMessage } from '@/api/problem';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        tint="red"
        title="This could not be loaded"
        description={getErrorMessage(error)}
        action={
          <Button variant="default" onClick={() => onRetry()}>
            Retry
          </Button>
        }
      />
    </div>
  );
}
