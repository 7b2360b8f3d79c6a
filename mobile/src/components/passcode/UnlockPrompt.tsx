import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common';
import { DeleteMyDataDialog } from '@/components/submissions/DeleteMyDataDialog';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { showSaveError } from '@/utils/saveError';

import { PasscodePad } from './PasscodePad';

export function UnlockPrompt() {
  const { t } = useTranslation('passcode');
  const { passcodeLock } = useSubmissionSession();
  const { blockedUntil } = useStore(passcodeLock.store);
  const remainingSeconds = useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((blockedUntil - performance.now()) / 1000)),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [isResetDialogVisible, setIsResetDialogVisible] = useState(false);
  const isBlocked = remainingSeconds > 0;
  const wrongPasscodeError = hasFailed ? t('wrong') : undefined;

  function submitPasscode(passcode: string): void {
    setHasFailed(false);
    passcodeLock
      .unlockAccess(passcode)
      .then((isAccepted) => setHasFailed(!isAccepted), showSaveError);
  }

  return (
    <>
      <PasscodePad
        title={
          isBlocked ? t('countdown', { time: formatDuration(remainingSeconds) }) : t('unlockTitle')
        }
        hint={t('unlockHint')}
        error={isBlocked ? t('blocked') : wrongPasscodeError}
        isDisabled={isBlocked}
        onComplete={submitPasscode}
      />
      <Button
        label={t('forgot')}
        variant="text"
        onPress={() => setIsResetDialogVisible(true)}
        isCompact
      />
      <DeleteMyDataDialog
        isVisible={isResetDialogVisible}
        title={t('resetTitle')}
        onClose={() => setIsResetDialogVisible(false)}
      />
    </>
  );
}

function subscribeToSeconds(onTick: () => void): () => void {
  const interval = setInterval(onTick, 1000);
  return () => clearInterval(interval);
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
