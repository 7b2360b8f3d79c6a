import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
