import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { motion, overPhoto } from '@/theme';
import { useLayoutSize } from './useLayoutSize';

/** A row of stitches that travels over a picture while it is being worked on. */
export function Sweep() {
  const [{ width, height }, onLayout] = useLayoutSize();
  const share = useSharedValue(0.1);
  useEffect(() => share.set(withRepeat(withTiming(0.9, motion.sweep), -1, true)), [share]);
  const travel = useAnimatedStyle(() => ({ transform: [{ translateY: share.get() * height }] }));

  return (
    <View aria-hidden style={styles.tint} onLayout={onLayout}>
      <Animated.View style={travel}>
        <Svg width={width} height={4}>
          <Line
            x2={width}
            y1={2}
            y2={2}
            stroke={overPhoto.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="8 9"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, backgroundColor: overPhoto.tint },
});
