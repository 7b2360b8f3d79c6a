import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common';
import { usePasscodeStatus } from '@/hooks/submissions/useSubmissionSession';

import { UnlockPrompt } from './UnlockPrompt';

/**
 * A `Screen` behind the passcode. Locking unmounts its title, content and open sheets, so state
 * that must survive, such as a form's values, belongs in the caller.
 */
export function GuardedScreen(props: ComponentProps<typeof Screen>) {
  const { t } = useTranslation();
  if (usePasscodeStatus() !== 'locked') return <Screen {...props} />;
  return (
    <Screen key="locked" title={t('appName')}>
      <UnlockPrompt />
    </Screen>
  );
}
