import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Picture } from './Picture';
import { useLayoutSize } from './useLayoutSize';

/** A picture's size, and how far across it the person stands. */
export interface Framing {
  width: number;
  height: number;
  centreX: number;
}

/** Fills its parent's height, so the person shows from head to feet, and crops only beside them. */
export function Portrait({
  framing,
  ...picture
}: ComponentProps<typeof Picture> & { framing: Framing }) {
  const [room, onLayout] = useLayoutSize();
  const width = (room.height * framing.width) / framing.height;
  const spare = room.width - width;
  const left = spare > 0 ? spare / 2 : clamp(room.width / 2 - framing.centreX * width, spare, 0);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <View style={{ left, width, height: room.height }}>
        <Picture contentFit="cover" {...picture} />
      </View>
    </View>
  );
}
