import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { usePageTitle } from '@/hooks/usePageTitle';

import { Icon } from './Icon';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  description?: string;
  /** The list to which a detail or edit page returns. */
  parent?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** A fixed header bar above a scrolling stack of `children`. */
export function Page({ title, description, parent, actions, children }: PageProps) {
  usePageTitle(title);

  return (
    <div className={classes.page}>
      <div className={classes.header}>
        <div className={classes.heading}>
          {parent && (
            <Anchor component={Link} to={parent.to} size="xs" className={classes.parentLink}>
              <Icon path={mdiArrowLeft} size={14} />
              {parent.label}
            </Anchor>
          )}
          <Title order={1}>{title}</Title>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
        </div>
        <Group gap="sm" wrap="nowrap" flex="none">
          {actions}
        </Group>
      </div>
      {/* Citizen text is edited only in the inbox and its dialogs, where spell check stays off. */}
      <div className={classes.body} tabIndex={0} spellCheck>
        <Stack gap="lg">{children}</Stack>
      </div>
    </div>
  );
}
