import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '@/theme';

import { ModalLayer } from './ModalLayer';
import { PrivacyCover } from './PrivacyCover';
import { QuickExitButton } from './QuickExitButton';

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ENTRANCE_OFFSET = 32;

/** The frame of `Sheet` and `Dialog`. It closes without animation, so Quick exit is immediate. */
export function Overlay({ label, alignment, onClose, panelStyle, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView
        testID="overlay"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={styles.scrim}
      >
        <View style={[styles.topBar, { marginTop: insets.top }]}>
          <QuickExitButton />
        </View>
        <View style={[styles.body, { justifyContent: alignment }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.panel, panelStyle, entranceStyle]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  topBar: {
    minHeight: sizes.header,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.md,
  },
  body: { flex: 1, paddingTop: spacing.xs },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card },
}));
