import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog, Divider, IconButton, ListRow, Sheet, TextLink } from '@/components/common';
import { CredentialsPanel } from '@/components/submissions/CredentialsPanel';
import { useCredentials } from '@/hooks/submissions/useCredentials';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';
import { removeSubmission } from '@/services/submissions/submissionData';
import type { LocalSubmission } from '@/types/submissions';
import { showSaveError } from '@/utils/saveError';

interface SubmissionMenuProps {
  submission: LocalSubmission;
}

export function SubmissionMenu({ submission }: SubmissionMenuProps) {
  const { t } = useTranslation('submissions');
  const { repository } = useSubmissionSession();
  const credentials = useCredentials(submission);
  const [overlay, setOverlay] = useState<'menu' | 'credentials' | 'removal'>();
  const closeOverlay = () => setOverlay(undefined);
  const showCredentials = () => setOverlay('credentials');

  function removeFromPhone(): void {
    closeOverlay();
    repository.commitChange((data) => removeSubmission(data, submission.id)).catch(showSaveError);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('detail.menu')}
        onPress={() => setOverlay('menu')}
      />
      <Sheet
        isVisible={overlay === 'menu' || overlay === 'credentials'}
        title={t(overlay === 'menu' ? 'detail.menu' : 'detail.credentialsTitle')}
        onClose={closeOverlay}
      >
        {overlay === 'menu' ? (
          <View>
            <ListRow
              icon="key-outline"
              title={t('detail.showCredentials')}
              onPress={showCredentials}
            />
            <Divider />
            <ListRow
              icon="cellphone-remove"
              tint="red"
              textColor="red"
              title={t('detail.remove')}
              onPress={() => setOverlay('removal')}
            />
          </View>
        ) : (
          <CredentialsPanel reference={submission.ref} pin={credentials?.pin} />
        )}
      </Sheet>
      <Dialog
        isVisible={overlay === 'removal'}
        icon="cellphone-remove"
        title={t('detail.removeTitle')}
        message={t('detail.removeMessage')}
        confirmLabel={t('detail.removeConfirm')}
        onConfirm={removeFromPhone}
        onCancel={closeOverlay}
        isDestructive
      >
        <TextLink label={t('detail.showCredentials')} onPress={showCredentials} />
      </Dialog>
    </>
  );
}
