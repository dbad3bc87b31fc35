import { sigmoid } from '../geometry';

// A tilted camera enlarges one end of a standing body. A tilt here is how far that moves every
// level, in log odds: zero for an upright camera, and negative for one that looks down.

const logit = (share: number) => Math.log(share / (1 - share));

/** The tilt that would show `level` at the share `seen` of the way from the floor to the crown. */
export const tiltShowing = (level: number, seen: number): number => logit(seen) - logit(level);

export const levelSeen = (level: number, tilt: number): number => sigmoid(logit(level) + tilt);

/** How much the tilt enlarges widths at a level. */
export const enlargement = (level: number, tilt: number): number =>
  Math.exp(tilt / 2) / (1 + level * Math.expm1(tilt));
