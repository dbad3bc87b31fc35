import { join, parse } from 'node:path';
import { categorySchema } from '@hemline/domain';
import { range, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { z } from 'zod';
import { readTable } from './tables';

const personSchema = z.object({
  file: z.string(),
  expected: z.string(),
  follows_guide: z.string(),
  skin_tone: z.string(),
});
const garmentSchema = z.object({
  file: z.string(),
  category: categorySchema,
  pattern: z.string().optional(),
  presentation: z.string().optional(),
});

export interface Choice {
  /** The names of the files to draw from, without their endings. All, if not given. */
  among?: string[];
  /** For each group. */
  pairs: number;
  seed: number;
}

/** Pairs people with garments in four groups, using each about equally often. */
export async function choosePairs(dataFolder: string, { among, pairs, seed }: Choice) {
  const shuffle = shuffler(randomLcg(seed));
  async function list<Row extends { file: string }>(
    folder: string,
    index: string,
    schema: z.ZodType<Row>,
  ) {
    const rows = await readTable(join(dataFolder, folder, index), schema);
    return rows
      .map(row => ({
        ...row,
        name: parse(row.file).name,
        path: join(dataFolder, folder, row.file),
      }))
      .filter(({ name }) => among?.includes(name) ?? true);
  }
  const isClothing = ({ category }: { category: string }) =>
    !['shoes', 'accessory'].includes(category);
  const people = (await list('people', 'manifest.csv', personSchema)).filter(
    row => row.expected === 'pass',
  );
  const shop = (await list('garments', 'manifest.csv', garmentSchema)).filter(isClothing);
  const home = (await list('wardrobe-large', 'labels.csv', garmentSchema)).filter(isClothing);
  const guided = people.filter(row => row.follows_guide === 'yes');
  const products = shop.filter(row => row.presentation === 'product');

  function deal(wearers: typeof people, garments: typeof shop) {
    const deck = shuffle([...garments]);
    const rounds = range(wearers.length).flatMap(round =>
      deck.flatMap((garment, i) => {
        const person = wearers[(i + round + seed) % wearers.length];
        return person ? [{ person, garment }] : [];
      }),
    );
    return rounds.slice(0, pairs);
  }
  return {
    'guide-shop': deal(guided, products),
    'others-shop': deal(
      people.filter(row => !guided.includes(row)),
      products,
    ),
    'guide-home': deal(guided, home),
    'guide-on-model': deal(
      guided,
      shop.filter(row => !products.includes(row)),
    ),
  };
}
