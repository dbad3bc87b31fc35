import { join } from 'node:path';
import { MAX_VIDEO_BYTES } from '@hemline/domain';
import { encodePng } from '@hemline/engine/raster';
import { findDuplicate, scanRail } from '@hemline/engine/scan';
import { z } from 'zod';
import { readBytes, writeBytes } from '../files';
import { defineVerb } from '../verb';

export const verb = defineVerb({
  usage: 'scan VIDEO --out DIR',
  operands: z.tuple([z.string()]),
  options: { out: z.string() },
  async run([video], { out }) {
    const items = [];
    const originals: { id: string; embedding: number[] }[] = [];
    for await (const { piece } of scanRail([await readBytes(video, MAX_VIDEO_BYTES)])) {
      const { reading, description, needsFrontPhoto } = piece;
      const { name, category, colours, embedding } = description;
      const id: string = `piece-${String(items.length + 1).padStart(2, '0')}`;
      const image = join(out, `${id}.png`);
      const duplicateOf = findDuplicate(embedding, originals)?.id ?? null;
      await writeBytes(image, await encodePng(reading.cutout));
      if (!duplicateOf) originals.push({ id, embedding });
      items.push({ id, image, name, category, colours, duplicateOf, needsFrontPhoto });
    }
    return { items };
  },
});
