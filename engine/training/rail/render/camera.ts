// The rail runs along the world's x axis, through the origin.
import { mat4, vec3 } from 'gl-matrix';
import type { Size } from '../../../src/raster';
import type { Dice } from '../../common/dice';

export interface Camera {
  fromWorld: mat4;
  /** To the point that it looks at, in centimetres. */
  distance: number;
  /** In the scene's pixels. */
  focalLength: number;
  /** 0 where it is square to the rail. */
  yaw: number;
}

/** The radius of a garment around its hook, in centimetres. */
const GARMENT_RADIUS = 30;

export function generateCamera({ height }: Size, dice: Dice): Camera {
  const pixelsPerCm = 0.8 * 15 ** ((dice.roll() + dice.roll()) / 2);
  const distance = Math.max(55, dice.within(220, 700) / pixelsPerCm);
  const isAlongRail = dice.chance(pixelsPerCm > 3.5 ? 0.55 : 0.2);
  const yaw = isAlongRail ? dice.pick([-1, 1]) * dice.within(0.5, 1.25) : dice.around(0.55);
  const viewHeight = height / pixelsPerCm;
  const targetY = dice.chance(0.75)
    ? Math.min(viewHeight * dice.within(0.15, 0.5), dice.within(30, 90))
    : dice.within(25, 70);

  const fromWorld = mat4.fromTranslation(mat4.create(), [0, 0, distance]);
  mat4.rotateZ(fromWorld, fromWorld, dice.around(0.07));
  mat4.rotateX(fromWorld, fromWorld, 0.08 + dice.around(0.35));
  mat4.rotateY(fromWorld, fromWorld, yaw);
  mat4.translate(fromWorld, fromWorld, [0, -targetY, 0]);
  return { fromWorld, distance, focalLength: pixelsPerCm * distance, yaw };
}

/** Whether a garment whose coordinates `toCamera` transforms can show in a view of `width`. */
export function isInView({ focalLength }: Camera, toCamera: mat4, width: number): boolean {
  const [x, , z] = mat4.getTranslation(vec3.create(), toCamera);
  const reach = GARMENT_RADIUS * (0.4 + getFacingShare(toCamera));
  return z > 1.4 * GARMENT_RADIUS && Math.abs(x) - reach < (z * width) / (2 * focalLength);
}

/** The share of a garment's front that its angle lets the camera see. */
export function getFacingShare(toCamera: mat4): number {
  const origin = mat4.getTranslation(vec3.create(), toCamera);
  const normal = vec3.transformMat4(vec3.create(), [0, 0, 1], toCamera);
  return Math.abs(Math.cos(vec3.angle(origin, vec3.subtract(normal, normal, origin))));
}
