import { Group, Stack, Table } from '@mantine/core';
import type { ImportKind, ImportUpload } from '@qapha/api-types';

import { useUploadImportFile } from '@/api/imports';
import { GroupHeading } from '@/components/common/GroupHeading';
import { SectionCard } from '@/components/common/SectionCard';
import { IMPORT_KINDS } from '@/utils/import/kinds';

import { FileDropZone } from './FileDropZone';
import { ImportErrorNotice } from './ImportErrorNotice';
import { StepLayout } from './StepLayout';

interface FileStepProps {
  kind: ImportKind;
  onUpload: (upload: ImportUpload) => void;
}

export function FileStep({ kind, onUpload }: FileStepProps) {
  const uploadFile = useUploadImportFile(kind);
  const { examples, hint } = IMPORT_KINDS[kind];

  return (
    <StepLayout step="File">
      <FileDropZone
        description="CSV or xlsx, up to 100 MB. Nothing changes until you have seen a preview."
        isBusy={uploadFile.isPending}
        onFile={(file) => uploadFile.mutate(file, { onSuccess: onUpload })}
      />
      <ImportErrorNotice error={uploadFile.error} />
      <SectionCard title="What the file can look like" description={hint}>
        <Group gap="lg" align="flex-start">
          {examples.map(({ title, rows: [head, ...body] }) => (
            <Stack key={title} gap="xs" flex="1 0 18rem">
              <GroupHeading>{title}</GroupHeading>
              <Table
                aria-label={title}
                data={{ head, body }}
                fz="xs"
                borderColor="var(--qapha-border)"
                withTableBorder
                withColumnBorders
              />
            </Stack>
          ))}
        </Group>
      </SectionCard>
    </StepLayout>
  );
}
