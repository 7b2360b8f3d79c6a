import { Group, NativeSelect } from '@mantine/core';
import type { ImportSheet, ImportUpload } from '@qapha/api-types';

import type { TableLocation } from '@/api/imports';
import { SectionCard } from '@/components/common/SectionCard';

const SELECTABLE_ROW_COUNT = 50;

interface TableLocationCardProps {
  upload: ImportUpload;
  location: TableLocation;
  onChange: (location: TableLocation) => void;
}

export function TableLocationCard({ upload, location, onChange }: TableLocationCardProps) {
  const { sheet, headerRow } = location;
  const rowCount = Math.max(SELECTABLE_ROW_COUNT, headerRow ?? 0);
  const rowOptions = Array.from({ length: rowCount }, (_, index) => ({
    value: `${index + 1}`,
    label: `Row ${index + 1}`,
  }));

  return (
    <SectionCard
      title={upload.fileName}
      description="Check where the table starts and what each column holds."
    >
      <Group wrap="nowrap">
        {upload.sheets.length > 0 && (
          <NativeSelect
            label="Sheet"
            flex={1}
            maw={420}
            data={upload.sheets.map(toSheetOption)}
            value={sheet}
            onChange={(event) => onChange({ sheet: event.currentTarget.value })}
          />
        )}
        <NativeSelect
          label="Header row"
          w={140}
          data={[{ value: '', label: 'Detect' }, ...rowOptions]}
          value={headerRow ?? ''}
          onChange={(event) =>
            onChange({ sheet, headerRow: Number(event.currentTarget.value) || undefined })
          }
        />
      </Group>
    </SectionCard>
  );
}

function toSheetOption({ name, isHidden, isReadable }: ImportSheet) {
  const remarks = [isHidden && 'hidden', isReadable && 'table found'].filter(Boolean);
  return { value: name, label: remarks.length > 0 ? `${name} (${remarks.join(', ')})` : name };
}
