import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge, PhotoStage, Portrait, useLayoutSize } from '@/components';
import { motion, overPhoto, radius, shadow, size, space } from '@/theme';
import type { PicturePair } from './SideBySide';

/** The divider comes to rest beside the person, so that the whole garment shows. */
const RESTING = 0.24;
const SPOKEN_STEP = 0.2;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** The photo to the left of a divider that can be dragged or tapped along, the try-on to its right. */
export function BeforeAfterSlider({ before, after, label, framing }: PicturePair) {
  const { t } = useTranslation('result');
  const [{ width }, onLayout] = useLayoutSize();
  const share = useSharedValue(1);
  const [settled, setSettled] = useState<number>();

  const glideTo = (target: number, timing = motion.change) => {
    const within = clamp(target, 0, 1);
    share.set(withTiming(within, timing));
    setSettled(within);
  };
  const reveal = () => {
    if (settled === undefined) glideTo(RESTING, motion.reveal);
  };

  const drag = Gesture.Pan()
    .withTestId('result-drag')
    .activeOffsetX([-space.xs, space.xs])
    .failOffsetY([-space.md, space.md])
    .onUpdate(({ x }) => share.set(clamp(x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettled, share.get()));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.sm)
    .onEnd(({ x }) => glideTo(x / width));

  // The curtain slides one way and its picture the other: transforms alone, so no layout per frame.
  const curtain = useAnimatedStyle(() => ({
    transform: [{ translateX: (share.get() - 1) * width }],
  }));
  const still = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - share.get()) * width }],
  }));
  const divider = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));
  const beforeTag = useAnimatedStyle(() => ({ opacity: clamp(share.get() / RESTING, 0, 1) }));
  const afterTag = useAnimatedStyle(() => ({ opacity: clamp((1 - share.get()) / RESTING, 0, 1) }));
  const percent = Math.round(100 * (settled ?? 1));

  return (
    <GestureDetector gesture={Gesture.Exclusive(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS makes a view adjustable only from this prop, not from `role`.
        accessibilityRole="adjustable"
        aria-label={`${t('slider')}: ${label}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={t('sliderValue', { percent })}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          glideTo(
            percent / 100 + (nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP),
          )
        }
        testID="result-slider"
        style={styles.fill}
        onLayout={onLayout}
      >
        <PhotoStage uri={after} backdrop={before} framing={framing} onLoad={reveal}>
          <Animated.View style={[styles.curtain, curtain]}>
            <Animated.View style={[styles.fill, still]}>
              <Portrait opaque uri={before} framing={framing} />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, divider]}>
            <View testID="result-knob" style={styles.knob}>
              <ChevronsLeftRight size={22} color={overPhoto.onInk} />
            </View>
          </Animated.View>
          <Animated.View style={[styles.tag, { left: space.sm }, beforeTag]}>
            <Badge on="photo" text={t('before')} />
          </Animated.View>
          <Animated.View style={[styles.tag, { right: space.sm }, afterTag]}>
            <Badge on="photo" text={t('after')} />
          </Animated.View>
        </PhotoStage>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  curtain: { position: 'absolute', inset: 0, overflow: 'hidden' },
  tag: { position: 'absolute', top: space.sm },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overPhoto.ink,
    boxShadow: shadow.onPhoto,
  },
  knob: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: overPhoto.ink,
    boxShadow: shadow.onPhoto,
  },
});
