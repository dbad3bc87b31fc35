import { estimateFromSilhouette, estimateMeasurements } from '@hemline/engine/measure';
import { z } from 'zod';
import { readBytes } from '../files';
import { height } from '../options';
import { defineVerb, flag } from '../verb';

export const verb = defineVerb({
  usage: 'measure PHOTO [--height CM] [--silhouette]',
  operands: z.tuple([z.string()]),
  options: { height: height.optional(), silhouette: flag },
  async run([photo], options) {
    const estimate = options.silhouette ? estimateFromSilhouette : estimateMeasurements;
    const { measures, ...rest } = await estimate(await readBytes(photo), options.height);
    return { ...measures, ...rest };
  },
});
