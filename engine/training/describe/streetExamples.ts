// Pieces as they are worn, cut out of Clothing Co-Parsing's photos by its own pixel labels.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SUBTYPES } from '@hemline/domain';
import sharp from 'sharp';
import { z } from 'zod';
import { boundsOf, maskWhere, toMask, toPicture, type Box, type Mask } from '../../src/raster';
import { cutWith } from './alter';
import type { Example, Labels } from './example';

const MEANINGS: Partial<Record<string, Labels>> = {
  bag: { subtype: ['bag'] },
  purse: { subtype: ['bag'] },
  hat: { subtype: ['hat'] },
  scarf: { subtype: ['scarf'] },
  belt: { subtype: ['belt'] },
  boots: { subtype: ['boots'] },
  cardigan: { subtype: ['cardigan'] },
  suit: { subtype: ['blazer'] },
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

const SAMPLING_WEIGHT = 0.3;
const MIN_PIXELS = 2500;
/** A piece that fills less of its box than this is mostly hidden by another. */
const MIN_FILL = { closed: 0.6, openFront: 0.48 };
const OPEN_FRONT_ITEMS = ['coat', 'jacket', 'blazer', 'suit', 'cardigan'];

/** Positions as fractions of the figure's height, from its top. */
const MAX_DRESS_POSITION = { top: 0.21, miniHem: 0.68, midiHem: 0.88 };

/** Undefined if the bodice is covered, since the visible part looks like a skirt. */
function getDressLabels(dress: Box, items: Mask): Labels | undefined {
  const figure = boundsOf(maskWhere(items, pixel => items.data[pixel] > 0)) ?? dress;
  const top = (dress.top - figure.top) / figure.height;
  const hem = top + dress.height / figure.height;
  if (top > MAX_DRESS_POSITION.top) return undefined;
  if (hem < MAX_DRESS_POSITION.miniHem) return { subtype: ['miniDress'] };
  return { subtype: [hem < MAX_DRESS_POSITION.midiHem ? 'midiDress' : 'maxiDress'] };
}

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
      if (!MEANINGS[itemName] || areas[item] < MIN_PIXELS) return;
      const mask = () => maskWhere(items, pixel => items.data[pixel] === item);
      const bounds = boundsOf(mask());
      const minFill = OPEN_FRONT_ITEMS.includes(itemName) ? MIN_FILL.openFront : MIN_FILL.closed;
      if (!bounds || areas[item] < minFill * bounds.width * bounds.height) return;
      const labels = itemName === 'dress' ? getDressLabels(bounds, items) : MEANINGS[itemName];
      if (!labels) return;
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
