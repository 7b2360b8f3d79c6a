import { Button, Checkbox, SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiAlertOutline } from '@mdi/js';
import type { ColumnAssignment, ImportSettings, ImportUpload } from '@qapha/api-types';
import { useState } from 'react';

import { type TableLocation, useColumnProposal } from '@/api/imports';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { SectionCard } from '@/components/common/SectionCard';
import { PublicationFields } from '@/components/stats/PublicationFields';
import { PUBLICATION_RULES } from '@/utils/stats/publication';

import { ImportErrorNotice } from './ImportErrorNotice';
import { type MappedColumn, MappingTable } from './MappingTable';
import { StepLayout } from './StepLayout';
import { TableLocationCard } from './TableLocationCard';

interface ColumnsStepProps {
  upload: ImportUpload;
  onBack: () => void;
  onPreview: (settings: ImportSettings) => void;
}

export function ColumnsStep({ upload, onBack, onPreview }: ColumnsStepProps) {
  const isStats = upload.kind === 'stats';
  const defaultSheet = upload.sheets.find(({ isReadable }) => isReadable) ?? upload.sheets[0];
  const [location, setLocation] = useState<TableLocation>({ sheet: defaultSheet?.name });
  const [overrides, setOverrides] = useState<Record<number, ColumnAssignment>>({});
  const { data: proposal, error, isPending } = useColumnProposal(upload.id, location);
  const columns: MappedColumn[] =
    proposal?.columns.map((column) => ({ ...column, ...overrides[column.index] })) ?? [];
  const form = useForm({
    initialValues: { source: '', publishedAt: '', sumStations: false },
    validate: isStats ? PUBLICATION_RULES : undefined,
  });

  const handleSubmit = form.onSubmit(
    (statsSettings) =>
      proposal &&
      onPreview({
        sheet: location.sheet,
        mapping: {
          headerRow: proposal.headerRow,
          columns: columns.map(({ index, role, label }) => ({ index, role, label })),
        },
        dryRun: true,
        skipInvalid: false,
        ...(isStats && statsSettings),
      }),
    (errors) => form.getInputNode(errors.source ? 'source' : 'publishedAt')?.focus(),
  );

  function changeLocation(newLocation: TableLocation) {
    setLocation(newLocation);
    setOverrides({});
  }

  const actions = (
    <>
      <Button variant="default" mr="auto" onClick={onBack}>
        Choose another file
      </Button>
      <Button type="submit" disabled={!proposal}>
        Preview
      </Button>
    </>
  );
  return (
    <form noValidate onSubmit={handleSubmit}>
      <StepLayout step="Columns" actions={actions}>
        <SimpleGrid cols={isStats ? 2 : 1} spacing="lg">
          <TableLocationCard
            upload={upload}
            location={{ ...location, headerRow: location.headerRow ?? proposal?.headerRow }}
            onChange={changeLocation}
          />
          {isStats && (
            <SectionCard>
              <PublicationFields getInputProps={form.getInputProps} />
              <Checkbox
                label="This file covers every station"
                description="National and provincial totals that are not published are summed from its stations."
                {...form.getInputProps('sumStations', { type: 'checkbox' })}
              />
            </SectionCard>
          )}
        </SimpleGrid>
        <ImportErrorNotice error={error} />
        {proposal?.problem && (
          <Notice role="status" tint="amber" icon={mdiAlertOutline}>
            <b>The columns were not recognised. Choose what each one holds.</b> {proposal.problem}
          </Notice>
        )}
        {isPending && <LoadingState />}
        {proposal && (
          <MappingTable
            kind={upload.kind}
            columns={columns}
            onChange={(assignment) =>
              setOverrides({ ...overrides, [assignment.index]: assignment })
            }
          />
        )}
      </StepLayout>
    </form>
  );
}
