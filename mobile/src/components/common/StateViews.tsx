import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';
import type { Tint } from '@/theme';
import type { Action } from '@/types/action';
import type { PermissionStatus } from '@/types/adapters';
import type { IconName } from '@/types/icons';
import { openSettings } from '@/utils/links';

import { Button } from './Button';
import { IconBox } from './IconBox';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message?: string;
  action?: Action;
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, tint, title, message, action, children }: EmptyStateProps) {
  const isCompactLayout = useIsCompactLayout();
  useAnnouncement(message ? `${title}, ${message}` : title);
  return (
    <View style={[styles.container, isCompactLayout && styles.compactContainer]}>
      <IconBox icon={icon} tint={tint} size={88} isRound />
      <Text role="heading" variant="header" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface RetryStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: RetryStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tint="amber"
      title={t('states.errorTitle')}
      message={message ?? t('errors.unexpected')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ message, onRetry }: RetryStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

interface PermissionPromptProps extends Omit<EmptyStateProps, 'action'> {
  status: PermissionStatus;
  onRequest: () => void;
}

/** Gives the reason before the system prompt, and links to Settings after a refusal. */
export function PermissionPrompt({ status, onRequest, ...stateProps }: PermissionPromptProps) {
  const { t } = useTranslation();
  const action =
    status === 'denied'
      ? { label: t('actions.openSettings'), onPress: openSettings }
      : { label: t('actions.allow'), onPress: onRequest };
  return <EmptyState {...stateProps} action={action} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  compactContainer: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.lg },
});
