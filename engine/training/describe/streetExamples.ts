// Pieces as they are worn, cut out of Clothing Co-Parsing's photos by its own pixel labels.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SUBTYPES } from '@hemline/domain';
import sharp from 'sharp';
import { z } from 'zod';
import { boundsOf, maskWhere, toMask, toPicture } from '../../src/raster';
import { cutWith } from './alter';
import type { Example, Labels } from './example';

const MEANINGS: Partial<Record<string, Labels>> = {
  bag: { subtype: ['bag'] },
  purse: { subtype: ['bag'] },
  boots: { subtype: ['boots'] },
  dress: { subtype: SUBTYPES.dress },
  coat: { subtype: ['coat', 'jacket', 'blazer'] },
  jacket: { subtype: ['jacket', 'blazer'] },
  blazer: { subtype: ['blazer'] },
  skirt: { subtype: ['skirt'] },
  shorts: { subtype: ['shorts'] },
  jeans: { subtype: ['jeans'], surface: ['denim'] },
  pants: { subtype: ['trousers', 'jeans', 'leggings'] },
  sweater: { subtype: ['jumper'] },
  shirt: { subtype: ['shirt'] },
  blouse: { subtype: SUBTYPES.top },
  't-shirt': { subtype: ['tee', 'longSleeve', 'sleeveless'] },
};

const SAMPLING_WEIGHT = 0.35;
const MIN_PIXELS = 2500;
/** A piece that fills less of its box than this is mostly hidden by another. */
const MIN_FILL = 0.6;

export async function streetExamples(dataFolder: string): Promise<Example[]> {
  const folder = join(dataFolder, 'parsing');
  const legend: unknown = JSON.parse(await readFile(join(folder, 'label_ids.json'), 'utf8'));
  const itemNames = Object.values(z.record(z.string(), z.string()).parse(legend));
  const examples: Example[] = [];

  for (const file of (await readdir(folder)).filter(name => name.endsWith('.png')).sort()) {
    const items = await toMask(sharp(join(folder, file)));
    const areas = new Uint32Array(256);
    for (const item of items.data) areas[item]++;
    itemNames.forEach((itemName, item) => {
      const labels = MEANINGS[itemName];
      if (!labels || areas[item] < MIN_PIXELS) return;
      const mask = () => maskWhere(items, pixel => items.data[pixel] === item);
      const { width, height } = boundsOf(mask()) ?? items;
      if (areas[item] < MIN_FILL * width * height) return;
      const photo = join(folder, file.replace('.png', '.jpg'));
      examples.push({
        ...labels,
        name: `street-${file.replace('.png', '')}-${itemName}`,
        samplingWeight: SAMPLING_WEIGHT,
        cutOut: async () => cutWith(await toPicture(sharp(photo)), mask()),
      });
    });
  }
  return examples;
}
