import { smoothstep } from '../../geometry';
import { ripple } from '../noise';

/** Spare cloth falls in long folds; cloth that is too small pulls into short lines across. */
export function hangingFolds(across: number, dropCm: number, spareCm: number): number {
  const loose = smoothstep(0, 22, spareCm) * smoothstep(4, 30, dropCm);
  const tight = smoothstep(0, -9, spareCm);
  const falling = ripple(across * 4.2 + 9 + 0.5 * ripple(across * 2, dropCm / 16), dropCm / 55);
  const pulling = ripple(across * 1.3 + 5, dropCm / 1.5 + across * across * 1.4);
  return 0.085 * loose * falling + 0.11 * tight * pulling * (0.45 + 0.55 * Math.abs(across));
}

const getRidge = (x: number, y: number) => Math.sqrt(ripple(x, y) ** 2 + 0.04);

/** The chest catches the light, and cloth drapes from it in folds that fan out to the hips. */
export function computeChestDrape(across: number, belowChestCm: number): number {
  const sideSeed = 7 * Math.sign(across);
  const fanAngle = Math.atan2(17 * (Math.abs(across) - 0.85), belowChestCm + 12);
  const along = belowChestCm / 26 + sideSeed;
  const around = fanAngle * 10 + sideSeed;
  const slope = getRidge(around + 0.2, along) - getRidge(around - 0.2, along);
  const foldWeight = smoothstep(0.1, 0.55, Math.abs(across)) * smoothstep(-4, 10, belowChestCm);
  const form = 0.045 * smoothstep(7, -3, belowChestCm) - 0.03 * smoothstep(30, 10, belowChestCm);
  return form + 0.13 * slope * foldWeight;
}

/** Sleeves and legs crease at the elbow or knee, halfway along the limb, and bunch at its end. */
export function jointCreases(across: number, share: number, seed: number): number {
  const nearJoint = smoothstep(0.17, 0, Math.abs(share - 0.5));
  const nearEnd = smoothstep(0.15, 0, Math.abs(share - 0.95));
  const crease = ripple(across * 1.1 + seed, share * 24 + across * 1.3);
  return crease * (0.025 + 0.085 * nearJoint + 0.07 * nearEnd);
}
