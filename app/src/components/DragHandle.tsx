import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { overPhoto, radius, shadow, size } from '@/theme';
import { Tappable } from './Tappable';

export interface Spot {
  x: number;
  y: number;
}

interface Props {
  label: string;
  testID: string;
  /** In points from the parent's corner. */
  at: Spot;
  selected: boolean;
  onSelect: () => void;
  onMove: (to: Spot) => void;
}

export function DragHandle({ label, testID, at, selected, onSelect, onMove }: Props) {
  // From the finger to the handle, on the screen: the handle's own frame moves with the drag.
  const grip = useSharedValue({ x: 0, y: 0 });
  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .runOnJS(true)
    .minDistance(2)
    .onBegin(({ absoluteX, absoluteY }) => {
      grip.set({ x: at.x - absoluteX, y: at.y - absoluteY });
      onSelect();
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      onMove({ x: absoluteX + grip.get().x, y: absoluteY + grip.get().y });
    });

  return (
    <GestureDetector gesture={drag}>
      <View style={[styles.place, { left: at.x - size.touch / 2, top: at.y - size.touch / 2 }]}>
        <Tappable
          role="radio"
          aria-checked={selected}
          label={label}
          testID={testID}
          style={styles.target}
          onPress={onSelect}
        >
          <View style={[styles.dot, selected && styles.selected]} />
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: overPhoto.ink,
    backgroundColor: overPhoto.thread,
    boxShadow: shadow.onPhoto,
  },
  selected: { width: 30, height: 30, borderWidth: 8 },
});
