import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';

import { Icon } from './Icon';

interface CopyTextButtonProps {
  text: string;
}

export function CopyTextButton({ text }: CopyTextButtonProps) {
  const { copied, copy } = useClipboard();

  return (
    <Button
      variant="default"
      leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} size={18} />}
      onClick={() => copy(text)}
    >
      {copied ? 'Copied' : 'Copy'}
    </Button>
  );
}
