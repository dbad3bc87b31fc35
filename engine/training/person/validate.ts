// Prints the IoU of each region on the validation photos, by skin tone, as the engine reads them.
import { converter } from 'culori';
import { Region } from '../../src/person/reading';
import { readFigure } from '../../src/person/readPerson';
import { meanColour, type Mask, type Picture } from '../../src/raster';
import { ANY_REGION, regionsOf } from './labels';
import { loadPhotos } from './photos';
import { pixelsByItem, tan } from './recolour';

const parts = Object.entries(Region).slice(1);
const MEASURED: [string, number[]][] = [
  ['person', parts.map(([, region]) => region)],
  ['clothes', [Region.upper, Region.lower]],
  ...parts.map(([name, region]): [string, number[]] => [name, [region]]),
];
const DARK_SKIN = [80, 52, 41] as const;

/** By the lightness of the labelled skin, which the light of the street also moves. */
function toneOf(photo: Picture, skin: number[]): string {
  const [r, g, b] = meanColour(photo, skin).map(value => value / 255);
  const { l } = converter('lab')({ mode: 'rgb', r, g, b });
  return l < 41 ? 'dark' : l < 55 ? 'medium' : 'light';
}

function overlaps(pairs: { truth: Mask; found: Mask }[]) {
  const counts = Object.values(Region).map(() => Object.values(Region).map(() => 0));
  for (const { truth, found } of pairs) {
    truth.data.forEach((region, pixel) => {
      if (region !== ANY_REGION) counts[region][found.data[pixel]]++;
    });
  }
  const ious = MEASURED.map(([name, regions]): [string, number] => {
    let [both, either] = [0, 0];
    for (const [truth, row] of counts.entries()) {
      for (const [found, count] of row.entries()) {
        if (regions.includes(truth) && regions.includes(found)) both += count;
        if (regions.includes(truth) || regions.includes(found)) either += count;
      }
    }
    return [name, Number((both / either).toFixed(2))];
  });
  return { photos: pairs.length, ...Object.fromEntries(ious) };
}

const [photos, figures] = process.argv.slice(2);
const groups: Record<string, { truth: Mask; found: Mask }[]> = {};
for (const source of await loadPhotos({ photos, figures }, 'validation')) {
  const { photo, items, kinds, figure } = source;
  const truth = regionsOf(items, kinds, figure.pose);
  const skin = pixelsByItem(source)[kinds.indexOf('skin')];
  const read = async (...names: string[]) => {
    const { regions: found } = await readFigure(photo, figure);
    for (const name of names) (groups[name] ??= []).push({ truth, found });
  };
  await read('all', toneOf(photo, skin));
  tan(photo, skin, DARK_SKIN, 1.3);
  await read('all, recoloured dark');
}
console.table(
  Object.fromEntries(Object.entries(groups).map(([name, pairs]) => [name, overlaps(pairs)])),
);
