import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` hold a virtualised list. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
  isFullHeight,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Overlay
      label={title}
      alignment="flex-end"
      onClose={onClose}
      panelStyle={[styles.panel, isFullHeight && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="header" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrinkable]}>{children}</View>
      )}
      {footer && <View style={styles.content}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
