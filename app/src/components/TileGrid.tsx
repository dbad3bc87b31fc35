import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { margin, space } from '@/theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderScrollComponent' | 'ListEmptyComponent' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  items: readonly Item[];
  columns: number;
  renderTile: (item: Item) => ReactElement;
  testID: string;
  ref?: Ref<FlashListRef<Item>>;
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
      // A browser would also count the grid's own return to its top as a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
      {...list}
    />
  );
}

/** Text that scrolls with a grid, at the margin that text has elsewhere. */
export function GridIntro({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} style={styles.intro}>
      {children}
    </View>
  );
}

const HALF_GAP = space.xs / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: margin.pictures - HALF_GAP, paddingVertical: space.xs },
  intro: {
    gap: space.lg,
    paddingHorizontal: margin.text - margin.pictures + HALF_GAP,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  cell: { padding: HALF_GAP },
});
