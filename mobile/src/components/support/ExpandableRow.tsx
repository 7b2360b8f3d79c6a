import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common';
import { spacing } from '@/theme';

interface ExpandableRowProps {
  title: string;
  children: ReactNode;
}

export function ExpandableRow({ title, children }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 2 },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
});
