import { createContext, useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAdapters } from '@/hooks/useServices';
import type { ProfileRepository, ProfileUpdate } from '@/services/profile/ProfileRepository';
import type { PushRegistration } from '@/services/profile/PushRegistration';
import { showToast } from '@/utils/toast';

export interface ProfileServices {
  repository: ProfileRepository;
  pushRegistration: PushRegistration;
}

export const ProfileContext = createContext<ProfileServices | null>(null);

function useProfileServices(): ProfileServices {
  const services = useContext(ProfileContext);
  if (!services) throw new Error('Profile hooks require a ProfileProvider ancestor');
  return services;
}

export function useProfile() {
  const { repository, pushRegistration } = useProfileServices();
  return { ...useStore(repository.store), pushFailure: useStore(pushRegistration.store).failure };
}

/** The details that a form may offer once the user has chosen not to be anonymous. */
export function useProfileContact(): { name?: string; phone?: string } {
  return useStore(
    useProfileServices().repository.store,
    useShallow(({ profile }) => ({
      name: profile.displayName ?? undefined,
      phone: profile.phone ?? undefined,
    })),
  );
}

/** The returned function must run before the device token is cleared. */
export function useEraseProfile(): () => Promise<void> {
  const { repository, pushRegistration } = useProfileServices();
  return useCallback(async () => {
    await repository.eraseProfile();
    await pushRegistration.disableNotifications();
  }, [repository, pushRegistration]);
}

export function useProfileActions() {
  const { t } = useTranslation('profile');
  const { crashReporter } = useAdapters();
  const { repository, pushRegistration } = useProfileServices();

  /** Resolves to whether `operation` succeeded. */
  async function reportFailure(operation: Promise<void>): Promise<boolean> {
    try {
      await operation;
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ type: 'error', message: t('saveFailed') });
      return false;
    }
  }

  return {
    loadProfile: () => repository.loadProfile(),
    syncWithServer: () => repository.syncWithServer(),
    updateProfile: (update: ProfileUpdate) => reportFailure(repository.updateProfile(update)),
    setNotificationsOn: (isOn: boolean) =>
      reportFailure(
        isOn ? pushRegistration.enableNotifications() : pushRegistration.disableNotifications(),
      ),
  };
}
