import sharp from 'sharp';
import { sigmoid } from '../geometry';
import { onnxNetwork } from '../models/onnx';
import { fieldOf, toPicture, type Field, type Picture } from '../raster';
import { HUNG_CATEGORIES } from './vocabulary';

/** What the rail network makes of each pixel of a small copy of a frame. */
export interface Survey {
  view: Picture;
  /** The chances that a pixel is part of a garment, and that it lies on a garment's outline. */
  cloth: Field;
  edge: Field;
  /** As logits: how much of the front of the pixel's garment shows, and each hung category. */
  shown: Float32Array;
  categories: Float32Array[];
}

const VIEW_AREA = 192 * 352;
const SIDE_STEP = 32;

const network = onnxNetwork('rail-pieces.onnx');

export async function viewOf(path: string): Promise<Picture> {
  const { width, height } = await sharp(path).metadata();
  const steps = Math.sqrt(VIEW_AREA / (width * height)) / SIDE_STEP;
  const fitted = (side: number) => SIDE_STEP * Math.max(1, Math.round(side * steps));
  return toPicture(sharp(path).resize(fitted(width), fitted(height), { fit: 'fill' }));
}

export async function survey(view: Picture): Promise<Survey> {
  const area = view.width * view.height;
  const planes = new Float32Array(3 * area);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < area; pixel++) {
      planes[channel * area + pixel] = view.data[pixel * 4 + channel] / 255;
    }
  }
  const { data } = await network({ data: planes, dims: [1, 3, view.height, view.width] });
  const plane = (index: number) => data.subarray(index * area, (index + 1) * area);
  const chances = (index: number) => fieldOf(view, pixel => sigmoid(data[index * area + pixel]));
  return {
    view,
    cloth: chances(0),
    edge: chances(1),
    shown: plane(2),
    categories: HUNG_CATEGORIES.map((_, index) => plane(3 + index)),
  };
}
