import { BODY_BOUNDS_CM, categorySchema, CHART_BOUNDS_CM } from '@hemline/domain';
import { analyseGarment } from '@hemline/engine/garment';
import { encodePng } from '@hemline/engine/raster';
import { openFittingRoom, type Piece } from '@hemline/engine/render';
import { z } from 'zod';
import { parseJson, readBytes, readText, writeBytes } from '../files';
import { height, lengthWithin } from '../options';
import { defineVerb, flag } from '../verb';

const garmentMeasure = lengthWithin(CHART_BOUNDS_CM).optional();

const bodySchema = z.strictObject({
  shouldersCm: lengthWithin(BODY_BOUNDS_CM.shouldersCm),
  chestCm: lengthWithin(BODY_BOUNDS_CM.chestCm),
  waistCm: lengthWithin(BODY_BOUNDS_CM.waistCm),
  hipsCm: lengthWithin(BODY_BOUNDS_CM.hipsCm),
  legCm: lengthWithin(BODY_BOUNDS_CM.legCm),
  heightCm: height,
});

const jsonOrFile = z
  .string()
  .transform(async text => parseJson(text.includes('{') ? text : await readText(text), '--body'));

export const verb = defineVerb({
  usage:
    'try-on PERSON GARMENT... --out PNG [--mask PNG] [--category C] [--height CM] [--chest CM] ' +
    '[--waist CM] [--hips CM] [--length CM] [--body JSON] [--hd]',
  operands: z.tuple([z.string(), z.string()], z.string()),
  options: {
    out: z.string(),
    mask: z.string().optional(),
    category: z.string().toLowerCase().pipe(categorySchema).optional(),
    height: height.optional(),
    chest: garmentMeasure,
    waist: garmentMeasure,
    hips: garmentMeasure,
    length: garmentMeasure,
    body: jsonOrFile.pipe(bodySchema.partial()).optional(),
    hd: flag,
  },
  async run([person, first, ...others], options) {
    const { out, category, body, chest, waist, hips, length } = options;
    const photo = await readBytes(person);
    const pieces: Piece[] = [
      {
        garment: (await analyseGarment(await readBytes(first), { category })).reading,
        size: { chestCm: chest, waistCm: waist, hipsCm: hips, lengthCm: length },
      },
    ];
    for (const other of others) {
      pieces.push({ garment: (await analyseGarment(await readBytes(other))).reading, size: {} });
    }

    const start = performance.now();
    const known = { ...body, heightCm: options.height ?? body?.heightCm };
    const room = await openFittingRoom(photo, known);
    const { picture, mask, fits } = await room.dress(pieces, options.hd ? 'hd' : 'standard');
    const png = await encodePng(picture);
    const renderMs = Math.round(performance.now() - start);

    await writeBytes(out, png);
    if (options.mask) await writeBytes(options.mask, await encodePng(mask));
    return { ...(fits.find(Boolean) ?? { fit: null }), renderMs };
  },
});
