import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, radius, sizes, spacing } from '@/theme';
import type { IconName } from '@/types/icons';

import { Button } from './Button';
import { IconBox } from './IconBox';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  if (!isVisible) return null;

  function cancelUnlessLoading() {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay
      label={title}
      alignment="center"
      onClose={cancelUnlessLoading}
      panelStyle={styles.panel}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {icon && <IconBox icon={icon} tint={isDestructive ? 'red' : 'blue'} size={52} isRound />}
        <Text role="heading" variant="header">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            isLoading={isLoading}
          />
          <Button
            label={t('actions.cancel')}
            variant="text"
            onPress={onCancel}
            isDisabled={isLoading}
            isCompact
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: GUTTER, marginBottom: sizes.header, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
