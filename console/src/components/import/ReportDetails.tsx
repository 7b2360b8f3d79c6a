import { Button, Group, Text } from '@mantine/core';
import type { ImportExample, ImportIssue, ImportReport } from '@qapha/api-types';
import { useState } from 'react';

import { type Column, DataTable } from '@/components/common/DataTable';
import { PillGroup } from '@/components/common/PillGroup';
import { formatNumber } from '@/utils/text';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 200;

const ISSUE_COLUMNS: Column<ImportIssue>[] = [
  { header: 'Row', width: 100, render: ({ row }) => <b>{row}</b> },
  { header: 'Column', width: 220, render: ({ column }) => column ?? 'Whole row' },
  { header: 'Cause', render: ({ cause }) => cause },
];
const EXAMPLE_COLUMNS: Column<ImportExample>[] = [
  { header: 'Record', width: '45%', render: ({ name }) => <b>{name}</b> },
  { header: 'Value', render: ({ detail }) => detail },
];

interface ReportDetailsProps {
  report: ImportReport;
}

export function ReportDetails({ report }: ReportDetailsProps) {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const lists = [
    {
      label: 'Invalid rows',
      totalCount: report.invalidRows.totalCount,
      issues: report.invalidRows.items,
    },
    { label: 'Warnings', totalCount: report.warnings.totalCount, issues: report.warnings.items },
    { label: 'Changed', totalCount: report.changedCount, examples: report.changedExamples },
    { label: 'New', totalCount: report.newCount, examples: report.newExamples },
  ].filter(({ totalCount }) => totalCount > 0);
  const list = lists.find(({ label }) => label === selectedLabel) ?? lists[0];
  if (!list) return null;
  const { label, totalCount } = list;

  return (
    <>
      <PillGroup
        label="Details"
        options={lists.map((option) => ({
          value: option.label,
          label: `${option.label} ${formatNumber(option.totalCount)}`,
        }))}
        value={label}
        onChange={setSelectedLabel}
      />
      {list.issues ? (
        <ExpandableTable
          key={label}
          label={label}
          totalCount={totalCount}
          columns={ISSUE_COLUMNS}
          rows={list.issues}
        />
      ) : (
        <ExpandableTable
          key={label}
          label={label}
          totalCount={totalCount}
          columns={EXAMPLE_COLUMNS}
          rows={list.examples}
        />
      )}
    </>
  );
}

interface ExpandableTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  /** The first of `totalCount` rows. */
  rows: Row[];
  totalCount: number;
}

function ExpandableTable<Row>({ label, columns, rows, totalCount }: ExpandableTableProps<Row>) {
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleRows = rows.slice(0, maxRowCount);

  return (
    <>
      <DataTable
        label={label}
        columns={columns}
        rows={visibleRows}
        getRowKey={(_, index) => index}
      />
      {visibleRows.length < totalCount && (
        <Group justify="center">
          <Text size="sm" c="dimmed">
            The first {formatNumber(visibleRows.length)} of {formatNumber(totalCount)}
          </Text>
          {visibleRows.length < rows.length && (
            <Button
              variant="default"
              onClick={() => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT)}
            >
              Show more
            </Button>
          )}
        </Group>
      )}
    </>
  );
}
