import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { getFieldErrors } from '@/api/problem';
import { useChangeStaffMember } from '@/api/staffMembers';
import { FormDialog } from '@/components/common/FormDialog';

import { validateMemberName } from './memberRules';
import type { MemberDialogProps } from './props';
import { RoleRadioGroup } from './RoleRadioGroup';

export function EditMemberDialog({ member, onClose }: MemberDialogProps) {
  const changeMember = useChangeStaffMember(member.id);
  const form = useForm({
    initialValues: { name: member.name, role: member.role },
    validate: { name: validateMemberName },
  });

  // Unedited fields are not sent, because another admin may have changed them.
  const handleSubmit = form.onSubmit(({ name, role }) =>
    changeMember.mutate(
      { ...(form.isDirty('name') && { name }), ...(form.isDirty('role') && { role }) },
      { onSuccess: onClose, onError: (error) => form.setErrors(getFieldErrors(error)) },
    ),
  );

  return (
    <FormDialog
      title={`Edit ${member.name}`}
      submitLabel="Save"
      isDirty={form.isDirty()}
      mutation={changeMember}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <RoleRadioGroup {...form.getInputProps('role')} />
    </FormDialog>
  );
}
