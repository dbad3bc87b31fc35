import { analyseGarment } from '@hemline/engine/garment';
import { encodePng } from '@hemline/engine/raster';
import { z } from 'zod';
import { readBytes, writeBytes } from '../files';
import { defineVerb } from '../verb';

export const verb = defineVerb({
  usage: 'garment PHOTO [--out PNG] [--mask PNG]',
  operands: z.tuple([z.string()]),
  options: { out: z.string().optional(), mask: z.string().optional() },
  async run([photo], { out, mask }) {
    const { description, reading, photoMask } = await analyseGarment(await readBytes(photo));
    if (out) await writeBytes(out, await encodePng(reading.cutout));
    if (mask) await writeBytes(mask, await encodePng(photoMask));
    return description;
  },
});
