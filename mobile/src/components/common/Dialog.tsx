import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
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
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  if (!isVisible) return null;

  function cancelUnlessLoading() {
    if (!isLoading) onCancel();
  }

  // The header's height balances the overlay's top bar, which centres the panel.
  const marginBottom = insets.bottom + (isShortScreen ? spacing.md : sizes.header);

  return (
    <Overlay
      label={title}
      alignment="center"
      onClose={cancelUnlessLoading}
      panelStyle={[styles.panel, { marginBottom }]}
    >
      <ScrollView
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {icon && !isShortScreen && (
          <IconBox icon={icon} tint={isDestructive ? 'red' : 'blue'} size={52} isRound />
        )}
        <Text role="heading" variant="header">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        {children}
      </ScrollView>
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: GUTTER, borderRadius: radius.sheet },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
