import { Button } from '@mantine/core';
import { mdiSignDirection } from '@mdi/js';
import { Link } from 'react-router';

import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={mdiSignDirection}
        title="There is nothing at this address"
        description="The address may be mistyped, or the page may belong to another role."
        action={
          <Button component={Link} to="/">
            Go to the start page
          </Button>
        }
      />
    </Page>
  );
}
