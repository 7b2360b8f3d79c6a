import { NativeSelect, Text, TextInput } from '@mantine/core';
import type { ColumnAssignment, ImportKind, ProposedColumn } from '@qapha/api-types';

import { type Column, DataTable } from '@/components/common/DataTable';
import { TintBadge } from '@/components/common/TintBadge';
import { IMPORT_KINDS } from '@/utils/import/kinds';
import { findOptionValue } from '@/utils/labels';

export type MappedColumn = ProposedColumn & ColumnAssignment;

interface MappingTableProps {
  kind: ImportKind;
  columns: MappedColumn[];
  onChange: (assignment: ColumnAssignment) => void;
}

export function MappingTable({ kind, columns, onChange }: MappingTableProps) {
  const { roleOptions } = IMPORT_KINDS[kind];
  const tableColumns: Column<MappedColumn>[] = [
    {
      header: 'Column',
      width: 90,
      render: ({ letter, role }) => (
        <TintBadge tint={role === 'ignored' ? 'gray' : 'blue'}>{letter}</TintBadge>
      ),
    },
    {
      header: 'Header and first values',
      render: ({ header, samples, role }) => (
        <>
          <Text fw={700} c={role === 'ignored' ? 'dimmed' : undefined}>
            {header || 'No header'}
          </Text>
          <Text size="xs" c="dimmed" lineClamp={1}>
            {samples.join('  ·  ') || 'Empty'}
          </Text>
        </>
      ),
    },
    {
      header: 'Import as',
      width: 320,
      render: ({ index, letter, role }) => (
        <NativeSelect
          aria-label={`Import column ${letter} as`}
          data={roleOptions}
          value={role}
          onChange={(event) =>
            onChange({
              index,
              role: findOptionValue(roleOptions, event.currentTarget.value) ?? role,
            })
          }
        />
      ),
    },
  ];
  const labelColumn: Column<MappedColumn> = {
    header: 'Period or category',
    width: 300,
    render: ({ index, letter, header, role, label }) =>
      hasLabel({ role }) && (
        <TextInput
          aria-label={`${role === 'periodCounts' ? 'Period' : 'Category'} of column ${letter}`}
          placeholder={header}
          value={label ?? header}
          onChange={(event) => onChange({ index, role, label: event.currentTarget.value })}
        />
      ),
  };

  return (
    <DataTable
      label="Column mapping"
      columns={columns.some(hasLabel) ? [...tableColumns, labelColumn] : tableColumns}
      rows={columns}
      getRowKey={({ index }) => index}
    />
  );
}

function hasLabel({ role }: Pick<ColumnAssignment, 'role'>): boolean {
  return role === 'periodCounts' || role === 'categoryCounts';
}
