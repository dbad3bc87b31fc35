import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Size, useLayoutSize } from './useLayoutSize';

interface Props {
  /** Width over height. */
  aspect: number;
  testID: string;
  children: (size: Size) => ReactNode;
}

export function fitWithin(room: Size, aspect: number): Size {
  const width = Math.min(room.width, room.height * aspect);
  return { width, height: width / aspect };
}

/** Centres the largest box of the given proportions in the room available. */
export function AspectFit({ aspect, testID, children }: Props) {
  const [room, onLayout] = useLayoutSize();
  const size = fitWithin(room, aspect);
  return (
    <View testID={testID} style={styles.room} onLayout={onLayout}>
      {size.width > 0 && <View style={[styles.box, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
