import { useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface ModalLayerProps {
  label: string;
  /** Called by Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` above the screen for as long as it is mounted.
 *
 * On iOS, unmounting a `Modal` that presents another modal or the photo picker dismisses only that
 * child, and leaves a snapshot that blocks the app. Quick exit and the passcode unmount a sheet at
 * any time, so iOS uses the screen's portal instead.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps) {
  const portalViewRef = useRef<View>(null);

  // Unlike a native modal, a portal does not take VoiceOver's focus by itself.
  function moveAccessibilityFocus() {
    const view = portalViewRef.current;
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }

  if (Platform.OS === 'ios') {
    return (
      <Portal>
        <View
          ref={portalViewRef}
          aria-modal
          onLayout={moveAccessibilityFocus}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </Portal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
