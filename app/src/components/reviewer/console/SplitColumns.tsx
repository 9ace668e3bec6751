import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { useHasTwoColumns } from './use-console';

/** Two columns of cards in a wide window. In a narrow one, `side` is above `main`. */
export function SplitColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  if (!useHasTwoColumns()) {
    return (
      <Column gap="card">
        {side}
        {main}
      </Column>
    );
  }
  return (
    <Row gap="card" align="flex-start">
      <Column gap="card" style={styles.main}>
        {main}
      </Column>
      <Column gap="card" style={styles.side}>
        {side}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 9 }, side: { flex: 8 } });
