import { Button, Group, Text } from '@mantine/core';
import { mdiCheckboxMultipleMarkedOutline, mdiClose } from '@mdi/js';
import type { InboxItem, SpamClosureResult } from '@qapha/api-types';
import { useState } from 'react';

import { useCloseAsSpam } from '@/api/inbox';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { showSuccess, showWarning } from '@/utils/notifications';
import { formatCount } from '@/utils/text';

interface SelectionBarProps {
  selection: InboxItem[];
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionBar({ selection, onSelectAll, onClear }: SelectionBarProps) {
  const closeAsSpam = useCloseAsSpam();
  const [isConfirming, setIsConfirming] = useState(false);
  useShortcut('closeAsSpam', () => setIsConfirming(true));

  function reportResult({ closedIds, skippedIds }: SpamClosureResult) {
    if (closedIds.length > 0)
      showSuccess(`${formatCount(closedIds.length, 'record')} closed as spam`);
    const skippedItems = selection.filter(({ id }) => skippedIds.includes(id));
    if (skippedItems.length > 0) {
      showWarning(`Changed since you selected, so not closed: ${joinRefs(skippedItems)}`);
    }
    onClear();
  }

  function closeSelection() {
    const items = selection.map(({ id, version }) => ({ id, version }));
    closeAsSpam.mutate({ items }, { onSuccess: reportResult });
  }

  return (
    <Group
      gap={4}
      p="sm"
      wrap="nowrap"
      bg="var(--qapha-selected)"
      style={{ borderTop: '1px solid var(--qapha-border)' }}
    >
      <IconButton icon={mdiClose} label="Clear selection" onClick={onClear} />
      <Text role="status" size="sm" fw={700} flex={1}>
        {selection.length} selected
      </Text>
      <IconButton
        icon={mdiCheckboxMultipleMarkedOutline}
        label="Select all"
        onClick={onSelectAll}
      />
      <Button size="xs" color="red" onClick={() => setIsConfirming(true)}>
        Close as spam
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={`Close ${formatCount(selection.length, 'record')} as spam?`}
          confirmLabel="Close as spam"
          isDestructive
          mutation={closeAsSpam}
          onConfirm={closeSelection}
          onClose={() => setIsConfirming(false)}
        >
          <Text>
            The senders see the status Closed, without the reason, and cannot add updates. You can
            reopen each record from Closed.
          </Text>
          <Text size="sm" c="dimmed">
            {joinRefs(selection)}
          </Text>
        </ConfirmDialog>
      )}
    </Group>
  );
}

function joinRefs(items: InboxItem[]): string {
  return items.map((item) => item.ref).join(', ');
}
