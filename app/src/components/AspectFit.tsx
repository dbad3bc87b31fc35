import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Size, useLayoutSize } from './useLayoutSize';

interface Props {
  /** Width over height. */
  aspect: number;
  children: (size: Size) => ReactNode;
}

/** Centres the largest box of the given proportions in the room available. */
export function AspectFit({ aspect, children }: Props) {
  const [room, onLayout] = useLayoutSize();
  const width = Math.min(room.width, room.height * aspect);
  const size = { width, height: width / aspect };
  return (
    <View style={styles.room} onLayout={onLayout}>
      {width > 0 && <View style={[styles.box, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
