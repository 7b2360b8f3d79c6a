import { Button, Group, Stack, Text } from '@mantine/core';
import { type KeyboardEvent, type ReactNode, useState } from 'react';

import { submitForm, type SubmitHandler } from '@/utils/forms';
import { isSubmitShortcut } from '@/utils/keyboard';

import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import classes from './FormDialog.module.css';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  size?: number;
  /** When true, closing asks before it discards the input. */
  isDirty?: boolean;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: SubmitHandler;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  size = 520,
  isDirty,
  mutation,
  onSubmit,
  onClose,
  children,
}: FormDialogProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (mutation.isPending) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function submitOnCtrlEnter(event: KeyboardEvent<HTMLFormElement>) {
    if (!isSubmitShortcut(event)) return;
    event.preventDefault();
    if (!mutation.isPending) event.currentTarget.requestSubmit();
  }

  return (
    <Dialog
      title={title}
      size={size}
      classNames={{ content: classes.content, body: classes.body }}
      onClose={requestClose}
    >
      <form
        noValidate
        autoComplete="off"
        onSubmit={(event) => submitForm(event, onSubmit)}
        onKeyDown={submitOnCtrlEnter}
      >
        <Stack gap="md">{children}</Stack>
        <Stack gap="md" className={classes.footer}>
          <ErrorNotice error={mutation.error} />
          {isConfirmingDiscard ? (
            <Group key="discard" gap="sm">
              <Text role="alert" fw={700} flex={1}>
                Discard what you typed?
              </Text>
              <Button variant="default" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
                Keep editing
              </Button>
              <Button color="red" onClick={onClose}>
                Discard
              </Button>
            </Group>
          ) : (
            <Group key="submit" justify="flex-end" gap="sm">
              <Button variant="default" onClick={requestClose}>
                Cancel
              </Button>
              <Button type="submit" loading={mutation.isPending}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Dialog>
  );
}
