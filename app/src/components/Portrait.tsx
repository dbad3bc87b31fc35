import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { overPhoto } from '@/theme';
import { Picture } from './Picture';
import { useLayoutSize } from './useLayoutSize';

/** A picture's size, and how far across it the person stands. */
export interface Framing {
  width: number;
  height: number;
  centreX: number;
}

interface Props extends ComponentProps<typeof Picture> {
  framing: Framing;
  /** Backs the picture with a solid colour, for a reference photo that may be transparent. */
  opaque?: boolean;
}

/** Fills its parent's height, so the person shows from head to feet, and crops only beside them. */
export function Portrait({ framing, opaque, ...picture }: Props) {
  const [room, onLayout] = useLayoutSize();
  const width = (room.height * framing.width) / framing.height;
  const spare = room.width - width;
  const left = spare > 0 ? spare / 2 : clamp(room.width / 2 - framing.centreX * width, spare, 0);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <View style={[{ left, width, height: room.height }, opaque && styles.backing]}>
        <Picture contentFit="cover" {...picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ backing: { backgroundColor: overPhoto.backing } });
