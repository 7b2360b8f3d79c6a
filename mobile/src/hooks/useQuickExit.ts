import { useEffect, useEffectEvent } from 'react';
import { AppState, Keyboard } from 'react-native';

import { SUPPORT_TIMEOUT_MINUTES } from '@/config/supportContent';
import { hideToast } from '@/utils/toast';

import { useSubmissionSession } from './submissions/useSubmissionSession';
import { useServices } from './useServices';

/** Returns the function that replaces the whole stack with Home and locks the passcode. */
export function useQuickExit(): () => void {
  const { navigationRef } = useServices();
  const { passcodeLock } = useSubmissionSession();

  return () => {
    passcodeLock.lockAccess();
    navigationRef.reset({ index: 0, routes: [{ name: 'Home', params: { isQuickExit: true } }] });
    Keyboard.dismiss();
    hideToast();
  };
}

/** Exits a support flow that was left in the background, before its next user can see it. */
export function useSupportTimeout(): void {
  const { navigationRef } = useServices();
  const exitToHome = useEffectEvent(useQuickExit());

  useEffect(() => {
    let deadline = Infinity;
    const subscription = AppState.addEventListener('change', (status) => {
      // Timers do not run in the background, and the monotonic clock stops while the phone sleeps.
      if (status === 'background') {
        deadline = Math.min(deadline, Date.now() + SUPPORT_TIMEOUT_MINUTES * 60_000);
      }
      if (status !== 'active') return;
      const isSupportOpen = navigationRef.current
        ?.getRootState()
        ?.routes.some(({ name }) => name === 'Support');
      if (isSupportOpen && Date.now() >= deadline) exitToHome();
      deadline = Infinity;
    });
    return () => subscription.remove();
  }, [navigationRef]);
}
