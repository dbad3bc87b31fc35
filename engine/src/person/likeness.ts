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
 * How alike two packed pixels are. It falls as the inverse square of their difference, so the
 * nearer of two colours wins by the same margin on a faint edge as on a bold one.
 */
export function likeness(a: number, b: number): number {
  const green = ((a >> 8) & 255) - ((b >> 8) & 255);
  const red = (a & 255) - (b & 255) - green;
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255) - green;
  return NOISE / (NOISE + green * green + HUE_WEIGHT * (red * red + blue * blue));
}
