import { Button, FileButton } from '@mantine/core';
import { mdiFileTableOutline } from '@mdi/js';
import { type DragEvent, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';

import classes from './FileDropZone.module.css';

interface FileDropZoneProps {
  description: string;
  isBusy: boolean;
  onFile: (file: File) => void;
}

export function FileDropZone({ description, isBusy, onFile }: FileDropZoneProps) {
  const [isDragging, setIsDragging] = useState(false);

  function handleDrag(event: DragEvent) {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file && !isBusy) onFile(file);
  }

  return (
    <div
      className={classes.zone}
      data-dragging={isDragging || undefined}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <EmptyState
        icon={mdiFileTableOutline}
        title={isBusy ? 'Uploading the file…' : 'Drop a spreadsheet here'}
        description={description}
        action={
          <FileButton
            accept=".csv,.tsv,.txt,.xlsx,.xlsm"
            // Clearing the input lets a corrected file be chosen again under the same name.
            inputProps={{ onClick: (event) => (event.currentTarget.value = '') }}
            onChange={(file) => file && onFile(file)}
          >
            {(buttonProps) => (
              <Button loading={isBusy} {...buttonProps}>
                Choose a file
              </Button>
            )}
          </FileButton>
        }
      />
    </div>
  );
}
