import { clamp, curveThrough, middleOf, SIDES, type Knot, type Path, type Side } from '../geometry';
import { torsoLength, type Pose } from '../pose/pose';
import { blankMask, type Mask, type Size } from '../raster';

export const SKELETON_PLANES = 5;

export const armOf = (pose: Pose, side: Side): Path =>
  [pose.shoulder, pose.elbow, pose.wrist, pose.knuckles].map(joints => joints[side]);

/** Arms, legs, torso and head as soft strokes, and how far down the body each row lies. */
export function skeletonPlanes(size: Size, pose: Pose): Mask[] {
  const { eye, mouth, shoulder, hip, knee, ankle, toe } = pose;
  const draw = (paths: Path[], reach: number) => strokes(size, paths, reach * torsoLength(pose));
  const arms = SIDES.map(side => armOf(pose, side));
  const legs = SIDES.map(side => [hip[side], knee[side], ankle[side], toe[side]]);
  return [
    draw(arms, 0.16),
    draw(legs, 0.2),
    draw([[shoulder.left, shoulder.right, hip.right, hip.left, shoulder.left]], 0.16),
    draw([[middleOf(eye), middleOf(mouth)]], 0.3),
    levels(size, pose),
  ];
}

/** 255 on the paths, fading to 0 at `reach` from them. */
export function strokes(size: Size, paths: readonly Path[], reach: number): Mask {
  const plane = blankMask(size);
  const span = (a: number, b: number, limit: number) => [
    Math.max(0, Math.ceil(Math.min(a, b) - reach)),
    Math.min(limit - 1, Math.max(a, b) + reach),
  ];
  for (const [from, to] of paths.flatMap(path => path.slice(1).map((to, i) => [path[i], to]))) {
    const [left, right] = span(from.x, to.x, size.width);
    const [top, bottom] = span(from.y, to.y, size.height);
    const [runX, runY] = [to.x - from.x, to.y - from.y];
    const squared = runX * runX + runY * runY || 1;
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const along = clamp(((x - from.x) * runX + (y - from.y) * runY) / squared, 0, 1);
        const away = Math.sqrt((x - from.x - along * runX) ** 2 + (y - from.y - along * runY) ** 2);
        const value = 255 * (1 - away / reach);
        if (value > plane.data[y * size.width + x]) plane.data[y * size.width + x] = value;
      }
    }
  }
  return plane;
}

function levels(size: Size, pose: Pose): Mask {
  const margin = torsoLength(pose) * 0.4;
  const knots: Knot[] = [[middleOf(pose.eye).y - margin, 0]];
  const marks = [
    [middleOf(pose.shoulder).y, 60],
    [middleOf(pose.hip).y, 140],
    [middleOf(pose.knee).y, 180],
    [middleOf(pose.ankle).y, 225],
    [middleOf(pose.ankle).y + margin, 255],
  ];
  for (const [y, level] of marks) knots.push([Math.max(y, knots[knots.length - 1][0] + 1), level]);
  const levelAt = curveThrough(knots);
  const plane = blankMask(size);
  for (let y = 0; y < size.height; y++) {
    plane.data.fill(levelAt(y), y * size.width, (y + 1) * size.width);
  }
  return plane;
}
