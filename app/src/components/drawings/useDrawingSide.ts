import { useWindowDimensions } from 'react-native';

const SHORT_PHONE = 700;
const SMALL_SIDE = 88;

/** Shrinks a square drawing on a short phone, so that the buttons below it stay in view. */
export function useDrawingSide(side: number): number {
  return useWindowDimensions().height < SHORT_PHONE ? Math.min(side, SMALL_SIDE) : side;
}
