import { Refusal } from '@hemline/domain';
import { onnxNetwork } from '../models/onnx';
import { toSharp, type Picture } from '../raster';

const EXPLICIT_ABOVE = 0.85;
const INPUT_SIDE = 224;

/** Outputs the probabilities of the classes drawing, hentai, neutral, porn and sexy. */
const classify = onnxNetwork('safety-classifier.onnx', ['mobilenet-weights.bin']);

/** Refuses explicit pictures. */
export async function assertSafe(picture: Picture): Promise<void> {
  const rgb = await toSharp(picture)
    .flatten({ background: '#fff' })
    .resize(INPUT_SIDE, INPUT_SIDE, { fit: 'fill' })
    .raw()
    .toBuffer();
  const scores = await classify({
    data: new Float32Array(rgb),
    dims: [1, INPUT_SIDE, INPUT_SIDE, 3],
  });
  judgeScores(scores.data);
}

export function judgeScores([, hentai, , porn]: Iterable<number>): void {
  // The network's fifth class, "sexy", fires on the close-fitting clothes that we ask people to wear.
  if (hentai + porn > EXPLICIT_ABOVE) {
    throw new Refusal('unsafe_picture', 'The picture looks explicit, so it cannot be used.');
  }
}
