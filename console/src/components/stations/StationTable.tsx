import { Group, Text } from '@mantine/core';
import { mdiArchiveArrowDownOutline, mdiPencilOutline, mdiRestore } from '@mdi/js';
import type { StaffStation } from '@qapha/api-types';
import type { ReactNode } from 'react';

import { type Column, DataTable } from '@/components/common/DataTable';
import { IconButton } from '@/components/common/IconButton';
import { TintBadge } from '@/components/common/TintBadge';
import { PROVINCE_LABELS } from '@/utils/labels';
import { formatPhoneNumber, STATION_KIND_LABELS } from '@/utils/stations/stationForm';

const KIND_TINTS = { station: 'blue', victimSupport: 'violet', satellite: 'gray' } as const;

const DETAIL_COLUMNS: Column<StaffStation>[] = [
  {
    header: 'Station',
    render: ({ name, address }) => (
      <>
        <Text fw={700}>{name}</Text>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {address ?? 'No address'}
        </Text>
      </>
    ),
  },
  { header: 'Province', width: 150, render: ({ province }) => PROVINCE_LABELS[province] },
  {
    header: 'Type',
    width: 290,
    render: ({ kind, hasVictimSupport }) => (
      <Group gap={6}>
        <TintBadge tint={KIND_TINTS[kind]}>{STATION_KIND_LABELS[kind]}</TintBadge>
        {hasVictimSupport && kind !== 'victimSupport' && (
          <TintBadge tint="violet">Victim support</TintBadge>
        )}
      </Group>
    ),
  },
  {
    header: 'Phone',
    width: 150,
    render: ({ phones }) =>
      phones.length > 0 ? (
        phones.map((phone) => <div key={phone}>{formatPhoneNumber(phone)}</div>)
      ) : (
        <Text size="sm" c="dimmed">
          None
        </Text>
      ),
  },
];

interface StationTableProps {
  stations: StaffStation[];
  emptyState: ReactNode;
  onEdit: (station: StaffStation) => void;
  onToggleRetirement: (station: StaffStation) => void;
}

export function StationTable({
  stations,
  emptyState,
  onEdit,
  onToggleRetirement,
}: StationTableProps) {
  const actionColumn: Column<StaffStation> = {
    header: 'Actions',
    isHeaderHidden: true,
    width: 110,
    render: (station) => (
      <Group gap={4} wrap="nowrap">
        <IconButton
          icon={mdiPencilOutline}
          label={`Edit ${station.name}`}
          onClick={() => onEdit(station)}
        />
        <IconButton
          icon={station.isRetired ? mdiRestore : mdiArchiveArrowDownOutline}
          label={`${station.isRetired ? 'Restore' : 'Retire'} ${station.name}`}
          onClick={() => onToggleRetirement(station)}
        />
      </Group>
    ),
  };

  return (
    <DataTable
      label="Stations"
      columns={[...DETAIL_COLUMNS, actionColumn]}
      rows={stations}
      getRowKey={({ id }) => id}
      emptyState={emptyState}
    />
  );
}
