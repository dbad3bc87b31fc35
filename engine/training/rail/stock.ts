import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mean } from 'd3-array';
import sharp from 'sharp';
import { smoothstep } from '../../src/geometry';
import { areaOf, boundsOf, boxBlur, INSIDE, lumaAt, toMask, toPicture } from '../../src/raster';
import type { Box, Picture } from '../../src/raster';
import { HUNG_CATEGORIES } from '../../src/scan/vocabulary';
import type { Dice } from '../common/dice';
import { listHomePhotos } from '../describe/homePhotos';
import { fillStyleOf } from '../garment/drawing/fabrics';
import { paintIn } from '../garment/drawing/paint';
import { randomColour, randomPrint } from '../garment/random/look';

/** A whole home photo, whose alpha marks the garment. */
export interface Cloth {
  photo: Picture;
  bounds: Box;
  brightness: number;
  /** Its place in `HUNG_CATEGORIES`. */
  category: number;
}

export interface Stock {
  cloths: Cloth[];
  /** Real walls, doors and clutter, with no garment in them. */
  surroundings: Picture[];
}

async function loadCloth(path: string, maskPath: string, category: number): Promise<Cloth[]> {
  const [photo, mask] = await Promise.all([toPicture(sharp(path)), toMask(sharp(maskPath))]);
  const bounds = boundsOf(mask);
  const vague = mask.data.filter(chance => chance > 25 && chance < 230).length;
  if (!bounds || vague > 0.11 * areaOf(mask) || bounds.width > 1.35 * bounds.height) return [];
  // A rim of the old backdrop would give every edge away.
  const soft = boxBlur(mask, 1).data;
  soft.forEach((cover, pixel) => (photo.data[pixel * 4 + 3] = 255 * smoothstep(140, 235, cover)));
  const brightness = mean(soft, (cover, pixel) => (cover > INSIDE ? lumaAt(photo, pixel) : null));
  return [{ photo, bounds, brightness: brightness ?? INSIDE, category }];
}

/** The senders own few bold prints, so some of their pieces get one under the real folds. */
function reprinted(cloth: Cloth, dice: Dice): Cloth {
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
  return { ...cloth, photo: { ...plain, data }, brightness: INSIDE };
}

/** The street photos have their person in the middle, and only street at the sides. */
async function loadSurroundings(folder: string): Promise<Picture[]> {
  const files = (await readdir(folder)).filter(file => /[147]\.jpg$/.test(file));
  const strip = { top: 0, width: 70, height: 480 };
  return Promise.all(
    files.map((file, index) =>
      toPicture(
        sharp(join(folder, file))
          .resize(320, 480, { fit: 'fill' })
          .extract({ ...strip, left: (index % 2) * 250 }),
      ),
    ),
  );
}

/** `masks` holds each home photo's salience, as the describer's prepare.ts leaves it. */
export async function loadStock(dataFolder: string, masks: string, dice: Dice): Promise<Stock> {
  const cloths: Cloth[] = [];
  for (const { name, path, part, category } of await listHomePhotos(dataFolder)) {
    const maskPath = join(masks, `${name}.png`);
    if (part === 'test' || !HUNG_CATEGORIES.includes(category) || !existsSync(maskPath)) continue;
    cloths.push(...(await loadCloth(path, maskPath, HUNG_CATEGORIES.indexOf(category))));
  }
  const prints = cloths.filter(() => dice.chance(0.3)).map(cloth => reprinted(cloth, dice));
  return {
    cloths: [...cloths, ...prints],
    surroundings: await loadSurroundings(join(dataFolder, 'parsing')),
  };
}
