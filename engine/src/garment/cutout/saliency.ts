import { createImageTensor } from '../../models/imageTensor';
import { onnxNetwork } from '../../models/onnx';
import { blankMask, resizeMask, resizePicture, type Mask, type Picture } from '../../raster';

const SIZE = { width: 320, height: 320 };
const MEANS = [0.485, 0.456, 0.406];
const SPREADS = [0.229, 0.224, 0.225];

const network = onnxNetwork('u2netp.onnx');

/** How surely U²-Net takes each pixel for the picture's subject. */
export async function salientMask(picture: Picture): Promise<Mask> {
  const input = createImageTensor(await resizePicture(picture, SIZE), MEANS, SPREADS);
  const chances = await network(input);
  const mask = blankMask(SIZE);
  for (let pixel = 0; pixel < mask.data.length; pixel++)
    mask.data[pixel] = chances.data[pixel] * 255;
  return resizeMask(mask, picture);
}
