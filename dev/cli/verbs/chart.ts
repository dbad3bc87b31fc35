import { Refusal } from '@hemline/domain';
import { readChartPicture } from '@hemline/engine/shop';
import { readChartText } from '@hemline/engine/shop/chart';
import { z } from 'zod';
import { chartOutput } from '../chartOutput';
import { readBytes, readText } from '../files';
import { defineVerb } from '../verb';

export const verb = defineVerb({
  usage: 'chart FILE',
  operands: z.tuple([z.string()]),
  options: {},
  async run([file]) {
    try {
      return chartOutput(await readChartPicture(await readBytes(file)));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'not_a_picture')) throw error;
      return chartOutput(readChartText(await readText(file)));
    }
  },
});
