import { Avatar, Group, Stack, Text } from '@mantine/core';

import { PasswordForm } from '@/components/account/PasswordForm';
import { TotpCard } from '@/components/account/TotpCard';
import { Page } from '@/components/common/Page';
import { SectionCard } from '@/components/common/SectionCard';
import { TintBadge } from '@/components/common/TintBadge';
import { useSession } from '@/hooks/useSession';
import { ROLE_LABELS } from '@/utils/roles';

export function AccountPage() {
  const { name, email, role } = useSession();

  return (
    <Page title="My account">
      <Stack gap="lg" maw={560}>
        <SectionCard>
          <Group wrap="nowrap">
            <Avatar name={name} size={52} color="blue" aria-hidden />
            <Stack gap={0} flex={1} miw={0}>
              <Text size="lg" fw={700} truncate>
                {name}
              </Text>
              <Text size="sm" c="dimmed" truncate>
                {email}
              </Text>
            </Stack>
            <TintBadge tint="blue">{ROLE_LABELS[role]}</TintBadge>
          </Group>
        </SectionCard>
        <TotpCard />
        <SectionCard title="Password" description="Changing it signs you out on other computers.">
          <PasswordForm />
        </SectionCard>
      </Stack>
    </Page>
  );
}
