import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, radius, shadow, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { useLayoutSize } from './useLayoutSize';

interface Props {
  role: 'tablist' | 'radiogroup';
  label: string;
  count: number;
  index: number;
  /** `count` controls of equal width. */
  children: ReactNode;
}

/** The sand track and sliding thumb that the tab bar and segmented controls share. */
export function SlidingTrack({ role, label, count, index, children }: Props) {
  const styles = useStyles();
  const [track, onLayout] = useLayoutSize();
  const width = track.width / count;
  const position = useSharedValue(index);
  useEffect(() => position.set(withSpring(index, motion.slide)), [index, position]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

  return (
    <FontScaleLimit area="singleLine">
      <View role={role} aria-label={label} style={styles.track} onLayout={onLayout}>
        <Animated.View style={[styles.slot, { width }, slide]}>
          <View style={styles.thumb} />
        </Animated.View>
        {children}
      </View>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles(colours => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    backgroundColor: colours.track,
    overflow: 'hidden',
  },
  slot: { position: 'absolute', top: 0, bottom: 0, padding: space.xs },
  thumb: {
    flex: 1,
    borderRadius: radius.md,
    backgroundColor: colours.thumb,
    boxShadow: shadow.thumb,
  },
}));
