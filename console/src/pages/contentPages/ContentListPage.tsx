import { mdiTextBoxOutline } from '@mdi/js';

import { AlertTable } from '@/components/alerts/AlertTable';
import { PAGE_MODULE_OPTIONS, usePageModule } from '@/components/alerts/usePageModule';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { PillGroup } from '@/components/common/PillGroup';
import { NewEntryButton } from '@/components/content/NewEntryButton';

const EMPTY_DESCRIPTIONS = {
  ehw: 'The EHW screen of the app is empty until you choose New page and publish one.',
  gbv: 'The app already holds the helplines and core help. Choose New page to add to them.',
};

export function ContentListPage() {
  const [{ module }, updateFilters] = usePageModule();

  return (
    <Page
      title="EHW and GBV pages"
      description="Reading material for the app’s EHW and Support screens."
      actions={<NewEntryButton to={`new?module=${module}`} label="New page" />}
    >
      <PillGroup
        label="Section of the app"
        options={PAGE_MODULE_OPTIONS}
        value={module}
        onChange={(newModule) => updateFilters({ module: newModule })}
      />
      <AlertTable
        module={module}
        emptyState={
          <EmptyState
            icon={mdiTextBoxOutline}
            title="No pages yet"
            description={EMPTY_DESCRIPTIONS[module]}
          />
        }
      />
    </Page>
  );
}
