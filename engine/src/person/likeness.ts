import { Region } from './reading';

/** By region. Cloth wins close calls, since a rim of the old garment shows in a try-on. */
export const CLAIMS = Float32Array.from(Object.values(Region), region =>
  region === Region.upper || region === Region.lower ? 2.2 : 1,
);

/** Differences below this are the camera's noise. */
const NOISE = 60;
/** A shadow changes brightness and leaves hue, so hue counts for more. */
const HUE_WEIGHT = 5;

/**
 * How alike two RGBA pixels are, given their byte offsets. It falls as the inverse square of their
 * difference, so the nearer of two colours wins by the same margin on a faint edge as on a bold one.
 */
export function likeness(a: Uint8ClampedArray, i: number, b: Uint8ClampedArray, j: number): number {
  const green = a[i + 1] - b[j + 1];
  const red = a[i] - b[j] - green;
  const blue = a[i + 2] - b[j + 2] - green;
  return NOISE / (NOISE + green * green + HUE_WEIGHT * (red * red + blue * blue));
}
