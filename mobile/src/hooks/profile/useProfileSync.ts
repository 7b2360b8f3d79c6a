import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAdapters } from '@/hooks/useServices';

import type { ProfileServices } from './useProfile';
import { useTokenRenewal } from './useTokenRenewal';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Loads the profile and keeps the server and the push gateway consistent with it. */
export function useProfileSync({ repository, pushRegistration }: ProfileServices): void {
  const { pushGateway, crashReporter } = useAdapters();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { profile, loadStatus, failureCount } = useStore(repository.store);
  const { notificationsOn, topics, province } = profile;
  useTokenRenewal(repository);

  useEffect(() => {
    async function refreshProfile() {
      await repository.loadProfile();
      if (isOnline) void repository.syncWithServer();
      await pushRegistration.refreshRegistration();
    }
    if (isForeground) refreshProfile().catch(crashReporter.reportError);
    // `language` is a dependency because `refreshRegistration` renames the notification channels.
  }, [crashReporter, isForeground, isOnline, language, pushRegistration, repository]);

  useEffect(() => {
    if (failureCount === 0 || !isOnline || !isForeground) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timeout = setTimeout(() => repository.syncWithServer(), delayMs);
    return () => clearTimeout(timeout);
  }, [failureCount, isForeground, isOnline, repository]);

  useEffect(() => {
    if (loadStatus !== 'loaded') return;
    pushGateway
      .setTopics(notificationsOn ? topics : [], province ?? undefined)
      .catch(crashReporter.reportError);
  }, [crashReporter, loadStatus, notificationsOn, province, pushGateway, topics]);

  useEffect(
    () =>
      pushGateway.onTokenChange((token) => {
        pushRegistration.saveToken(token).catch(crashReporter.reportError);
      }),
    [crashReporter, pushGateway, pushRegistration],
  );
}
