import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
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
  if (Platform.OS === 'ios') {
    return (
      <Portal>
        <View aria-modal style={StyleSheet.absoluteFill}>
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
