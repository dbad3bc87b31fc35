import { MAX_PAGE_BYTES } from '@hemline/domain';
import { readProductPage } from '@hemline/engine/shop/page';
import { z } from 'zod';
import { chartOutput } from '../chartOutput';
import { readBytes } from '../files';
import { defineVerb } from '../verb';

export const verb = defineVerb({
  usage: 'product PAGE.html --url URL',
  operands: z.tuple([z.string()]),
  options: { url: z.url({ protocol: /^https?$/ }) },
  async run([file], { url }) {
    const { title, brand, pictures, charts } = readProductPage(
      await readBytes(file, MAX_PAGE_BYTES),
      url,
    );
    return { title, brand, images: pictures.map(([largest]) => largest), ...chartOutput(charts) };
  },
});
