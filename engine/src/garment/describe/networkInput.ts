import { Refusal } from '@hemline/domain';
import type { Tensor } from '../../models/onnx';
import { alphaOf, boundsOf, toPicture, toSharp, type Picture } from '../../raster';

const INPUT_SIDE = 192;
const MARGIN = 6;
const CHANNEL_COUNT = 4;

/** Scales `cutout` to fill a transparent square of `INPUT_SIDE`. Training uses the same. */
export async function centreCutout(cutout: Picture): Promise<Picture> {
  const bounds = boundsOf(alphaOf(cutout));
  if (!bounds) throw new Refusal('no_garment', 'No garment was found in the picture.');
  const side = INPUT_SIDE - 2 * MARGIN;
  const background = '#0000';
  return toPicture(
    toSharp(cutout)
      .extract(bounds)
      .resize(side, side, { fit: 'contain', background })
      .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background }),
  );
}

/** A batch of two RGBA images, from 0 to 1: the centred `cutout` and its mirror image. */
export async function createNetworkInput(cutout: Picture): Promise<Tensor> {
  const { data: pixels } = await centreCutout(cutout);
  const data = new Float32Array(2 * pixels.length);
  const mirrored = data.subarray(pixels.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (let y = 0; y < INPUT_SIDE; y++) {
      const rowOffset = (channel * INPUT_SIDE + y) * INPUT_SIDE;
      for (let x = 0; x < INPUT_SIDE; x++) {
        const value = pixels[(y * INPUT_SIDE + x) * CHANNEL_COUNT + channel] / 255;
        data[rowOffset + x] = value;
        mirrored[rowOffset + INPUT_SIDE - 1 - x] = value;
      }
    }
  }
  return { data, dims: [2, CHANNEL_COUNT, INPUT_SIDE, INPUT_SIDE] };
}
