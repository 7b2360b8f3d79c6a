import type { ComponentType, ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen, SkeletonList } from '@/components/common';
import { useSubmissionSession } from '@/hooks/submissions/useSubmissionSession';

import { DeleteMyDataDialog } from './DeleteMyDataDialog';

/** Mounts a screen only once private storage has been read. */
export function withLoadedSession<Props extends object>(Component: ComponentType<Props>) {
  return function LoadedSessionScreen(props: Props) {
    return (
      <SessionGate>
        <Component {...props} />
      </SessionGate>
    );
  };
}

interface SessionGateProps {
  children: ReactNode;
}

function SessionGate({ children }: SessionGateProps) {
  const { t } = useTranslation(['submissions', 'common']);
  const session = useSubmissionSession();
  const { loadStatus } = useStore(session.store);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  if (loadStatus === 'ready') return children;

  return (
    <Screen title={t('common:appName')}>
      {loadStatus === 'loading' ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="lock-alert-outline"
          tint="amber"
          title={t('storage.title')}
          message={t('storage.message')}
          action={{ label: t('common:actions.retry'), onPress: () => void session.openSession() }}
        >
          <Button
            label={t('deleteData.action')}
            variant="text"
            onPress={() => setIsDeleteDialogVisible(true)}
            isCompact
          />
        </EmptyState>
      )}
      <DeleteMyDataDialog
        isVisible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </Screen>
  );
}
