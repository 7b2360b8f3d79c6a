import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { Credentials } from '@qapha/api-types';

import { hasProblemCode } from '@/api/problem';
import { useSignIn } from '@/api/session';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { StandaloneLayout } from '@/components/shell/StandaloneLayout';

interface SignInPageProps {
  hasSessionEnded: boolean;
}

export function SignInPage({ hasSessionEnded }: SignInPageProps) {
  const signIn = useSignIn();
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: {
      email: isNotEmpty('Enter your e-mail address.'),
      password: isNotEmpty('Enter your password.'),
    },
  });

  if (hasProblemCode(signIn.error, 'totpRequired')) {
    const restartSignIn = () => {
      form.reset();
      signIn.reset();
    };
    return <SecondFactorStep credentials={form.values} onBack={restartSignIn} />;
  }
  return (
    <StandaloneLayout title="Sign in" description="Forgot your password? Ask an admin to reset it.">
      {hasSessionEnded && (
        <Notice role="status" tint="amber">
          Your session has ended. Sign in to carry on: your unsent replies are kept.
        </Notice>
      )}
      <form noValidate onSubmit={form.onSubmit((credentials) => signIn.mutate(credentials))}>
        <Stack gap="md">
          <TextInput
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
            {...form.getInputProps('email')}
          />
          <PasswordInput
            label="Password"
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          <ErrorNotice error={signIn.error} />
          <Button type="submit" mt="xs" loading={signIn.isPending}>
            Sign in
          </Button>
        </Stack>
      </form>
    </StandaloneLayout>
  );
}

interface SecondFactorStepProps {
  credentials: Credentials;
  onBack: () => void;
}

function SecondFactorStep({ credentials, onBack }: SecondFactorStepProps) {
  const signIn = useSignIn();
  const form = useForm({
    initialValues: { totpCode: '' },
    validate: { totpCode: isNotEmpty('Enter the code.') },
  });

  return (
    <StandaloneLayout
      title="Enter your code"
      description="Open your authenticator app and type the 6-digit code for Qapha."
    >
      <form
        noValidate
        onSubmit={form.onSubmit(({ totpCode }) => signIn.mutate({ ...credentials, totpCode }))}
      >
        <Stack gap="md">
          <TextInput
            label="Code"
            description="Lost your phone? Type one of your recovery codes instead."
            autoComplete="one-time-code"
            spellCheck={false}
            autoFocus
            {...form.getInputProps('totpCode')}
          />
          <ErrorNotice error={signIn.error} />
          <Button type="submit" mt="xs" loading={signIn.isPending}>
            Sign in
          </Button>
          <Button variant="subtle" color="gray" mt={-4} onClick={onBack}>
            Use another account
          </Button>
        </Stack>
      </form>
    </StandaloneLayout>
  );
}
