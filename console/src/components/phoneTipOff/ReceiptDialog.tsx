import { Button, Group, Stack, Text } from '@mantine/core';
import type { SubmissionReceipt, TipOffCategory } from '@qapha/api-types';
import { useLocation, useNavigate } from 'react-router';

import { useInboxSummary } from '@/api/inbox';
import { CodeDisplay } from '@/components/common/CodeDisplay';
import { Dialog } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { getSubmissionPath } from '@/utils/triage/kinds';
import { spellPhonetically } from '@/utils/triage/phoneticAlphabet';

interface ReceiptDialogProps {
  receipt: SubmissionReceipt;
  category: TipOffCategory;
  onClose: () => void;
}

export function ReceiptDialog({ receipt, category, onClose }: ReceiptDialogProps) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const canOpen = useInboxSummary().data?.categories.includes(category) ?? true;

  function closeAndOpenRecord() {
    onClose();
    if (canOpen)
      void navigate({ pathname: getSubmissionPath({ kind: 'tip', id: receipt.id }), search });
  }

  return (
    <Dialog
      title="Read these to the caller"
      size={540}
      closeOnClickOutside={false}
      closeOnEscape={false}
      withCloseButton={false}
      onClose={onClose}
    >
      {/* Focus starts on the text, so that a repeated Enter does not dismiss the PIN. */}
      <Stack gap="md" tabIndex={-1} data-autofocus style={{ outline: 'none' }}>
        <CodeDisplay label="Reference" code={receipt.ref} hint={spellPhonetically(receipt.ref)} />
        <CodeDisplay label="Private PIN" code={receipt.pin} />
        <Text>
          With both, the caller can recover this tip-off in the Qapha app, read replies and add
          updates. The PIN is not shown again. Do not write it down.
        </Text>
        {!canOpen && (
          <Notice>Another role handles this category, so it will not appear in your inbox.</Notice>
        )}
        <Group justify="flex-end">
          <Button onClick={closeAndOpenRecord}>The caller has both</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
