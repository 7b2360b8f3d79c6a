import { Text } from '@mantine/core';
import { mdiTextBoxOutline } from '@mdi/js';
import type { AlertModule, StaffAlert } from '@qapha/api-types';
import type { ReactNode } from 'react';

import { useAlerts } from '@/api/alerts';
import { type Column, DataTable } from '@/components/common/DataTable';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { QueryState } from '@/components/common/QueryState';
import { EntryCell } from '@/components/content/EntryCell';
import { PublicationBadge, PushStatusBadge } from '@/components/content/PublicationBadge';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/text';

import { ALERT_TYPE_LABELS, ALERT_TYPE_STYLES, formatRegion } from './alertLabels';

function renderDelivery({ push }: StaffAlert): ReactNode {
  if (push?.status !== 'completed') return <PushStatusBadge push={push} />;
  return (
    <>
      Sent to {formatCount(push.sentCount, 'phone')}
      {push.failedCount > 0 && (
        <Text size="xs" c="var(--mantine-color-error)">
          {formatNumber(push.failedCount)} failed
        </Text>
      )}
    </>
  );
}

const SHARED_COLUMNS: Column<StaffAlert>[] = [
  { header: 'Published', width: 160, render: (alert) => formatRelativeDateTime(alert.publishedAt) },
  { header: 'Status', width: 130, render: ({ status }) => <PublicationBadge status={status} /> },
];

const ALERT_COLUMNS: Column<StaffAlert>[] = [
  {
    header: 'Alert',
    render: (alert) => (
      <EntryCell
        to={alert.id}
        title={alert.title}
        description={`${ALERT_TYPE_LABELS[alert.type]} · ${formatRegion(alert.province)}`}
        {...ALERT_TYPE_STYLES[alert.type]}
      />
    ),
  },
  { header: 'Notification', width: 210, render: renderDelivery },
  ...SHARED_COLUMNS,
];

const PAGE_COLUMNS: Column<StaffAlert>[] = [
  {
    header: 'Page',
    render: (page) => (
      <EntryCell
        to={page.id}
        title={page.title}
        description={page.body}
        imageId={page.imageId}
        icon={mdiTextBoxOutline}
        tint={page.module === 'gbv' ? 'violet' : 'green'}
      />
    ),
  },
  ...SHARED_COLUMNS,
];

interface AlertTableProps {
  module: AlertModule;
  emptyState: ReactNode;
}

/** The alerts or the pages of `module`, each linked to its editor below the current route. */
export function AlertTable({ module, emptyState }: AlertTableProps) {
  const query = useAlerts(module);

  return (
    <>
      <QueryState query={query}>
        {(alerts) => (
          <DataTable
            label={module === 'alert' ? 'Alerts' : 'Pages'}
            columns={module === 'alert' ? ALERT_COLUMNS : PAGE_COLUMNS}
            rows={alerts}
            getRowKey={(alert) => alert.id}
            emptyState={emptyState}
          />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </>
  );
}
