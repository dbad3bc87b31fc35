// U²-Net finds what stands out, which can be a print, a hanger or a patch of carpet. The segmenter is
// coarser, but was trained to find a whole garment.
import { clamp, sigmoid } from '../../geometry';
import { createImageTensor } from '../../models/imageTensor';
import { onnxNetwork } from '../../models/onnx';
import {
  blankMask,
  INSIDE,
  resizeMask,
  resizePicture,
  type Mask,
  type Picture,
} from '../../raster';

const SIZE = { width: 160, height: 160 };
/** Stores logits from -8 to 8 in a byte, around `INSIDE`. */
const LEVELS_PER_LOGIT = 16;
/** U²-Net decides where the segmenter's logit is smaller than this, as along an edge. */
const MAX_SALIENCY_LOGIT = 1.2;
/** Makes the result about as decisive as U²-Net's own masks. */
const LOGIT_GAIN = 2.5;
/** As a share of the area that either mask covers. */
const MIN_CHANGE = 0.04;

const SALIENCY_LOGITS = Float32Array.from({ length: 256 }, (_, level) =>
  clamp(Math.log(level / (255 - level)) / 2, -MAX_SALIENCY_LOGIT, MAX_SALIENCY_LOGIT),
);

const network = onnxNetwork('garment-segmenter.onnx', ['mobilenet-weights.bin']);

/** Returns `salient` as the segmenter corrects it, or null if the two agree. */
export async function correctSaliency(picture: Picture, salient: Mask): Promise<Mask | null> {
  const { data: logits } = await network(createImageTensor(await resizePicture(picture, SIZE)));
  const data = Uint8Array.from(logits, logit => clamp(INSIDE + LEVELS_PER_LOGIT * logit, 0, 255));
  const levels = await resizeMask({ ...SIZE, data }, picture);

  const corrected = blankMask(picture);
  let [changedArea, unionArea] = [0, 0];
  for (let pixel = 0; pixel < corrected.data.length; pixel++) {
    const logit =
      (levels.data[pixel] - INSIDE) / LEVELS_PER_LOGIT + SALIENCY_LOGITS[salient.data[pixel]];
    corrected.data[pixel] = Math.round(255 * sigmoid(LOGIT_GAIN * logit));
    const [wasInside, isInside] = [salient.data[pixel] >= INSIDE, logit > 0];
    if (wasInside || isInside) unionArea++;
    if (wasInside !== isInside) changedArea++;
  }
  return changedArea > MIN_CHANGE * unionArea ? corrected : null;
}
