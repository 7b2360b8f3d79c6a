import { Button, Group, Menu, Title } from '@mantine/core';
import {
  mdiArchiveOutline,
  mdiDotsHorizontal,
  mdiGavel,
  mdiIncognito,
  mdiLinkVariant,
  mdiMenuDown,
  mdiPhoneOutline,
  mdiRestore,
  mdiShareOutline,
} from '@mdi/js';
import type { SubmissionStatus } from '@qapha/api-types';
import { useState } from 'react';

import { useChangeDuplicate, useChangeStatus } from '@/api/submissions';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { TintBadge } from '@/components/common/TintBadge';
import { ReferralDialog } from '@/components/referral/ReferralDialog';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { useSession } from '@/hooks/useSession';
import { STATUS_LABELS } from '@/utils/labels';
import { showError } from '@/utils/notifications';
import { getStatusOptions, KINDS } from '@/utils/triage/kinds';

import { ChoiceMenu } from './ChoiceMenu';
import { CloseDialog } from './CloseDialog';
import { DuplicateDialog } from './DuplicateDialog';
import { LegalHoldDialog } from './LegalHoldDialog';
import type { SubmissionProps } from './props';

const DIALOGS = {
  close: CloseDialog,
  refer: ReferralDialog,
  duplicate: DuplicateDialog,
  legalHold: LegalHoldDialog,
};

export function SubmissionHeader({ submission }: SubmissionProps) {
  const { role } = useSession();
  const changeStatus = useChangeStatus(submission.id);
  const changeDuplicate = useChangeDuplicate(submission.id);
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];
  const isClosed = submission.status === 'Closed';

  function selectStatus(status: SubmissionStatus) {
    if (status === 'Closed') setDialogName('close');
    else changeStatus.mutateAsync({ status }).catch(showError);
  }
  const reopenRecord = () => selectStatus(KINDS[submission.kind].reopenedStatus);

  useShortcut('refer', () => setDialogName('refer'), !isClosed);
  useShortcut('close', () => setDialogName('close'), !isClosed);
  useShortcut('reopen', reopenRecord, isClosed);
  useShortcut('linkDuplicate', () => setDialogName('duplicate'));

  return (
    <Group gap="xs" wrap="nowrap">
      <Group gap="xs" flex={1} style={{ rowGap: 2 }}>
        <Title order={2} size="h1" mr={4}>
          {submission.ref}
        </Title>
        {submission.anonymous && (
          <TintBadge tint="green" icon={mdiIncognito}>
            Anonymous
          </TintBadge>
        )}
        {submission.channel === 'phone' && (
          <TintBadge tint="blue" icon={mdiPhoneOutline}>
            By phone
          </TintBadge>
        )}
        {submission.legalHold && (
          <TintBadge tint="violet" icon={mdiGavel}>
            Legal hold
          </TintBadge>
        )}
      </Group>
      <Menu position="bottom-end" width={240}>
        <Menu.Target>
          <IconButton icon={mdiDotsHorizontal} label="More actions" variant="default" size={42} />
        </Menu.Target>
        <Menu.Dropdown>
          {!isClosed && (
            <Menu.Item
              leftSection={<Icon path={mdiArchiveOutline} />}
              onClick={() => setDialogName('close')}
            >
              Close with a reason
            </Menu.Item>
          )}
          {submission.duplicateOf ? (
            <Menu.Item
              leftSection={<Icon path={mdiLinkVariant} />}
              onClick={() => changeDuplicate.mutateAsync({}).catch(showError)}
            >
              Unlink from {submission.duplicateOf.ref}
            </Menu.Item>
          ) : (
            <Menu.Item
              leftSection={<Icon path={mdiLinkVariant} />}
              onClick={() => setDialogName('duplicate')}
            >
              Link as a duplicate
            </Menu.Item>
          )}
          {role === 'admin' && (
            <Menu.Item
              leftSection={<Icon path={mdiGavel} />}
              onClick={() => setDialogName('legalHold')}
            >
              {submission.legalHold ? 'Lift legal hold' : 'Put on legal hold'}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      <ChoiceMenu
        shortcut="setStatus"
        options={getStatusOptions(submission.kind)}
        value={submission.status}
        onChange={selectStatus}
      >
        <Button variant="default" pr={6} aria-label={`Status: ${STATUS_LABELS[submission.status]}`}>
          {STATUS_LABELS[submission.status]}
          <Icon path={mdiMenuDown} size={24} />
        </Button>
      </ChoiceMenu>
      {isClosed ? (
        <Button
          leftSection={<Icon path={mdiRestore} />}
          loading={changeStatus.isPending}
          onClick={reopenRecord}
        >
          Reopen
        </Button>
      ) : (
        <Button
          leftSection={<Icon path={mdiShareOutline} />}
          onClick={() => setDialogName('refer')}
        >
          Refer
        </Button>
      )}
      {OpenDialog && <OpenDialog submission={submission} onClose={() => setDialogName(null)} />}
    </Group>
  );
}
