import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Subtype } from '@hemline/domain';
import sharp from 'sharp';
import { salientMask } from '../../src/garment/cutout/saliency';
import { smoothstep } from '../../src/geometry';
import { blankMask, islandsOf, toMask, toPicture, toSharp, type Picture } from '../../src/raster';
import type { Dice } from '../garment/drawing';
import { cutWith, recoloured, reshaped, secondView } from './alter';
import type { Example } from './example';
import { listHomePhotos, type HomePhoto } from './homePhotos';

interface Restyling {
  /** The share of the height that is left alone, and the range of the stretch below it. */
  from: number;
  stretch: [number, number];
  becomes: Subtype[];
}

const LONG_DRESS: Restyling = {
  from: 0.45,
  stretch: [1.5, 2],
  becomes: ['midiDress', 'maxiDress'],
};
const LONG_COAT: Restyling = { from: 0.7, stretch: [1.8, 2.8], becomes: ['coat'] };

/** Cuts that shops are full of and the senders' wardrobes are not, made from real cloth. */
const RESTYLINGS: Partial<Record<Subtype, Restyling>> = {
  miniDress: LONG_DRESS,
  midiDress: LONG_DRESS,
  coat: LONG_COAT,
  blazer: LONG_COAT,
  skirt: { from: 0.2, stretch: [1.2, 2], becomes: ['skirt'] },
  sleeveless: { from: 0.45, stretch: [0.4, 1], becomes: ['sleeveless'] },
  cardigan: { from: 0.4, stretch: [0.8, 1.2], becomes: ['cardigan'] },
  jacket: { from: 0.4, stretch: [0.8, 1.1], becomes: ['jacket'] },
};

export async function cutOutHomePhoto({ name, path }: HomePhoto, masks: string): Promise<Picture> {
  const photo = await toPicture(sharp(path));
  const kept = join(masks, `${name}.png`);
  if (!existsSync(kept)) await toSharp(await salientMask(photo)).toFile(kept);
  const salience = await toMask(sharp(kept));
  const islands = islandsOf(salience);
  const mask = blankMask(photo);
  for (const island of islands.filter(({ length }) => length > islands[0].length / 5)) {
    for (const pixel of island) mask.data[pixel] = 255 * smoothstep(50, 190, salience.data[pixel]);
  }
  return islands.length > 0 ? cutWith(photo, mask) : photo;
}

function viewsOf(photo: HomePhoto, number: number, masks: string): Example[] {
  const { name, labels } = photo;
  const cutOut = () => cutOutHomePhoto(photo, masks);
  if (photo.part === 'validation') return [{ ...labels, name, isValidation: true, cutOut }];

  const views: Example[] = [{ ...labels, name, cutOut }];
  if (number % 3 > 0) {
    const again = async (dice: Dice) => secondView(await cutOut(), dice);
    views.push({ ...labels, name: `${name}-again`, repeats: name, cutOut: again });
  }
  const restyling = RESTYLINGS[labels.subtype[0]];
  if (restyling ?? number % 3 === 0) {
    const { from = 0, stretch = [1, 1], becomes = labels.subtype } = restyling ?? {};
    const restyled = async (dice: Dice) => {
      const cloth = await recoloured(await cutOut(), dice);
      return reshaped(cloth, from, dice.within(...stretch), dice.within(0.78, 1));
    };
    views.push({ ...labels, name: `${name}-restyled`, subtype: becomes, cutOut: restyled });
  }
  return views;
}

/** `masks` is a folder that keeps each photo's salience, which is slow to find. */
export async function homeExamples(dataFolder: string, masks: string): Promise<Example[]> {
  const photos = await listHomePhotos(dataFolder);
  return photos
    .filter(({ part }) => part !== 'test')
    .flatMap((photo, number) => viewsOf(photo, number, masks));
}
