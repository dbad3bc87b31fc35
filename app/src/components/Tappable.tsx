import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** What every control must have. */
export interface ControlProps {
  /** Spoken by screen readers, and shown where the control has text. */
  label: string;
  testID: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends ControlProps, Omit<PressableProps, keyof ControlProps> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, style, disabled, onPress, ...rest }: Props) {
  const pressed = useSharedValue(0);
  const opacity = disabled && !rest['aria-busy'] ? 0.45 : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: opacity * (1 - 0.2 * pressed.get()),
    transform: [{ scale: 1 - 0.03 * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressed.set(withTiming(1, motion.press))}
      onPressOut={() => pressed.set(withTiming(0, motion.press))}
      style={[style, feedback]}
      {...rest}
    />
  );
}
