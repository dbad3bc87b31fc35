import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { fitWithin, IconButton, Picture, Row, useLayoutSize } from '@/components';
import { motion, space } from '@/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_FACTOR = 1.6;

interface Props {
  uri: string | undefined;
  label: string;
  aspect: number;
}

/** A picture to pinch, drag and double-tap, with buttons that do the same. */
export function Zoomable({ uri, label, aspect }: Props) {
  const { t } = useTranslation('result');
  const [room, onLayout] = useLayoutSize();
  const picture = fitWithin(room, aspect);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const bounded = (scale: number, x: number, y: number) => {
    'worklet';
    const spareX = Math.max(0, picture.width * scale - room.width) / 2;
    const spareY = Math.max(0, picture.height * scale - room.height) / 2;
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };
  /** The view after zooming about a point of the screen, which stays where it is. */
  const zoomed = (factor: number, atX: number, atY: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    const grown = clamp(scale * factor, 1, MAX_SCALE) / scale;
    const shiftX = (atX - room.width / 2) * (1 - grown);
    const shiftY = (atY - room.height / 2) * (1 - grown);
    return bounded(scale * grown, x * grown + shiftX, y * grown + shiftY);
  };
  const zoomOnCentre = (factor: number) =>
    view.set(withTiming(zoomed(factor, room.width / 2, room.height / 2), motion.change));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    view.set(zoomed(scaleChange, focalX, focalY)),
  );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(bounded(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(space.xl)
    .onEnd(({ x, y }) => {
      const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      view.set(withTiming(zoomed(factor, x, y), motion.change));
    });
  const transformed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View style={styles.room} onLayout={onLayout}>
          <Animated.View testID="zoom-picture" style={[StyleSheet.absoluteFill, transformed]}>
            <Picture uri={uri} label={label} contentFit="contain" allowDownscaling={false} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="sm" justify="center" style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label={t('zoomOut')}
          testID="zoom-out"
          onPress={() => zoomOnCentre(1 / BUTTON_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('zoomIn')}
          testID="zoom-in"
          onPress={() => zoomOnCentre(BUTTON_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  buttons: { padding: space.md },
});
