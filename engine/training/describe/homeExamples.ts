import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Category, Subtype } from '@hemline/domain';
import sharp from 'sharp';
import { salientMask } from '../../src/garment/cutout/saliency';
import { smoothstep } from '../../src/geometry';
import { blankMask, islandsOf, toMask, toPicture, toSharp, type Picture } from '../../src/raster';
import { cutWith, reshaped } from './alter';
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

async function cutOutHomePhoto({ name, path }: HomePhoto, masks: string): Promise<Picture> {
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

/** The categories that are confused with each other are sampled most. */
const SAMPLING_WEIGHTS: Record<Category, number> = {
  top: 1,
  dress: 2.1,
  jacket: 2.5,
  bottom: 0.55,
  shoes: 0.3,
  accessory: 0.5,
};
/** Skirts are a sixth of the bottoms, and are confused with shorts. */
const SKIRT_WEIGHT = 1.5;
const RESTYLED_WEIGHT = 0.4;
const UNCUT_WEIGHT_FACTOR = 0.18;

function createExamples(photo: HomePhoto, masksDirectory: string): Example[] {
  const { name, labels, path, category } = photo;
  const cutOut = () => cutOutHomePhoto(photo, masksDirectory);
  if (photo.part === 'validation') return [{ ...labels, name, samplingWeight: 0, cutOut }];

  const samplingWeight = labels.subtype[0] === 'skirt' ? SKIRT_WEIGHT : SAMPLING_WEIGHTS[category];
  const examples: Example[] = [
    { ...labels, name, samplingWeight, cutOut },
    // A failed cut-out keeps much of the background.
    {
      ...labels,
      name: `${name}-uncut`,
      samplingWeight: UNCUT_WEIGHT_FACTOR * samplingWeight,
      cutOut: () => toPicture(sharp(path)),
    },
  ];
  const restyling = RESTYLINGS[labels.subtype[0]];
  if (restyling) {
    const { from, stretch, becomes } = restyling;
    examples.push({
      ...labels,
      name: `${name}-restyled`,
      subtype: becomes,
      samplingWeight: RESTYLED_WEIGHT,
      cutOut: async dice =>
        reshaped(await cutOut(), from, dice.within(...stretch), dice.within(0.72, 1)),
    });
  }
  return examples;
}

/** `masksDirectory` caches each photo's saliency mask, which is slow to compute. */
export async function listHomeExamples(
  dataDirectory: string,
  masksDirectory: string,
): Promise<Example[]> {
  const photos = await listHomePhotos(dataDirectory);
  return photos
    .filter(({ part }) => part !== 'test')
    .flatMap(photo => createExamples(photo, masksDirectory));
}
