import type { Picture } from '../raster';
import type { Tensor } from './onnx';

const CHANNEL_COUNT = 3;

/** A batch of one RGB image. Each channel is scaled to 0 to 1, then standardised. */
export function createImageTensor(
  { width, height, data: pixels }: Picture,
  means = [0, 0, 0],
  deviations = [1, 1, 1],
): Tensor {
  const area = width * height;
  const data = new Float32Array(CHANNEL_COUNT * area);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (let pixel = 0; pixel < area; pixel++) {
      data[channel * area + pixel] =
        (pixels[pixel * 4 + channel] / 255 - means[channel]) / deviations[channel];
    }
  }
  return { data, dims: [1, CHANNEL_COUNT, height, width] };
}
