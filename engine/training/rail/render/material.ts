import { alphaOf, areaOf, cropPicture, sampleAt } from '../../../src/raster';
import type { Box, Field, Picture, Rgb } from '../../../src/raster';
import type { Dice } from '../../common/dice';
import { clouds } from '../../garment/photograph';
import { clothTone, darkTone, near, paleTone } from '../../person/palette';
import { generateTexture, sampleTexture } from '../fabric';
import { readTexel } from '../texel';

/** Writes the colour at (`u`, `v`), in centimetres, into the first three values of `colour`. */
export type Material = (u: number, v: number, colour: Float32Array) => void;

const NOISE_SIZE = { width: 64, height: 64 };

/** Reflects `position` into the range 0 to `length`, so that a texture repeats without seams. */
function mirrorPosition(position: number, length: number): number {
  const phase = position / (2 * length);
  return 2 * length * Math.abs(phase - Math.floor(phase) - 0.5);
}

const sampleMirrored = (field: Field, x: number, y: number) =>
  sampleAt(field, mirrorPosition(x, field.width - 1), mirrorPosition(y, field.height - 1));

export function createPlainMaterial([red, green, blue]: Rgb): Material {
  return (_u, _v, colour) => {
    colour[0] = red;
    colour[1] = green;
    colour[2] = blue;
  };
}

/** The middle of the garment in `bounds`, or nothing if some background shows there. */
export function cutSwatch(photo: Picture, bounds: Box): Picture[] {
  const swatch = cropPicture(photo, {
    left: Math.round(bounds.left + 0.31 * bounds.width),
    top: Math.round(bounds.top + 0.25 * bounds.height),
    width: Math.round(0.38 * bounds.width),
    height: Math.round(0.6 * bounds.height),
  });
  return areaOf(alphaOf(swatch)) === swatch.width * swatch.height ? [swatch] : [];
}

function createSwatchMaterial(swatch: Picture, dice: Dice): Material {
  const texelsPerCm = swatch.height / dice.within(35, 90);
  return (u, v, colour) =>
    readTexel(
      swatch,
      mirrorPosition(u * texelsPerCm, swatch.width - 1),
      mirrorPosition(v * texelsPerCm, swatch.height - 1),
      colour,
    );
}

/** Blotches or wandering lines of one ink. */
function addPrint(ground: Material, dice: Dice): Material {
  const noise = clouds(NOISE_SIZE, 32, 32, dice);
  const ink = createPlainMaterial(dice.pick([clothTone, darkTone, paleTone])(dice));
  const frequency = dice.within(0.6, 1.5) ** 2;
  const [level, tolerance] = dice.chance(0.5)
    ? [0, dice.within(0.01, 0.06)]
    : [1, dice.within(0.7, 0.97)];
  return (u, v, colour) => {
    const value = sampleMirrored(noise, frequency * (u + 0.4 * v), frequency * (v - 0.4 * u));
    (Math.abs(value - level) < tolerance ? ink : ground)(u, v, colour);
  };
}

function addRelief(flat: Material, dice: Dice): Material {
  const texture = generateTexture(dice);
  const texelsPerCm = dice.within(2, 6);
  return (u, v, colour) => {
    flat(u, v, colour);
    const gain = 1 + 1.3 * sampleTexture(texture, u * texelsPerCm, v * texelsPerCm);
    for (let channel = 0; channel < 3; channel++) colour[channel] *= gain;
  };
}

/** `dye` makes the fabric plain or printed on that colour. */
export function generateFabric(swatches: Picture[], dye: Rgb | null, dice: Dice): Material {
  if (!dye) return createSwatchMaterial(dice.pick(swatches), dice);
  const plain = createPlainMaterial(near(dye, 0.04, dice));
  if (dice.chance(0.2)) return addPrint(plain, dice);
  return dice.chance(0.3) ? addRelief(plain, dice) : plain;
}

/** One garment's cut of `fabric`, with wrinkles that are too fine for its mesh. */
export function cutFabric(fabric: Material, dice: Dice): Material {
  const wrinkles = clouds(NOISE_SIZE, dice.whole(8, 40), dice.whole(2, 9), dice);
  const [contrast, slant] = [dice.sometimes(0.7, 0.03, 0.3), dice.around(0.4)];
  const [uOffset, vOffset] = [dice.within(0, 60), dice.within(0, 60)];
  return (u, v, colour) => {
    fabric(u + uOffset, v + vOffset, colour);
    const gain = 1 + contrast * sampleMirrored(wrinkles, u + slant * v, v);
    for (let channel = 0; channel < 3; channel++) colour[channel] *= gain;
  };
}
