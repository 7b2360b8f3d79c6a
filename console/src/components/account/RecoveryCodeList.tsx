import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';

import { CopyTextButton } from '@/components/common/CopyTextButton';
import { Icon } from '@/components/common/Icon';
import { downloadBlob } from '@/utils/download';

interface RecoveryCodeListProps {
  codes: string[];
  onDone: () => void;
}

export function RecoveryCodeList({ codes, onDone }: RecoveryCodeListProps) {
  const text = codes.join('\n');

  return (
    <Stack gap="md">
      <Text>
        Each code signs you in once if you lose your phone. Keep them somewhere safe, away from this
        computer. They are not shown again.
      </Text>
      <SimpleGrid
        role="list"
        aria-label="Recovery codes"
        cols={2}
        spacing="xs"
        p="md"
        bdrs="md"
        bg="var(--mantine-color-gray-light)"
      >
        {codes.map((code) => (
          <Text key={code} role="listitem" size="sm" ff="monospace" fw={600} ta="center">
            {code}
          </Text>
        ))}
      </SimpleGrid>
      <Group grow gap="sm">
        <CopyTextButton text={text} />
        <Button
          variant="default"
          leftSection={<Icon path={mdiTrayArrowDown} size={18} />}
          onClick={() =>
            downloadBlob(new Blob([text], { type: 'text/plain' }), 'qapha-recovery-codes.txt')
          }
        >
          Download
        </Button>
      </Group>
      <Button onClick={onDone}>I have saved these codes</Button>
    </Stack>
  );
}
