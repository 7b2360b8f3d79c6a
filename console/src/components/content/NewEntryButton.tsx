import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { Link } from 'react-router';

import { Icon } from '@/components/common/Icon';

interface NewEntryButtonProps {
  to: string;
  label: string;
}

export function NewEntryButton({ to, label }: NewEntryButtonProps) {
  return (
    <Button component={Link} to={to} leftSection={<Icon path={mdiPlus} />}>
      {label}
    </Button>
  );
}
