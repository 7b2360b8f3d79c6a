import { Button, PasswordInput, Stack } from '@mantine/core';
import { isNotEmpty, matchesField, useForm } from '@mantine/form';

import { useChangePassword } from '@/api/account';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { showSuccess } from '@/utils/notifications';
import { validateLength } from '@/utils/text';

import { getPasswordFieldErrors } from './passwordErrors';

const MIN_PASSWORD_LENGTH = 12;
const validatePasswordLength = validateLength(MIN_PASSWORD_LENGTH, 128);

export function PasswordForm() {
  const changePassword = useChangePassword();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    validate: {
      currentPassword: isNotEmpty('Enter your current password.'),
      newPassword: (password, { currentPassword }) =>
        validatePasswordLength(password) ??
        (password === currentPassword ? 'Choose a different password.' : null),
      repeatedPassword: matchesField('newPassword', 'The two passwords are not the same.'),
    },
  });

  const handleSubmit = form.onSubmit(({ currentPassword, newPassword }) =>
    changePassword.mutate(
      { currentPassword, newPassword },
      {
        onSuccess: () => {
          form.reset();
          showSuccess('Password changed');
        },
        onError: (error) => form.setErrors(getPasswordFieldErrors(error)),
      },
    ),
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack gap="md">
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          {...form.getInputProps('currentPassword')}
        />
        <PasswordInput
          label="New password"
          description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
          autoComplete="new-password"
          {...form.getInputProps('newPassword')}
        />
        <PasswordInput
          label="Repeat new password"
          autoComplete="new-password"
          {...form.getInputProps('repeatedPassword')}
        />
        <ErrorNotice error={changePassword.error} />
        <Button type="submit" mt="xs" loading={changePassword.isPending}>
          Change password
        </Button>
      </Stack>
    </form>
  );
}
