import {
  categorySchema,
  dayOf,
  LIMITS,
  Refusal,
  seasonSchema,
  stylistRequestSchema,
} from '@hemline/domain';
import { advise } from '@hemline/engine/stylist';
import { z } from 'zod';
import { parseJson, readText } from '../files';
import { defineVerb } from '../verb';

const SPELLINGS = new Map(
  Object.entries({
    tops: 'top',
    bottoms: 'bottom',
    dresses: 'dress',
    jackets: 'jacket',
    shoe: 'shoes',
    accessories: 'accessory',
    fall: 'autumn',
  }),
);

const word = z
  .string()
  .trim()
  .toLowerCase()
  .transform(given => SPELLINGS.get(given) ?? given);
const text = z
  .string()
  .nullish()
  .transform(given => given ?? '');
const listOf = <Entry>(entry: z.ZodType<Entry>) =>
  z
    .array(entry)
    .nullish()
    .transform(given => given ?? []);

const itemSchema = z.object({
  id: z.union([z.string(), z.number()]),
  name: text,
  category: word.pipe(categorySchema),
  material: text,
  colours: listOf(word),
  seasons: listOf(word.pipe(seasonSchema)),
  occasions: listOf(word),
});

const wardrobeSchema = z
  .array(itemSchema)
  .max(LIMITS.garments)
  .refine(
    items => new Set(items.map(({ id }) => id)).size === items.length,
    'Two pieces have the same id',
  );

function accept<Value>(schema: z.ZodType<Value>, given: unknown, what: string): Value {
  const { success, data, error } = schema.safeParse(given);
  if (success) return data;
  const [issue] = error.issues;
  throw new Refusal(
    'invalid_request',
    `${[what, ...(issue?.path ?? [])].join(' ')}: ${issue?.message ?? ''}`,
  );
}

export const verb = defineVerb({
  usage: 'stylist WARDROBE.json REQUEST',
  operands: z.tuple([z.string(), z.string()], z.string()),
  options: {},
  async run([file, ...words]) {
    const request = accept(stylistRequestSchema, words.join(' '), 'REQUEST');
    const items = accept(wardrobeSchema, parseJson(await readText(file), `"${file}"`), `"${file}"`);
    const wardrobe = items.map((item, index) => ({
      ...item,
      id: String(index),
      name: item.name || item.category,
    }));
    const answer = advise({ text: request }, { wardrobe, today: dayOf(new Date()) });
    return {
      text: answer.text,
      ownedItemIds: answer.ownedItemIds.map(index => items[Number(index)]?.id),
      missingSuggestions: answer.missingSuggestions,
    };
  },
});
