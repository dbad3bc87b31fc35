import { Refusal } from '@hemline/domain';
import { MOBILENET_SIDE, runMobilenet } from '../models/mobilenet';
import { toSharp, type Picture } from '../raster';

const EXPLICIT_ABOVE = 0.85;

/** Refuses explicit pictures. */
export async function assertSafe(picture: Picture): Promise<void> {
  const rgb = await toSharp(picture)
    .flatten({ background: '#fff' })
    .resize(MOBILENET_SIDE, MOBILENET_SIDE, { fit: 'fill' })
    .raw()
    .toBuffer();
  judgeScores(await runMobilenet(rgb));
}

export function judgeScores([, hentai, , porn]: Iterable<number>): void {
  // The network's fifth class, "sexy", fires on the close-fitting clothes that we ask people to wear.
  if (hentai + porn > EXPLICIT_ABOVE) {
    throw new Refusal('unsafe_picture', 'The picture looks explicit, so it cannot be used.');
  }
}
