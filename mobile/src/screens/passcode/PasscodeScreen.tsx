import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { PasscodePad } from '@/components/passcode/PasscodePad';
import { usePasscodeStatus, useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { PASSCODE_LENGTH } from '@/services/passcode/PasscodeLock';
import { showSaveError } from '@/utils/saveError';

export function PasscodeScreen() {
  const { t } = useTranslation('passcode');
  return (
    <GuardedScreen title={t('title')}>
      <PasscodeSettings />
    </GuardedScreen>
  );
}

function PasscodeSettings() {
  const { t } = useTranslation('passcode');
  const { passcodeLock } = useSubmissionSession();
  const isEnabled = usePasscodeStatus() !== 'disabled';
  const [isChoosing, setIsChoosing] = useState(false);

  async function savePasscode(passcode: string): Promise<void> {
    await passcodeLock.setPasscode(passcode);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <NewPasscodePrompt onConfirm={(passcode) => savePasscode(passcode).catch(showSaveError)} />
    );
  }
  return (
    <>
      <EmptyState
        icon={isEnabled ? 'lock-check-outline' : 'lock-outline'}
        tint={isEnabled ? 'green' : 'blue'}
        title={t(isEnabled ? 'onTitle' : 'offTitle')}
        message={t(isEnabled ? 'onMessage' : 'offMessage')}
      />
      <Banner tint="amber" icon="alert-outline" message={t('warning')} />
      <Button label={t(isEnabled ? 'change' : 'set')} onPress={() => setIsChoosing(true)} />
      {isEnabled && (
        <Button
          label={t('remove')}
          variant="text"
          onPress={() => passcodeLock.removePasscode().catch(showSaveError)}
          isCompact
        />
      )}
    </>
  );
}

interface NewPasscodePromptProps {
  onConfirm: (passcode: string) => void;
}

function NewPasscodePrompt({ onConfirm }: NewPasscodePromptProps) {
  const { t } = useTranslation('passcode');
  const [firstEntry, setFirstEntry] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  function checkSecondEntry(passcode: string): void {
    if (passcode === firstEntry) return onConfirm(passcode);
    setFirstEntry(undefined);
    setHasMismatch(true);
  }

  if (firstEntry) {
    return (
      <PasscodePad
        title={t('confirmTitle')}
        hint={t('confirmHint')}
        onComplete={checkSecondEntry}
      />
    );
  }
  return (
    <PasscodePad
      title={t('chooseTitle')}
      hint={t('chooseHint', { length: PASSCODE_LENGTH })}
      error={hasMismatch ? t('mismatch') : undefined}
      onComplete={setFirstEntry}
    />
  );
}
