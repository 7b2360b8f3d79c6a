import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEraseProfile } from '@/hooks/profile/useProfile';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/utils/toast';

import { useSubmissionSessionContext } from './useSubmissionSession';

/** Erases everything on the phone and starts a new identity. Needs no network. */
export function useDeleteMyData() {
  const { t } = useTranslation('submissions');
  const { deviceSession, clearPublicCache, navigationRef } = useServices();
  const { erasePrivateData } = useSubmissionSessionContext();
  const eraseProfile = useEraseProfile();

  return useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      // `eraseProfile` keeps the device token for the server's part, so it precedes `clearToken`.
      // The reports are erased even if it fails.
      await eraseProfile().finally(erasePrivateData);
      await deviceSession.clearToken();
      await clearPublicCache();
    },
    onSuccess: () => {
      const message = t(onlineManager.isOnline() ? 'deleteData.done' : 'deleteData.doneOffline');
      showToast({ type: 'success', message });
    },
    onError: () => showToast({ type: 'error', message: t('deleteData.failed') }),
    // After a failure too, since the passcode that guarded the open screens may be erased.
    onSettled: () => navigationRef.reset({ index: 0, routes: [{ name: 'Home' }] }),
  });
}
