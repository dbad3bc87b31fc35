import type { Point } from '../../src/geometry';
import { sampleAt, type Size, type Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';
import { clouds } from '../garment/photograph';
import { findBand, sampleTexture, type Band, type Texture } from './fabric';
import { dab, darken, type Scene } from './scene';
import type { Cloth } from './stock';
import { readTexel } from './texel';

/** One garment's place in a scene. */
export interface Hanging extends Size {
  cloth: Cloth;
  piece: number;
  /** The middle of its top edge. */
  top: Point;
  lean: number;
  /** How far the right side hangs below the left, in pixels, as when seen from above at an angle. */
  shear: number;
  /** How far both sides fall from the hanger's peak, in pixels. The source photos lie flat. */
  droop: number;
  dye: Rgb | null;
  bands: Band[];
  texture: Texture | null;
  exposure: number;
  /** How dark its folds and the shadow that it casts are, from 0 to 1. */
  folds: number;
  shadow: number;
}

export const UNALTERED = {
  lean: 0,
  shear: 0,
  droop: 0,
  dye: null,
  bands: [],
  texture: null,
  exposure: 1,
  folds: 0,
  shadow: 0,
};

/** Reads the colour and cover at `across` (-0.5 to 0.5) and `down` (0 to 1) into `texel`. */
type Surface = (across: number, down: number, texel: Float32Array) => void;

const FOLD_GRID = { width: 48, height: 12 };

/** Aliasing would mark painted cloth in a way that no camera does. */
function selectResolution({ cloth, height }: Hanging) {
  return height < 0.55 * cloth.bounds.height ? cloth.halfSize : cloth;
}

function castShadow(scene: Scene, y: number, edge: number, reach: number, depth: number): void {
  const { width } = scene.view;
  for (let step = 1; step < Math.abs(reach); step++) {
    const x = edge + step * Math.sign(reach);
    if (x < 0 || x >= width) return;
    darken(scene, y * width + x, 1 - depth * (1 - step / Math.abs(reach)) ** 2);
  }
}

/** Gives the number of pixels painted. */
function paint(scene: Scene, hanging: Hanging, surface: Surface, dice: Dice): number {
  const { top, width, height, lean, shear, cloth, bands, texture, exposure, folds, shadow } =
    hanging;
  const { view } = scene;
  const creases = clouds(FOLD_GRID, dice.whole(3, 14), dice.whole(1, 3), dice);
  const [sway, phase] = [height * dice.within(0, 0.012), dice.within(0, 7)];
  const [sideLight, roundness] = [dice.around(folds * 1.3), dice.sometimes(0.6, 0, 2.4 * folds)];
  const [placket, placketDepth] = [dice.around(0.1), dice.sometimes(0.2, 0.15, 0.7)];
  const placketReach = (dice.pick([-1, 1]) * dice.within(1.5, 5)) / width;
  const textureOffset = dice.whole(0, 63);
  const reaches = [-1, 1].map(way => way * (2 + height * 0.07 * dice.roll() ** 2));
  // Shops iron their garments, so some are painted with hardly a crease.
  const flatness = 20 * 40 ** dice.roll();
  const texel = new Float32Array(4);
  const colour: [number, number, number] = [0, 0, 0];
  let area = 0;

  const bottom = Math.min(view.height, top.y + height + Math.abs(shear) / 2);
  for (let y = Math.max(0, Math.ceil(top.y - Math.abs(shear) / 2)); y < bottom; y++) {
    const middle = top.x + lean * (y - top.y) + sway * Math.sin((6 * y) / height + phase);
    const end = Math.min(view.width, middle + width / 2);
    let [first, last] = [-1, -1];
    for (let x = Math.max(0, Math.ceil(middle - width / 2)); x < end; x++) {
      const across = (x - middle) / width;
      const fall = 2 * hanging.droop * Math.abs(across);
      const down = (y - top.y - shear * across - fall) / (height - fall);
      if (down < 0 || down > 1) continue;
      surface(across, down, texel);
      if (texel[3] < 4) continue;
      const crease = sampleAt(creases, (across + 0.5) * FOLD_GRID.width, down * FOLD_GRID.height);
      const relief = texture
        ? sampleTexture(texture, x - middle + textureOffset, down * height)
        : 0;
      const placketDistance = (across - placket) / placketReach;
      const placketShadow =
        placketDistance > 0 ? placketDepth * Math.max(0, 1 - placketDistance) : 0;
      const light =
        1 -
        placketShadow +
        (sideLight - roundness * across) * across +
        folds * (0.35 - 1.2 * Math.abs(crease)) +
        relief;
      const dye = findBand(bands, across, down)?.colour ?? hanging.dye;
      const weave =
        ((texel[0] + 2 * texel[1] + texel[2]) / 4 + flatness) / (cloth.brightness + flatness);
      for (let channel = 0; channel < 3; channel++) {
        colour[channel] = light * (dye ? dye[channel] * weave : texel[channel] * exposure);
      }
      dab(scene, y * view.width + x, colour, texel[3] / 255, hanging.piece);
      if (texel[3] < 128) continue;
      if (first < 0) first = x;
      last = x;
      area++;
    }
    if (first < 0) continue;
    castShadow(scene, y, first, reaches[0], shadow);
    castShadow(scene, y, last, reaches[1], shadow);
  }
  return area;
}

/** Seen from the front, or from an angle where `width` is less than its own. */
export function hangFacing(scene: Scene, hanging: Hanging, dice: Dice): number {
  const { photo, bounds } = selectResolution(hanging);
  const way = dice.pick([-1, 1]);
  const surface: Surface = (across, down, texel) =>
    readTexel(
      photo,
      bounds.left + (0.5 + way * across) * bounds.width,
      bounds.top + down * bounds.height,
      texel,
    );
  return paint(scene, hanging, surface, dice);
}

/** The garment with its own surroundings, whose edges and shadows no painting can imitate. */
export function pinUp(scene: Scene, hanging: Hanging): number {
  const { top, height, piece } = hanging;
  const { photo, bounds } = selectResolution(hanging);
  const { view } = scene;
  const zoom = bounds.height / height;
  const texel = new Float32Array(4);
  let area = 0;
  for (let pixel = 0; pixel < view.width * view.height; pixel++) {
    const x = bounds.left + bounds.width / 2 + ((pixel % view.width) - top.x) * zoom;
    const y = bounds.top + (Math.floor(pixel / view.width) - top.y) * zoom;
    if (x < 0 || y < 0 || x >= photo.width || y >= photo.height) continue;
    readTexel(photo, x, y, texel);
    dab(scene, pixel, [texel[0], texel[1], texel[2]], 1, texel[3] > 30 ? piece : 0);
    if (texel[3] > 30) area++;
  }
  return area;
}
