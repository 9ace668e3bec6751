import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';

const MIN_SPLIT_WIDTH = 1280;

/** Two columns of cards in a wide window. In a narrow one, `side` is above `main`. */
export function SplitColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  if (width < MIN_SPLIT_WIDTH) {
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
