import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { margin, space } from '@/theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderScrollComponent' | 'ListEmptyComponent'
> {
  items: readonly Item[];
  columns: number;
  renderTile: (item: Item) => ReactElement;
  testID: string;
}

export function TileGrid<Item extends { id: string }>(props: Props<Item>) {
  const { items, columns, renderTile, ...list } = props;
  return (
    <FlashList
      data={items}
      numColumns={columns}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      // New tiles arrive at the top, and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      {...list}
    />
  );
}

const HALF_GAP = space.xs / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: margin.pictures - HALF_GAP, paddingVertical: space.xs },
  cell: { padding: HALF_GAP },
});
