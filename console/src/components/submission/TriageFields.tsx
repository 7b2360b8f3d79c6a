import { Button, UnstyledButton } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';

import { useChangeAssignee, useChangePriority } from '@/api/submissions';
import { Icon } from '@/components/common/Icon';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { useSession } from '@/hooks/useSession';
import { toOptions } from '@/utils/labels';
import { showError } from '@/utils/notifications';
import { getStaffName, PRIORITY_LABELS } from '@/utils/triage/labels';

import { ChoiceMenu } from './ChoiceMenu';
import { DetailField } from './DetailField';
import type { SubmissionProps } from './props';
import classes from './TriageFields.module.css';

export function TriageFields({ submission }: SubmissionProps) {
  const { id, priority, assignee, assignableStaff } = submission;
  const session = useSession();
  const changePriority = useChangePriority(id);
  const changeAssignee = useChangeAssignee(id);
  const assigneeName = assignee ? getStaffName(assignee, session) : 'Nobody';
  const assigneeOptions = [
    { value: '', label: 'Nobody' },
    ...assignableStaff.map((staff) => ({ value: staff.id, label: getStaffName(staff, session) })),
  ];
  const canClaim = !assignee && submission.status !== 'Closed';

  // `mutateAsync` also reports a failure after the next record has been opened; `mutate` does not.
  const assignRecord = (staffId: string) =>
    changeAssignee.mutateAsync({ assigneeId: staffId || undefined }).catch(showError);
  useShortcut('claim', () => assignRecord(session.id), canClaim);

  return (
    <>
      <DetailField label="Priority">
        <ChoiceMenu
          shortcut="setPriority"
          options={toOptions(PRIORITY_LABELS)}
          value={priority}
          onChange={(newPriority) =>
            changePriority.mutateAsync({ priority: newPriority }).catch(showError)
          }
        >
          <UnstyledButton
            aria-label={`Priority: ${PRIORITY_LABELS[priority]}`}
            className={classes.menuButton}
            data-priority={priority}
          >
            {PRIORITY_LABELS[priority]}
            <Icon path={mdiChevronDown} size={18} />
          </UnstyledButton>
        </ChoiceMenu>
      </DetailField>
      <DetailField label="Assigned to">
        <ChoiceMenu
          shortcut="assign"
          options={assigneeOptions}
          value={assignee?.id ?? ''}
          onChange={assignRecord}
        >
          <UnstyledButton
            aria-label={`Assigned to: ${assigneeName}`}
            className={classes.menuButton}
          >
            {assigneeName}
            <Icon path={mdiChevronDown} size={18} />
          </UnstyledButton>
        </ChoiceMenu>
      </DetailField>
      {canClaim && (
        <Button
          variant="light"
          size="xs"
          loading={changeAssignee.isPending}
          onClick={() => assignRecord(session.id)}
        >
          Claim
        </Button>
      )}
    </>
  );
}
