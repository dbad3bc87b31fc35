// Gives skin, hair and each garment new colours, keeping their shading.
import { between, middleOf } from '../../src/geometry';
import { torsoLength } from '../../src/pose/pose';
import { lumaAt, meanColour, type Picture, type Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';
import { CLOTH, IGNORED, type Kind } from './labels';
import { clothTone, hairTone, near, skinTone } from './palette';
import type { Stage } from './stage';

const EXTRAS: readonly Kind[] = ['shoes', 'hat', 'carried'];

export interface Wardrobe {
  /** Dresses the whole person in shades of this colour. */
  matching: Rgb | null;
  /** Where prints are cut from. */
  prints: Picture;
}

export function pixelsByItem({ items, kinds }: Pick<Stage, 'items' | 'kinds'>): number[][] {
  const pixels = kinds.map((): number[] => []);
  for (let pixel = 0; pixel < items.data.length; pixel++) {
    const item = items.data[pixel];
    if (item !== IGNORED && item > 0) pixels[item].push(pixel);
  }
  return pixels;
}

export function recolour(stage: Stage, { matching, prints }: Wardrobe, dice: Dice): void {
  const { view, kinds } = stage;
  pixelsByItem(stage).forEach((pixels, item) => {
    const kind = kinds[item];
    if (pixels.length === 0) return;
    if (kind === 'skin' && dice.chance(0.55)) {
      const tone = skinTone(dice);
      // Highlights stand out more on darker skin.
      tan(view, pixels, tone, tone[1] < 130 ? dice.within(1, 1.6) : dice.within(0.55, 1));
    }
    if (kind === 'hair' && dice.chance(0.3)) dye(view, pixels, hairTone(dice), 1);
    if (!CLOTH.includes(kind) && !EXTRAS.includes(kind)) return;

    if (matching && dice.chance(0.8)) {
      dye(view, pixels, near(matching, 0.025, dice), dice.within(0.3, 0.7));
    } else if (dice.chance(0.4)) {
      dye(view, pixels, clothTone(dice), dice.within(0.4, 1));
    }
    if (CLOTH.includes(kind) && dice.chance(0.06)) stripe(stage, pixels, dice);
    if (kind === 'upper' && dice.chance(0.12)) print(stage, pixels, prints, dice);
  });
}

export function tan(view: Picture, pixels: number[], tone: Rgb, contrast: number): void {
  const mean = meanColour(view, pixels);
  for (let channel = 0; channel < 3; channel++) {
    const curve = Uint8ClampedArray.from(
      { length: 256 },
      (_, value) => tone[channel] * (value / (mean[channel] + 1)) ** contrast,
    );
    for (const pixel of pixels) {
      view.data[pixel * 4 + channel] = curve[view.data[pixel * 4 + channel]];
    }
  }
}

export function dye(view: Picture, pixels: number[], colour: Rgb, contrast: number): void {
  const mean = pixels.reduce((sum, pixel) => sum + lumaAt(view, pixel), 0) / pixels.length;
  for (const pixel of pixels) {
    const luma = lumaAt(view, pixel);
    const shade = 1 + (contrast * 1.4 * (luma - mean)) / (luma + mean + 50);
    for (let channel = 0; channel < 3; channel++) {
      view.data[pixel * 4 + channel] = colour[channel] * shade;
    }
  }
}

function stripe({ view, pose }: Stage, pixels: number[], dice: Dice): void {
  const period = torsoLength(pose) * dice.within(0.05, 0.35);
  const slant = dice.within(0, 0.1);
  const placeOf = (pixel: number) => Math.floor(pixel / view.width) + slant * (pixel % view.width);
  const striped = pixels.filter(pixel => placeOf(pixel) % period < period / 2);
  dye(view, striped, clothTone(dice), 0.7);
}

function print({ view, pose }: Stage, pixels: number[], prints: Picture, dice: Dice): void {
  const centre = between(middleOf(pose.shoulder), middleOf(pose.hip), dice.within(0.25, 0.45));
  const halfWidth = torsoLength(pose) * dice.within(0.1, 0.25);
  const halfHeight = torsoLength(pose) * dice.within(0.05, 0.25);
  const [column, row] = [prints.width / 2, prints.height * dice.within(0.25, 0.7)];
  const zoom = prints.width / torsoLength(pose) / 2;
  for (const pixel of pixels) {
    const x = (pixel % view.width) - centre.x;
    const y = Math.floor(pixel / view.width) - centre.y;
    if (Math.abs(x) > halfWidth || Math.abs(y) > halfHeight) continue;
    const from = (Math.round(row + x * zoom) * prints.width + Math.round(column + y * zoom)) * 4;
    view.data.set(prints.data.subarray(from, from + 3), pixel * 4);
  }
}
