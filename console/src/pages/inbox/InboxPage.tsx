import { Button, Center } from '@mantine/core';
import { mdiKeyboardOutline, mdiTextBoxSearchOutline } from '@mdi/js';
import type { SubmissionKind } from '@qapha/api-types';
import { useState } from 'react';
import { useParams } from 'react-router';

import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { QueryState } from '@/components/common/QueryState';
import { InboxHeader } from '@/components/inbox/InboxHeader';
import { InboxList } from '@/components/inbox/InboxList';
import { ShortcutHelpDialog } from '@/components/inbox/ShortcutHelpDialog';
import { SubmissionPane } from '@/components/submission/SubmissionPane';
import { DraftStoreContext, useDraftStoreQuery } from '@/hooks/triage/useDraft';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { parseInboxFilters } from '@/utils/triage/filters';
import { KINDS } from '@/utils/triage/kinds';

import classes from './InboxPage.module.css';

export function TipOffInboxPage() {
  return <InboxPage kind="tip" />;
}

export function ComplaintInboxPage() {
  return <InboxPage kind="complaint" />;
}

interface InboxPageProps {
  kind: SubmissionKind;
}

function InboxPage({ kind }: InboxPageProps) {
  const { id: openId } = useParams();
  const [filters, updateFilters] = useUrlFilters((parameters) =>
    parseInboxFilters(kind, parameters),
  );
  const draftStoreQuery = useDraftStoreQuery();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const showHelp = () => setIsHelpOpen(true);
  useShortcut('showHelp', showHelp);
  usePageTitle(KINDS[kind].pluralName);

  return (
    <QueryState query={draftStoreQuery} skeleton={false}>
      {(draftStore) => (
        <DraftStoreContext value={draftStore}>
          <div className={classes.panes}>
            <div className={classes.listPane}>
              <InboxHeader filters={filters} onChange={updateFilters} onShowHelp={showHelp} />
              {/* The key resets the selection and the scroll position when the filters change. */}
              <InboxList
                key={JSON.stringify(filters)}
                filters={filters}
                openId={openId}
                onChangeFilters={updateFilters}
              />
            </div>
            {openId ? (
              <SubmissionPane key={openId} id={openId} />
            ) : (
              <Center>
                <EmptyState
                  icon={mdiTextBoxSearchOutline}
                  title={`Choose a ${KINDS[kind].name.toLowerCase()}`}
                  description="Pick one from the list, or press J to open the first."
                  action={
                    <Button
                      variant="default"
                      leftSection={<Icon path={mdiKeyboardOutline} />}
                      onClick={showHelp}
                    >
                      See all shortcuts
                    </Button>
                  }
                />
              </Center>
            )}
          </div>
          {isHelpOpen && <ShortcutHelpDialog onClose={() => setIsHelpOpen(false)} />}
        </DraftStoreContext>
      )}
    </QueryState>
  );
}
