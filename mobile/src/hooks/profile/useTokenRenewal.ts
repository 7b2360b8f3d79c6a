import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { ProfileRepository } from '@/services/profile/ProfileRepository';
import { listSubmissionEntries } from '@/services/submissions/submissionEntries';

/**
 * Renews the push token at launch and on a return to the foreground, unless the phone holds a
 * tip-off: its requests start at the same moments, which would link it to the profile.
 */
export function useTokenRenewal(repository: ProfileRepository): void {
  const session = useSubmissionSession();
  const isForeground = useIsForeground();
  const isProfileLoaded = useStore(repository.store, ({ loadStatus }) => loadStatus === 'loaded');
  const isSessionReady = useStore(session.store, ({ loadStatus }) => loadStatus === 'ready');
  const isActive = isForeground && isProfileLoaded && isSessionReady;

  useEffect(() => {
    if (!isActive || !onlineManager.isOnline()) return;
    const entries = listSubmissionEntries(session.repository.getData());
    if (entries.some(({ kind }) => kind === 'tip')) return;
    void repository.syncWithServer({ canRenew: true });
  }, [isActive, repository, session]);
}
