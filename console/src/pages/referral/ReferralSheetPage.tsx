import { Button } from '@mantine/core';
import { mdiPrinterOutline } from '@mdi/js';
import { useLocation, useParams, useResolvedPath } from 'react-router';

import { useReferralSheet } from '@/api/submissions';
import { Icon } from '@/components/common/Icon';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { PrintableReferral } from '@/components/referral/PrintableReferral';

export function ReferralSheetPage() {
  const { id = '', referralId = '' } = useParams();
  const { search } = useLocation();
  const recordPath = useResolvedPath('../..', { relative: 'path' }).pathname;
  const query = useReferralSheet(id, referralId);

  return (
    <Page
      title="Referral sheet"
      parent={{ to: recordPath + search, label: 'Back to the record' }}
      actions={
        query.data && (
          <Button
            autoFocus
            leftSection={<Icon path={mdiPrinterOutline} />}
            onClick={() => window.print()}
          >
            Print
          </Button>
        )
      }
    >
      <QueryState query={query}>
        {(sheet) => <PrintableReferral submissionId={id} sheet={sheet} />}
      </QueryState>
    </Page>
  );
}
