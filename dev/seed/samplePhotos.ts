import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawFigure } from '../samples/figure';
import { sampleGarment } from '../samples/garments';
import { sampleSweep } from '../samples/sweeps';

/** Drawn pictures and a video to pick in the app, for someone with no photos at hand. */
export async function writeSamplePhotos(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'person.jpg'), await drawFigure());
  await writeFile(
    path.join(folder, 'rail.mp4'),
    await sampleSweep(['shirt', 'shorts', 'coat', 'shirt']),
  );
  for (const name of ['tee', 'skirt', 'jacket'] as const) {
    await writeFile(path.join(folder, `${name}.jpg`), (await sampleGarment(name)).photo);
  }
}
