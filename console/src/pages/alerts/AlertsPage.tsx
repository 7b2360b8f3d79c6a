import { mdiBellOutline } from '@mdi/js';

import { AlertTable } from '@/components/alerts/AlertTable';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { NewEntryButton } from '@/components/content/NewEntryButton';

export function AlertsPage() {
  return (
    <Page
      title="Alerts"
      description="The newest published alert is also the banner on the app’s Home screen."
      actions={<NewEntryButton to="new" label="New alert" />}
    >
      <AlertTable
        module="alert"
        emptyState={
          <EmptyState
            icon={mdiBellOutline}
            title="No alerts yet"
            description="Choose New alert to tell people about a protest, an event or a wanted person."
          />
        }
      />
    </Page>
  );
}
