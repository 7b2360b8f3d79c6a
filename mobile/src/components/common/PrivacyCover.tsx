import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsForeground } from '@/hooks/useIsForeground';
import { createStyles } from '@/theme';

export const PrivateScreenContext = createContext(false);

/**
 * Blanks a private screen while the app is not in the foreground. The native protection on iOS is a
 * blur, which lets colours through and does not cover modals.
 */
export function PrivacyCover() {
  const styles = useStyles();
  const isPrivateScreen = useContext(PrivateScreenContext);
  const isForeground = useIsForeground();
  if (!isPrivateScreen || isForeground) return null;
  return <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]} />;
}

const useStyles = createStyles(({ colors }) => ({
  cover: { backgroundColor: colors.background },
}));
