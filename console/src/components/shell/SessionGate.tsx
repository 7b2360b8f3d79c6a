import { useState } from 'react';

import { useSessionQuery } from '@/api/session';
import { ErrorState } from '@/components/common/ErrorState';
import { SessionContext } from '@/hooks/useSession';
import { SignInPage } from '@/pages/account/SignInPage';

import { AccountSetupGate } from './AccountSetupGate';
import { Shell } from './Shell';
import { SplashScreen } from './SplashScreen';
import { StandaloneLayout } from './StandaloneLayout';

/** Shows the sign-in form at the requested URL, which then opens without a redirect. */
export function SessionGate() {
  const { data: session, error, refetch } = useSessionQuery();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (session && !wasSignedIn) setWasSignedIn(true);

  if (session) {
    return (
      <SessionContext key={`${session.id}:${session.role}`} value={session}>
        <AccountSetupGate>
          <Shell />
        </AccountSetupGate>
      </SessionContext>
    );
  }
  if (session === null) return <SignInPage hasSessionEnded={wasSignedIn} />;
  if (!error) return <SplashScreen />;
  return (
    <StandaloneLayout title="The console is not available">
      <ErrorState error={error} onRetry={refetch} />
    </StandaloneLayout>
  );
}
