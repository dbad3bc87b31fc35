import type { Decision } from '@hemline/domain';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Row, Text } from '@/components';
import { motion, overPhoto, radius, space, themedStyles } from '@/theme';

/** How far a swipe must go to count, as a share of the screen's width. */
const COMMITTING_SHARE = 0.3;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const SLOP = 12;
const NEIGHBOUR_SCALE = 0.92;

const STAMPS = {
  kept: { icon: Heart, colour: 'positive', direction: -1, veil: overPhoto.tint },
  discarded: { icon: X, colour: 'danger', direction: 1, veil: overPhoto.scrim },
} as const;

interface Props {
  current: boolean;
  decision: Decision | undefined;
  onDecide: (decision: Decision) => void;
  children: ReactNode;
}

/** Swiped up it is kept, and down it is discarded. Sideways is left to the pager. */
export function SwipeCard({ current, decision, onDecide, children }: Props) {
  const reach = useWindowDimensions().width * COMMITTING_SHARE;
  // In reaches, so that a swipe counts from 1.
  const pull = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId(current ? 'morning-swipe' : 'morning-neighbour-swipe')
    .activeOffsetY([-SLOP, SLOP])
    .failOffsetX([-SLOP, SLOP])
    .onUpdate(({ translationY }) => pull.set(translationY / reach))
    .onEnd(({ translationY, velocityY }, completed) => {
      const landing = translationY + velocityY * FLICK_SECONDS;
      if (completed && Math.abs(landing) >= reach)
        scheduleOnRN(onDecide, landing < 0 ? 'kept' : 'discarded');
    })
    .onFinalize(() => pull.set(withSpring(0, motion.slide)));

  const pose = useAnimatedStyle(() => ({
    transform: [
      { translateY: pull.get() * reach },
      { scale: withTiming(current ? 1 : NEIGHBOUR_SCALE, motion.change) },
    ],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-x">
      <Animated.View testID={current ? 'morning-card' : undefined} style={[{ flex: 1 }, pose]}>
        {children}
        <Stamp kind="kept" pull={pull} decided={decision === 'kept'} />
        <Stamp kind="discarded" pull={pull} decided={decision === 'discarded'} />
      </Animated.View>
    </GestureDetector>
  );
}

function Stamp({
  kind,
  pull,
  decided,
}: {
  kind: Decision;
  pull: SharedValue<number>;
  decided: boolean;
}) {
  const { t } = useTranslation('batch');
  const styles = useStyles();
  const { icon, colour, direction, veil } = STAMPS[kind];
  const fade = useAnimatedStyle(() => ({
    opacity: clamp(Number(decided) + direction * pull.get(), 0, 1),
  }));
  return (
    <Animated.View aria-hidden={!decided} style={[styles.veil, { backgroundColor: veil }, fade]}>
      <Row gap="sm" style={styles.stamp} testID={decided ? `morning-${kind}` : undefined}>
        <Icon glyph={icon} size={20} colour={colour} />
        <Text preset="strong" colour={colour}>
          {t(`morning.${kind}`)}
        </Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = themedStyles(colours => ({
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  stamp: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.raised,
  },
}));
