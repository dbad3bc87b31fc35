// The few landmarks that tell skin from plastic, as light caught (+) or lost (−).
const bump = (value: number, centre: number, spread: number) =>
  Math.exp(-(((value - centre) / spread) ** 2));

/** `outward` runs from −1 on the limb's inner edge to 1 on its outer; `share` runs down it. */
export type LimbRelief = (outward: number, share: number) => number;

export const armRelief: LimbRelief = (outward, share) => {
  const deltoid = 0.07 * bump(share, 0.04, 0.09) * bump(outward, 0.2, 0.6);
  const underDeltoid = -0.045 * bump(share, 0.19 + 0.05 * outward, 0.045);
  const biceps = 0.04 * bump(share, 0.32, 0.1) * bump(outward, -0.1, 0.45);
  const elbow = -0.08 * bump(share, 0.5 - 0.02 * outward, 0.03) * bump(outward, -0.3, 0.6);
  const forearm = 0.045 * bump(share, 0.65, 0.12) * bump(outward, 0.2, 0.4);
  return deltoid + underDeltoid + biceps + elbow + forearm - 0.06 * bump(outward, -1, 0.6);
};

export const legRelief: LimbRelief = (outward, share) => {
  const thigh = 0.07 * bump(share, 0.3, 0.13) * bump(outward, 0.1, 0.45);
  const kneecap = 0.19 * bump(share, 0.487, 0.028) * bump(outward, 0.05, 0.36);
  const aroundKnee = -0.16 * bump(share, 0.5, 0.06) * bump(outward, -0.15, 0.9);
  const underKnee = -0.1 * bump(share, 0.545 - 0.03 * outward ** 2, 0.014) * bump(outward, 0, 0.6);
  const shin = 0.09 * bump(share, 0.73, 0.16) * bump(outward, -0.05, 0.24);
  return thigh + kneecap + aroundKnee + underKnee + shin - 0.08 * bump(outward, -1, 0.6);
};

/** In cm from the middle of the chest, and below the chin and the notch between the collarbones. */
export function chestRelief(aside: number, belowChin: number, belowNotch: number): number {
  const underJaw =
    -0.24 * bump(Math.max(0, belowChin + 0.09 * aside ** 2), 0, 2.6) * bump(aside, 0, 8);
  const belowBone = belowNotch + 0.14 * aside;
  const alongBone = bump(aside, 7, 5.5);
  const collarbone =
    (0.09 * bump(belowBone, 0.3, 0.8) - 0.12 * bump(belowBone, -1.3, 1)) * alongBone;
  const notch = -0.09 * bump(aside, 0, 1.3) * bump(belowNotch, -0.9, 1.3);
  const tendon = 0.035 * bump(aside, 1.5 - 0.4 * belowNotch, 0.9) * bump(belowNotch, -3.5, 3);
  return underJaw + collarbone + notch + tendon + 0.09 * bump(belowNotch, 5, 7) * bump(aside, 5, 9);
}
