import { Button, type ButtonProps } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import type { ImportKind } from '@qapha/api-types';
import { Link } from 'react-router';

import { Icon } from '@/components/common/Icon';
import { IMPORT_KINDS } from '@/utils/import/kinds';

interface ImportLinkProps extends Pick<ButtonProps, 'variant'> {
  kind: ImportKind;
}

export function ImportLink({ kind, variant }: ImportLinkProps) {
  const { title, parent } = IMPORT_KINDS[kind];

  return (
    <Button
      component={Link}
      to={`${parent.to}/import`}
      variant={variant}
      leftSection={<Icon path={mdiTrayArrowUp} />}
    >
      {title}
    </Button>
  );
}
