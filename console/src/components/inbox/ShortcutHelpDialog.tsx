import { Divider, Group, Kbd, SimpleGrid, Stack, Switch, Text } from '@mantine/core';

import { Dialog } from '@/components/common/Dialog';
import { GroupHeading } from '@/components/common/GroupHeading';
import { useShortcutPreference } from '@/hooks/triage/useShortcut';
import { SHORTCUTS } from '@/utils/triage/shortcuts';

const TEXT_FIELD_SHORTCUTS = [
  { key: 'Ctrl + Enter', group: 'Write', description: 'Send or save' },
  { key: 'Esc', group: 'Write', description: 'Leave the text box' },
];
const ENTRIES = [...Object.values(SHORTCUTS), ...TEXT_FIELD_SHORTCUTS];
const GROUPS = [...new Set(ENTRIES.map(({ group }) => group))];

interface ShortcutHelpDialogProps {
  onClose: () => void;
}

export function ShortcutHelpDialog({ onClose }: ShortcutHelpDialogProps) {
  const [isEnabled, setIsEnabled] = useShortcutPreference();

  return (
    <Dialog title="Keyboard shortcuts" size={640} onClose={onClose}>
      <SimpleGrid cols={2} spacing={40} verticalSpacing="xl">
        {GROUPS.map((group) => (
          <Stack key={group} gap={6}>
            <GroupHeading>{group}</GroupHeading>
            {ENTRIES.filter((entry) => entry.group === group).map(({ key, description }) => (
              <Group key={key} justify="space-between" wrap="nowrap">
                <Text size="sm">{description}</Text>
                <Kbd size="md" miw={26} tt="capitalize">
                  {key}
                </Kbd>
              </Group>
            ))}
          </Stack>
        ))}
      </SimpleGrid>
      <Divider my="lg" />
      <Switch
        label="Use single-key shortcuts on this computer"
        checked={isEnabled}
        onChange={(event) => setIsEnabled(event.currentTarget.checked)}
      />
    </Dialog>
  );
}
