import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
});
