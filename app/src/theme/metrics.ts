import { Easing, ReduceMotion } from 'react-native-reanimated';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const margin = { pictures: 12, text: 20 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const size = { touch: 44, field: 54, button: 56, header: 60 } as const;

export const TILE_ASPECT = 3 / 4;

export const shadow = {
  thumb: '0 1px 3px rgba(29, 38, 70, 0.12)',
  raised: '0 3px 16px rgba(94, 74, 40, 0.14)',
  onPhoto: '0 1px 4px rgba(0, 0, 0, 0.4)',
  overlay: '0 8px 40px rgba(0, 0, 0, 0.2)',
} as const;

const reduceMotion = ReduceMotion.System;

export const motion = {
  press: { duration: 120, easing: Easing.bezier(0.2, 0, 0, 1), reduceMotion },
  change: { duration: 250, easing: Easing.bezier(0.2, 0, 0, 1), reduceMotion },
  sheet: { duration: 350, easing: Easing.bezier(0, 0, 0, 1), reduceMotion },
  reveal: { duration: 900, easing: Easing.bezier(0.4, 0, 0.1, 1), reduceMotion },
  sweep: { duration: 1400, easing: Easing.bezier(0.4, 0, 0.6, 1), reduceMotion },
  slide: { stiffness: 320, damping: 26, mass: 1, reduceMotion },
};
