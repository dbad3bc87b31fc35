import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Row } from './Stack';

/** A few tiles, three to a row, in a column that scrolls as a whole. */
export function TileRows({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={styles.rows}>
      {Children.map(children, tile => (tile ? <View style={styles.cell}>{tile}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  rows: { margin: -space.xs / 2 },
  cell: { width: '33.33%', padding: space.xs / 2 },
});
