import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Disables the confirm button, for example until the consequences have loaded. */
  isDisabled?: boolean;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
  /** States exactly what will change and what will not. */
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  isDestructive,
  isDisabled,
  mutation,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onClose={() => !mutation.isPending && onClose()}>
      <Stack gap="md">
        {children}
        <ErrorNotice error={mutation.error} />
        <Group justify="flex-end" gap="sm" mt="xs">
          <Button variant="default" disabled={mutation.isPending} onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button
            color={isDestructive ? 'red' : 'blue'}
            disabled={isDisabled}
            loading={mutation.isPending}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
