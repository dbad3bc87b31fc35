import { onnxNetwork } from '../../models/onnx';
import { blankMask, resizeMask, resizePicture, type Mask, type Picture } from '../../raster';

const SIZE = { width: 320, height: 320 };
const MEANS = [0.485, 0.456, 0.406];
const SPREADS = [0.229, 0.224, 0.225];

const network = onnxNetwork('u2netp.onnx');

/** How surely U²-Net takes each pixel for the picture's subject. */
export async function salientMask(picture: Picture): Promise<Mask> {
  const { data } = await resizePicture(picture, SIZE);
  const area = SIZE.width * SIZE.height;
  const planes = new Float32Array(3 * area);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < area; pixel++) {
      planes[channel * area + pixel] =
        (data[pixel * 4 + channel] / 255 - MEANS[channel]) / SPREADS[channel];
    }
  }
  const chances = await network({ data: planes, dims: [1, 3, SIZE.height, SIZE.width] });
  const mask = blankMask(SIZE);
  for (let pixel = 0; pixel < area; pixel++) mask.data[pixel] = chances.data[pixel] * 255;
  return resizeMask(mask, picture);
}
