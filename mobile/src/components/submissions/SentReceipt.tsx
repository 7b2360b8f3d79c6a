import { useTranslation } from 'react-i18next';

import { Button, Card, ListGroup, SwitchRow } from '@/components/common';
import { GuardedScreen } from '@/components/passcode/GuardedScreen';
import { useCredentials } from '@/hooks/submissions/useCredentials';
import { useMarkAsSeen } from '@/hooks/submissions/useMarkAsSeen';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { useIsNarrowLayout } from '@/hooks/useIsCompactLayout';
import { addSubmission, removeSubmission } from '@/services/submissions/submissionData';
import type { LocalSubmission } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

import { CredentialsPanel } from './CredentialsPanel';
import { OutcomeHeader } from './OutcomeHeader';

interface SentReceiptProps {
  submission: LocalSubmission;
  isKept: boolean;
  onOpenList: () => void;
  onClose: () => void;
}

export function SentReceipt({ submission, isKept, onOpenList, onClose }: SentReceiptProps) {
  const { id, kind } = submission;
  const { t } = useTranslation(['submissions', 'common']);
  const { repository } = useSubmissionSession();
  const isNarrowLayout = useIsNarrowLayout();
  const credentials = useCredentials(submission);
  useMarkAsSeen(submission, 'hasSeenReceipt', true);

  // Switching off erases at once, so that Quick exit or a killed app cannot leave the report
  // behind. Switching on again restores it from this screen's memory.
  function setKept(shouldKeep: boolean): void {
    if (!credentials) return;
    const change = shouldKeep
      ? repository.commitChange(
          (data) => addSubmission(data, { ...submission, photoFileNames: {} }),
          {
            credentialsById: { [id]: credentials },
          },
        )
      : repository.commitChange((data) => removeSubmission(data, id));
    change.catch(showSaveError);
  }

  return (
    <GuardedScreen
      footer={
        <Button
          label={t(isKept ? 'receipt.openList' : 'common:actions.done')}
          onPress={isKept ? onOpenList : onClose}
        />
      }
    >
      <OutcomeHeader
        icon="check-bold"
        tint="green"
        title={t(`receipt.title.${kind}`)}
        message={t(
          submission.isAnonymous ? 'receipt.anonymousMessage' : `receipt.namedMessage.${kind}`,
        )}
      />
      <Card isFeature>
        <CredentialsPanel reference={submission.ref} pin={credentials?.pin} />
      </Card>
      <ListGroup>
        <SwitchRow
          icon={isNarrowLayout ? undefined : 'cellphone-lock'}
          tint="grey"
          title={t('receipt.keep')}
          subtitle={t(isKept ? 'receipt.keepHint' : 'receipt.removedHint')}
          value={isKept}
          onChange={setKept}
        />
      </ListGroup>
    </GuardedScreen>
  );
}
