import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tint } from '@/theme/colors';

import { Icon } from './Icon';

interface TintBadgeProps {
  tint: Tint;
  icon?: string;
  children: ReactNode;
}

export function TintBadge({ tint, icon, children }: TintBadgeProps) {
  return (
    <Badge
      component="span"
      variant="light"
      color={tint}
      h={26}
      miw="max-content"
      fz="xs"
      tt="none"
      lts={0}
      leftSection={icon && <Icon path={icon} size={15} />}
    >
      {children}
    </Badge>
  );
}
