import { Group, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { mdiDeleteClockOutline, mdiGavel, mdiShieldCheckOutline } from '@mdi/js';

import { useRetentionPolicy } from '@/api/retention';
import { Icon } from '@/components/common/Icon';
import { LoadingState } from '@/components/common/LoadingState';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { SectionCard } from '@/components/common/SectionCard';
import { RetentionForm } from '@/components/retention/RetentionForm';

const EXPLANATIONS = [
  {
    icon: mdiDeleteClockOutline,
    tint: 'red',
    title: 'What is deleted',
    text: 'Every hour, tip-offs and complaints that have been closed for longer than the period, with their threads, notes, referrals and photos.',
  },
  {
    icon: mdiShieldCheckOutline,
    tint: 'green',
    title: 'What stays',
    text: 'Open records, however old, and the audit log.',
  },
  {
    icon: mdiGavel,
    tint: 'violet',
    title: 'Legal hold',
    text: 'To keep one record past the period, open it and choose “Put on legal hold” under More actions.',
  },
];

export function RetentionPage() {
  const query = useRetentionPolicy();

  return (
    <Page title="Retention" description="How long closed tip-offs and complaints are kept.">
      <SimpleGrid cols={2} spacing="lg" maw={1200}>
        <QueryState query={query} skeleton={<LoadingState rowCount={4} />}>
          {(policy) => <RetentionForm policy={policy} />}
        </QueryState>
        <SectionCard title="How it works">
          {EXPLANATIONS.map(({ icon, tint, title, text }) => (
            <Group key={title} wrap="nowrap" align="flex-start">
              <ThemeIcon variant="light" color={tint} size={44}>
                <Icon path={icon} size={22} />
              </ThemeIcon>
              <div>
                <Text fw={700}>{title}</Text>
                <Text size="sm" c="dimmed">
                  {text}
                </Text>
              </div>
            </Group>
          ))}
        </SectionCard>
      </SimpleGrid>
    </Page>
  );
}
