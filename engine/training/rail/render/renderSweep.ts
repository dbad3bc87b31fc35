import { range } from 'd3-array';
import { mat4 } from 'gl-matrix';
import { blankMask, blankPicture, type Picture, type Size } from '../../../src/raster';
import { Dice } from '../../common/dice';
import { furnitureTone } from '../room';
import { dab, type Scene } from '../scene';
import { cutSwatch } from './material';
import { renderRail } from './renderRail';

interface Sweep {
  size: Size;
  frameCount: number;
  /** From 0 to 1. */
  seed: number;
}

/** A phone's main camera, as a multiple of the frame's longer side. */
const FOCAL_LENGTH = 0.88;
/** As a share of the frame's width. */
const TRAVEL_PER_FRAME = 0.055;

/** The frames of a hand-held walk along a packed rail, whose fabrics are cut from `cutouts`. */
export function renderSweep(cutouts: Picture[], { size, frameCount, seed }: Sweep): Scene[] {
  const swatches = cutouts.flatMap(cutout => cutSwatch(cutout, { ...cutout, left: 0, top: 0 }));
  const dice = new Dice(seed);
  const [distance, wall, railSeed] = [dice.within(90, 130), furnitureTone(dice), dice.roll()];
  const focalLength = FOCAL_LENGTH * Math.max(size.width, size.height);
  const cmPerPixel = distance / focalLength;

  return range(frameCount).map(index => {
    const fromWorld = mat4.fromTranslation(mat4.create(), [0, 0, distance]);
    mat4.rotateZ(fromWorld, fromWorld, 0.012 * Math.sin(0.7 * index));
    mat4.rotateX(fromWorld, fromWorld, 0.1);
    mat4.translate(fromWorld, fromWorld, [
      (frameCount / 2 - index) * TRAVEL_PER_FRAME * size.width * cmPerPixel,
      Math.sin(index) - 0.35 * size.height * cmPerPixel,
      2 * Math.sin(0.4 * index),
    ]);
    const scene = { view: blankPicture(size), pieces: blankMask(size) };
    for (const pixel of scene.pieces.data.keys()) dab(scene, pixel, wall, 1);
    const camera = { fromWorld, distance, focalLength, yaw: 0 };
    renderRail(scene, camera, swatches, wall, new Dice(railSeed));
    return scene;
  });
}
