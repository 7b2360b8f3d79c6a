import { Avatar, Button, Group, Text } from '@mantine/core';
import { mdiMagnify, mdiPlus } from '@mdi/js';
import type { StaffMember } from '@qapha/api-types';
import { useState } from 'react';

import { useStaffMembers } from '@/api/staffMembers';
import { type Column, DataTable } from '@/components/common/DataTable';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { SearchInput } from '@/components/common/SearchInput';
import { TintBadge } from '@/components/common/TintBadge';
import { AddMemberDialog } from '@/components/staff/AddMemberDialog';
import { MemberActions } from '@/components/staff/MemberActions';
import { formatRelativeDateTime } from '@/utils/dates';
import { ROLE_LABELS } from '@/utils/roles';

const COLUMNS: Column<StaffMember>[] = [
  {
    header: 'Name',
    render: ({ name, email, isDisabled }) => (
      <Group gap="sm" wrap="nowrap">
        <Avatar name={name} color={isDisabled ? 'gray' : 'blue'} aria-hidden />
        <div style={{ overflowWrap: 'anywhere' }}>
          <Text size="sm" fw={700}>
            {name}
          </Text>
          <Text size="xs" c="dimmed">
            {email}
          </Text>
        </div>
      </Group>
    ),
  },
  { header: 'Role', render: ({ role }) => ROLE_LABELS[role] },
  {
    header: 'Status',
    render: ({ isDisabled }) => (
      <TintBadge tint={isDisabled ? 'gray' : 'green'}>
        {isDisabled ? 'Disabled' : 'Active'}
      </TintBadge>
    ),
  },
  {
    header: 'Two-step sign-in',
    render: ({ hasTotp }) => (
      <TintBadge tint={hasTotp ? 'blue' : 'amber'}>{hasTotp ? 'On' : 'Not set up'}</TintBadge>
    ),
  },
  {
    header: 'Last sign-in',
    render: ({ lastSignInAt }) => (lastSignInAt ? formatRelativeDateTime(lastSignInAt) : 'Never'),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    width: 68,
    render: (member) => <MemberActions member={member} />,
  },
];

export function StaffPage() {
  const query = useStaffMembers();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const matchesSearch = ({ name, email, role }: StaffMember) =>
    `${name} ${email} ${role}`.toLowerCase().includes(searchText.trim().toLowerCase());

  return (
    <Page
      title="Staff"
      description="Changes take effect at once, also for someone who is signed in."
      actions={
        <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setIsAdding(true)}>
          Add staff member
        </Button>
      }
    >
      <SearchInput
        label="Search name, e-mail or role"
        maw={360}
        value={searchText}
        onSearch={setSearchText}
      />
      <QueryState query={query}>
        {(members) => (
          <DataTable
            label="Staff"
            columns={COLUMNS}
            rows={members.filter(matchesSearch)}
            getRowKey={({ id }) => id}
            emptyState={
              <EmptyState
                icon={mdiMagnify}
                title="Nobody matches"
                description="Check the spelling, or add them as a staff member."
              />
            }
          />
        )}
      </QueryState>
      {isAdding && <AddMemberDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
