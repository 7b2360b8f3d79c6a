import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, GUTTER, spacing } from '@/theme';

import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface ScreenProps {
  /** Omit for a screen without a title bar and Back button. */
  title?: string;
  headerAction?: ReactNode;
  /** Full-width content fixed under the header. */
  banner?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a virtualised list or a map; `children` then fill the screen without padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView | null>;
  children: ReactNode;
}

export function Screen({
  title,
  headerAction,
  banner,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerBar = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {footer}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader title={title} action={headerAction} />
      {banner}
      {isScrollable ? (
        <>
          <ScrollBody
            footerHeight={footer ? footerHeight : 0}
            onRefresh={onRefresh}
            scrollRef={scrollRef}
          >
            {children}
          </ScrollBody>
          <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.body}
        >
          <View style={styles.body}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
