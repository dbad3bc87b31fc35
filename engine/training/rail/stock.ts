import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Category } from '@hemline/domain';
import { mean } from 'd3-array';
import sharp from 'sharp';
import { smoothstep } from '../../src/geometry';
import {
  alphaOf,
  areaOf,
  boundsOf,
  boxBlur,
  INSIDE,
  lumaAt,
  resizeMask,
  resizePicture,
  toMask,
  toPicture,
} from '../../src/raster';
import type { Box, Picture } from '../../src/raster';
import { HUNG_CATEGORIES } from '../../src/scan/vocabulary';
import type { Dice } from '../common/dice';
import { listHomePhotos } from '../describe/homePhotos';
import { drawGarment, extentOf, paintSketch, type Cut } from '../garment/drawing';
import { fillStyleOf } from '../garment/drawing/fabrics';
import { paintIn } from '../garment/drawing/paint';
import { randomCut } from '../garment/random/cut';
import { randomColour, randomLook, randomPrint } from '../garment/random/look';
import { randomTorso } from '../garment/random/torso';
import { cutSwatch } from './render/material';

interface Sprite {
  /** A whole home photo or a drawing, whose alpha marks the garment. */
  photo: Picture;
  bounds: Box;
}

export interface Cloth extends Sprite {
  halfSize: Sprite;
  brightness: number;
  /** Its place in `HUNG_CATEGORIES`. */
  category: number;
}

export interface Stock {
  /** Every home photo with a reliable mask. */
  photos: Cloth[];
  /** Photos and drawings of garments that could hang on a rail. */
  cloths: Cloth[];
  /** Shoes and hats, which are no pieces. */
  props: Cloth[];
  /** Rectangles of real and printed fabric. */
  swatches: Picture[];
  /** Real walls, doors and clutter, with no garment in them. */
  surroundings: Picture[];
}

const DRAWING_COUNT = 500;
const DRAWING_PIXELS_PER_CM = 2.4;

async function createCloth(photo: Picture, category: number): Promise<Cloth> {
  const toSprite = (source: Picture) => ({
    photo: source,
    bounds: boundsOf(alphaOf(source)) ?? { left: 0, top: 0, width: 1, height: 1 },
  });
  // Alpha is resized apart, or sharp would blacken the backdrop under it.
  const size = { width: photo.width >> 1, height: photo.height >> 1 };
  const opaque = {
    ...photo,
    data: photo.data.map((value, byte) => (byte % 4 === 3 ? 255 : value)),
  };
  const alpha = alphaOf(photo);
  const [halved, halvedAlpha] = await Promise.all([
    resizePicture(opaque, size),
    resizeMask(alpha, size),
  ]);
  halvedAlpha.data.forEach((coverage, pixel) => (halved.data[pixel * 4 + 3] = coverage));
  const brightness = mean(halvedAlpha.data, (coverage, pixel) =>
    coverage > INSIDE ? lumaAt(halved, pixel) : null,
  );
  return {
    ...toSprite(photo),
    halfSize: toSprite(halved),
    brightness: brightness ?? INSIDE,
    category,
  };
}

async function loadCloth(path: string, maskPath: string, category: number): Promise<Cloth[]> {
  const [photo, mask] = await Promise.all([toPicture(sharp(path)), toMask(sharp(maskPath))]);
  const bounds = boundsOf(mask);
  const vague = mask.data.filter(chance => chance > 25 && chance < 230).length;
  const isReliable = vague < 0.22 * areaOf(mask) && areaOf(mask) < 0.75 * mask.data.length;
  if (!bounds || !isReliable) return [];
  // A rim of the old backdrop would give every edge away.
  const soft = boxBlur(mask, 1).data;
  soft.forEach((cover, pixel) => (photo.data[pixel * 4 + 3] = 255 * smoothstep(140, 235, cover)));
  return [await createCloth(photo, category)];
}

function chooseCut(category: Category, dice: Dice): Cut {
  if (category === 'top' || category === 'dress' || category === 'jacket')
    return randomTorso(category, false, dice);
  const cut = randomCut(false, dice);
  return cut.kind === 'torso' ? chooseCut(category, dice) : cut;
}

/** Drawings add what the photos lack: hanging shapes, linings, and sleeves of another cloth. */
function drawCloth(category: number, dice: Dice): Promise<Cloth> {
  const sketch = drawGarment(chooseCut(HUNG_CATEGORIES[category], dice), dice);
  const view = extentOf(sketch);
  const [width, height] = [view.width, view.height].map(cm =>
    Math.ceil(cm * DRAWING_PIXELS_PER_CM),
  );
  return createCloth(
    paintSketch(sketch, randomLook(dice), { view, size: { width, height } }),
    category,
  );
}

/** The senders own few bold prints, so some of their pieces get one under the real folds. */
function reprinted(cloth: Cloth, dice: Dice): Promise<Cloth> {
  const { photo: plain, brightness } = cloth;
  const pixelsPerCm = dice.within(2.5, 6);
  const [width, height] = [plain.width / pixelsPerCm, plain.height / pixelsPerCm];
  const photo = paintIn({ view: { left: 0, top: 0, width, height }, size: plain }, pen => {
    const fabric = { colour: randomColour(dice), print: randomPrint(dice) };
    pen.fillStyle = fillStyleOf(pen, fabric, pixelsPerCm);
    pen.fillRect(0, 0, width, height);
  });
  const data = photo.data.map((value, byte) =>
    byte % 4 === 3
      ? plain.data[byte]
      : (0.9 * value * (lumaAt(plain, byte >> 2) + 30)) / (brightness + 30),
  );
  return createCloth({ ...plain, data }, cloth.category);
}

/** The street photos have their person in the middle, and only street at the sides. */
async function loadSurroundings(folder: string): Promise<Picture[]> {
  const files = (await readdir(folder)).filter(file => file.endsWith('.jpg'));
  const strip = { top: 0, width: 92, height: 600 };
  return Promise.all(
    files.map((file, index) =>
      toPicture(
        sharp(join(folder, file))
          .resize(400, 600, { fit: 'fill' })
          .extract({ ...strip, left: (index % 2) * 308 }),
      ),
    ),
  );
}

/** `masks` holds each home photo's salience, as the describer's prepare.ts leaves it. */
export async function loadStock(dataFolder: string, masks: string, dice: Dice): Promise<Stock> {
  const photos: Cloth[] = [];
  for (const { name, path, part, category } of await listHomePhotos(dataFolder)) {
    const maskPath = join(masks, `${name}.png`);
    if (part === 'test' || !existsSync(maskPath)) continue;
    photos.push(...(await loadCloth(path, maskPath, HUNG_CATEGORIES.indexOf(category))));
  }
  // A garment that lies with its sleeves spread has no shape that it could hang in.
  const compact = photos.filter(({ bounds }) => bounds.width <= 1.35 * bounds.height);
  const cloths = compact.filter(({ category }) => category >= 0);
  const props = compact.filter(({ category }) => category < 0);
  for (const cloth of cloths.filter(() => dice.chance(0.3)))
    cloths.push(await reprinted(cloth, dice));
  const swatches = cloths.flatMap(({ photo, bounds }) => cutSwatch(photo, bounds));
  for (let index = 0; index < DRAWING_COUNT; index++)
    cloths.push(await drawCloth(index % HUNG_CATEGORIES.length, dice));
  return {
    photos,
    cloths,
    props,
    swatches,
    surroundings: await loadSurroundings(join(dataFolder, 'parsing')),
  };
}
