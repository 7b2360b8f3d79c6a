import { Paper, Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactNode } from 'react';

import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  width?: number | string;
  align?: 'left' | 'right';
  /** For a column of buttons or thumbnails; screen readers still announce the header. */
  isHeaderHidden?: boolean;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row, index: number) => Key;
  /** Replaces the table when `rows` is empty. */
  emptyState?: ReactNode;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  emptyState,
}: DataTableProps<Row>) {
  return (
    <Paper radius="lg" shadow="sm" className={classes.card}>
      {rows.length === 0 && emptyState ? (
        emptyState
      ) : (
        <Table
          aria-label={label}
          horizontalSpacing="md"
          verticalSpacing="sm"
          borderColor="var(--qapha-border)"
        >
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ header, width, align, isHeaderHidden }) => (
                <Table.Th key={header} w={width} ta={align} className={classes.header}>
                  {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row, index) => (
              <Table.Tr key={getRowKey(row, index)}>
                {columns.map(({ header, align, render }) => (
                  <Table.Td key={header} ta={align} className={classes.cell}>
                    {render(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      )}
    </Paper>
  );
}
