import { TextInput } from '@mantine/core';
import { isEmail, useForm } from '@mantine/form';
import type { NewStaffMember } from '@qapha/api-types';

import { getFieldErrors } from '@/api/problem';
import { useAddStaffMember } from '@/api/staffMembers';
import { FormDialog } from '@/components/common/FormDialog';

import { validateMemberName } from './memberRules';
import { RoleRadioGroup } from './RoleRadioGroup';
import { TemporaryLoginDialog } from './TemporaryLoginDialog';

interface AddMemberDialogProps {
  onClose: () => void;
}

export function AddMemberDialog({ onClose }: AddMemberDialogProps) {
  const addMember = useAddStaffMember();
  const form = useForm<NewStaffMember>({
    initialValues: { name: '', email: '', role: 'operator' },
    validate: { name: validateMemberName, email: isEmail('Enter an e-mail address.') },
  });

  const handleSubmit = form.onSubmit((member) =>
    addMember.mutate(member, { onError: (error) => form.setErrors(getFieldErrors(error)) }),
  );

  if (addMember.isSuccess) return <TemporaryLoginDialog login={addMember.data} onClose={onClose} />;
  return (
    <FormDialog
      title="Add staff member"
      submitLabel="Add"
      isDirty={form.isDirty()}
      mutation={addMember}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Colleagues see this name. Citizens never do."
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput label="E-mail" type="email" {...form.getInputProps('email')} />
      <RoleRadioGroup {...form.getInputProps('role')} />
    </FormDialog>
  );
}
