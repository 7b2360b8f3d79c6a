import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import type { ReactNode, Ref, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { GUTTER, spacing } from '@/theme';

type ScrollIntoView = (target: RefObject<View | null>) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

interface ScrollBodyProps {
  children: ReactNode;
  /** 0 when the screen has no footer. */
  footerHeight: number;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView | null>;
}

/** Keeps a focused field's hint or error visible above the keyboard. */
const KEYBOARD_CLEARANCE = 48;

/** The `contentContainerStyle` of a list that reaches the bottom of the screen. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { ...styles.content, paddingBottom: insets.bottom + spacing.xxl };
}

export function ScrollBody({ children, footerHeight, onRefresh, scrollRef }: ScrollBodyProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scrollViewRef.current);

  const scrollIntoView = useCallback<ScrollIntoView>((target) => {
    if (!contentRef.current) return;
    target.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={footerHeight > 0 ? styles.content : listContentStyle}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
