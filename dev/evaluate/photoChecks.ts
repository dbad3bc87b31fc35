import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse as parsePath } from 'node:path';
import { photoFailureSchema, type PhotoFailure } from '@hemline/domain';
import { checkReferencePhoto, readPerson } from '@hemline/engine/person';
import { CHECK_SIDE } from '@hemline/engine/pose';
import { decodePicture, encodeJpeg } from '@hemline/engine/raster';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { spoil } from './spoiltPhotos';

const rowSchema = z.object({
  file: z.string(),
  fail_reason: photoFailureSchema.or(z.literal('').transform(() => null)),
});

const SEVERITIES = 4;

/** Prints how many photos get the right verdict, and writes out those that don't. */
export async function evaluatePhotoChecks(dataFolder: string, outFolder: string): Promise<void> {
  const manifest = await readFile(join(dataFolder, 'people', 'manifest.csv'));
  const rows = rowSchema.array().parse(parse(manifest, { columns: true }));
  const misses = join(outFolder, 'misjudged-photos');
  await mkdir(misses, { recursive: true });
  const tally: Record<string, { right: number; of: number }> = {};

  async function judge(group: string, name: string, bytes: Buffer, expected: PhotoFailure | null) {
    const { passed, failures } = await checkReferencePhoto(bytes);
    const right = expected ? failures.includes(expected) : passed;
    for (const key of expected ? ['all bad', group] : [group]) {
      const counts = (tally[key] ??= { right: 0, of: 0 });
      counts.right += Number(right);
      counts.of += 1;
    }
    const file = `${name} ${expected ?? 'good'} as ${failures.join(' ') || 'good'}.jpg`;
    if (!right) await writeFile(join(misses, file), bytes);
  }

  for (const [index, { file, fail_reason: reason }] of rows.entries()) {
    const { name } = parsePath(file);
    const bytes = await readFile(join(dataFolder, 'people', file));
    await judge(reason ? 'bad as taken' : 'good', name, bytes, reason);
    if (reason) continue;
    const person = await readPerson(await decodePicture(bytes, CHECK_SIDE));
    for (const [failure, picture] of spoil(person, (index % SEVERITIES) / (SEVERITIES - 1))) {
      await judge(`made ${failure}`, name, await encodeJpeg(picture), failure);
    }
  }

  console.log('Photo checks: right verdicts, with the right reason (target 95%)');
  console.table(tally);
}
