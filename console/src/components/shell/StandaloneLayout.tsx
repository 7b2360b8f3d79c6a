import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { usePageTitle } from '@/hooks/usePageTitle';

import { Brand } from './Brand';
import classes from './StandaloneLayout.module.css';

interface StandaloneLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A centred card for the pages that have no sidebar, such as sign-in. */
export function StandaloneLayout({ title, description, children }: StandaloneLayoutProps) {
  usePageTitle(title);

  return (
    <main className={classes.layout}>
      <Brand />
      <Paper radius="xl" shadow="md" p={32} w="100%" maw={460}>
        <Stack gap="lg">
          <div>
            <Title order={1}>{title}</Title>
            {description && (
              <Text c="dimmed" mt={4}>
                {description}
              </Text>
            )}
          </div>
          {children}
        </Stack>
      </Paper>
      <Text size="xs" c="gray.4">
        For centre staff only. Every sign-in and every record you open is logged.
      </Text>
    </main>
  );
}
