import { onlineManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { PrivateStorageContext } from '@/hooks/submissions/usePrivateStorage';
import {
  SubmissionSessionContext,
  usePasscodeStatus,
} from '@/hooks/submissions/useSubmissionSession';
import { useAllThreadsRefresh } from '@/hooks/submissions/useThreadRefresh';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { PrivateStorage } from '@/services/storage/PrivateStorage';
import { SubmissionSession } from '@/services/submissions/SubmissionSession';

interface SubmissionsProviderProps {
  children: ReactNode;
}

/** Opens private storage and runs the queue. Renders `children` without waiting for either. */
export function SubmissionsProvider({ children }: SubmissionsProviderProps) {
  const { http, adapters } = useServices();
  const [storage] = useState(() => new PrivateStorage(adapters));
  const [session, setSession] = useState(() => new SubmissionSession(http, adapters, storage));

  useEffect(() => {
    void session.openSession();
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) session.queue.retryWaitingItems();
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') session.queue.retryWaitingItems();
      if (status === 'background') session.passcodeLock.lockAccess();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      void session.closeSession();
    };
  }, [session]);

  const contextValue = useMemo(() => {
    async function erasePrivateData(): Promise<void> {
      await session.closeSession();
      await storage
        .eraseAll()
        .finally(() => setSession(new SubmissionSession(http, adapters, storage)));
    }
    return { session, erasePrivateData };
  }, [session, storage, http, adapters]);

  return (
    <PrivateStorageContext value={storage}>
      <SubmissionSessionContext value={contextValue}>
        <ThreadRefresher />
        <UnlockedScreenProtection />
        {children}
      </SubmissionSessionContext>
    </PrivateStorageContext>
  );
}

/** Replies are never pushed, so the unread badge depends on this refresh. */
function ThreadRefresher() {
  useAllThreadsRefresh();
  return null;
}

/**
 * While the passcode is unlocked, Home shows a count and a badge that the app switcher must not
 * keep. The system takes its snapshot after the lock, so protection lasts until the app returns.
 */
function UnlockedScreenProtection() {
  const { acquireScreenProtection } = useServices();
  const status = usePasscodeStatus();
  const isForeground = useIsForeground();
  const isProtected = status === 'unlocked' || (status === 'locked' && !isForeground);
  useEffect(
    () => (isProtected ? acquireScreenProtection() : undefined),
    [isProtected, acquireScreenProtection],
  );
  return null;
}
