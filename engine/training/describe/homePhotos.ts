// The clothing dataset's photos, by Alexey Grigorev and its contributors (CC0).
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { categorySchema, SUBTYPES, subtypeSchema, type Subtype } from '@hemline/domain';
import { parse } from 'csv-parse/sync';
import { index } from 'd3-array';
import { z } from 'zod';
import { PATTERNS, SURFACES } from '../../src/garment/describe/vocabulary';
import type { Labels } from './example';

/** What each of the publisher's labels may mean in our terms. */
const MEANINGS: Record<string, readonly Subtype[]> = {
  'T-Shirt': ['tee'],
  Longsleeve: ['longSleeve', 'jumper', 'cardigan', 'hoodie'],
  Shirt: ['shirt'],
  Polo: ['polo'],
  Undershirt: ['sleeveless'],
  Hoodie: ['hoodie'],
  Top: ['sleeveless', 'tee'],
  Blouse: ['shirt', 'longSleeve', 'sleeveless', 'tee'],
  Pants: ['trousers', 'jeans', 'leggings'],
  Shorts: ['shorts'],
  Skirt: ['skirt'],
  Dress: SUBTYPES.dress,
  Outwear: ['jacket', 'puffer', 'coat', 'gilet'],
  Blazer: ['blazer'],
  Shoes: SUBTYPES.shoes,
  Hat: ['hat'],
};

const publishedSchema = z.object({
  file: z.string(),
  original_label: z.string(),
  category: categorySchema,
  sender_id: z.coerce.number(),
});

const modelLabelledSchema = z.object({
  file: z.string(),
  subtype: subtypeSchema.optional(),
  pattern: z.enum(PATTERNS).optional(),
  surface: z.enum(SURFACES),
});

async function readRows<Row>(file: string | URL, schema: z.ZodType<Row>): Promise<Row[]> {
  const rows = parse(await readFile(file), { columns: true, cast: cell => cell || undefined });
  return schema.array().parse(rows);
}

/** One sender's photos share a room and a taste, so all of them fall in the same part. */
function partOf(sender: number) {
  if (sender % 5 === 2) return 'test';
  return sender % 10 === 6 ? 'validation' : 'training';
}

export async function listHomePhotos(dataFolder: string) {
  const folder = join(dataFolder, 'wardrobe');
  const published = await readRows(join(folder, 'labels.csv'), publishedSchema);
  const finer = await readRows(new URL('modelLabels.csv', import.meta.url), modelLabelledSchema);
  const finerByFile = index(finer, row => row.file);

  return published.map(({ file, original_label, category, sender_id }) => {
    const { subtype, pattern, surface } = finerByFile.get(file) ?? {};
    const labels: Labels = {
      subtype: subtype ? [subtype] : MEANINGS[original_label],
      pattern: pattern && [pattern],
      surface: surface && [surface],
    };
    const name = file.replace('.jpg', '');
    return { name, path: join(folder, file), category, labels, part: partOf(sender_id) };
  });
}

export type HomePhoto = Awaited<ReturnType<typeof listHomePhotos>>[number];
