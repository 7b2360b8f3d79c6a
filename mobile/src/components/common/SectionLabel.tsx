import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps) {
  return (
    <Text role="heading" variant="label" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
