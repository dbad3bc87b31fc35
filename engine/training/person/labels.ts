// Maps Clothing Co-Parsing's 59 items onto the parser's regions.
import { middleOf, mix } from '../../src/geometry';
import { Region } from '../../src/person/reading';
import type { Pose } from '../../src/pose';
import { blankMask, type Mask } from '../../src/raster';

/** Part of the person, of no certain region. */
export const ANY_REGION = 254;
export const IGNORED = 255;

const KINDS = {
  background: ['null'],
  hair: ['hair'],
  skin: ['skin'],
  onSkin: ['glasses', 'sunglasses', 'bracelet', 'watch', 'ring'],
  upper: [
    ...['blazer', 'blouse', 'bodysuit', 'bra', 'cape', 'cardigan', 'coat', 'hoodie', 'jacket'],
    ...['jumper', 'scarf', 'shirt', 'sweater', 'sweatshirt', 't-shirt', 'tie', 'top', 'vest'],
  ],
  lower: ['jeans', 'leggings', 'panties', 'pants', 'shorts', 'skirt'],
  dress: ['dress', 'romper'],
  suit: ['suit'],
  belt: ['belt'],
  shoes: [
    ...['boots', 'clogs', 'flats', 'heels', 'loafers', 'pumps', 'sandals', 'shoes', 'sneakers'],
    ...['socks', 'wedges'],
  ],
  hat: ['hat'],
  carried: ['bag', 'purse', 'wallet'],
};
export type Kind = keyof typeof KINDS | 'unsure';

export const CLOTH: readonly Kind[] = ['upper', 'lower', 'dress', 'suit'];

export function kindOf(item: string): Kind {
  const kinds = Object.keys(KINDS) as (keyof typeof KINDS)[];
  return kinds.find(kind => KINDS[kind].includes(item)) ?? 'unsure';
}

/** `kinds` has the kind of each item number. */
export function regionsOf(items: Mask, kinds: readonly Kind[], pose: Pose): Mask {
  const rowAt = (share: number) => mix(middleOf(pose.shoulder).y, middleOf(pose.hip).y, share);
  const [aboveWaist, belowWaist] = [rowAt(0.5), rowAt(0.95)];
  const wearsBottoms = items.data.some(item => kinds[item] === 'lower');
  const regionOf = (kind: Kind, y: number): number => {
    switch (kind) {
      case 'dress':
        return y < aboveWaist ? Region.upper : y > belowWaist ? Region.lower : ANY_REGION;
      case 'suit':
        return y < belowWaist ? Region.upper : ANY_REGION;
      case 'belt':
        return wearsBottoms && y > aboveWaist ? Region.lower : ANY_REGION;
      case 'onSkin':
        return Region.skin;
      case 'unsure':
        return ANY_REGION;
      default:
        return Region[kind];
    }
  };

  const regions = blankMask(items);
  for (let y = 0, pixel = 0; y < items.height; y++) {
    for (let x = 0, item = -1, region = 0; x < items.width; x++, pixel++) {
      if (items.data[pixel] !== item) {
        item = items.data[pixel];
        region = item === IGNORED ? IGNORED : regionOf(kinds[item], y);
      }
      regions.data[pixel] = region;
    }
  }
  return regions;
}
