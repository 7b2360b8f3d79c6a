import { Button } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { useSignOut } from '@/api/session';
import { PasswordForm } from '@/components/account/PasswordForm';
import { RecoveryCodeList } from '@/components/account/RecoveryCodeList';
import { TotpEnrolmentForm } from '@/components/account/TotpEnrolmentForm';
import { useSession } from '@/hooks/useSession';
import { showError } from '@/utils/notifications';

import { StandaloneLayout } from './StandaloneLayout';

interface AccountSetupGateProps {
  children: ReactNode;
}

/** Renders `children` once a new or reset account has its own password and TOTP. */
export function AccountSetupGate({ children }: AccountSetupGateProps) {
  const { pendingStep } = useSession();
  const signOut = useSignOut();
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);

  if (recoveryCodes) {
    return (
      <StandaloneLayout title="Save your recovery codes">
        <RecoveryCodeList codes={recoveryCodes} onDone={() => setRecoveryCodes(null)} />
      </StandaloneLayout>
    );
  }
  if (!pendingStep) return children;

  const signOutButton = (
    <Button
      variant="subtle"
      color="gray"
      mt={-8}
      onClick={() => signOut.mutate(undefined, { onError: showError })}
    >
      Sign out
    </Button>
  );
  return pendingStep === 'passwordChange' ? (
    <StandaloneLayout
      title="Choose your own password"
      description="Replace the temporary password that your admin gave you."
    >
      <PasswordForm />
      {signOutButton}
    </StandaloneLayout>
  ) : (
    <StandaloneLayout title="Set up two-step sign-in">
      <TotpEnrolmentForm onEnrolled={setRecoveryCodes} />
      {signOutButton}
    </StandaloneLayout>
  );
}
