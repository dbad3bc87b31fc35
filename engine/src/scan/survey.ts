import sharp from 'sharp';
import { mix, sigmoid } from '../geometry';
import { onnxNetwork } from '../models/onnx';
import { blankField, resizePicture, sampleAt, toPicture } from '../raster';
import type { Field, Picture, Size } from '../raster';
import { HUNG_CATEGORIES } from './vocabulary';

type PerPixel = (pixel: number) => number;

/** What the rail network makes of each pixel of a small copy of a frame. */
export interface Survey {
  /** The chances that a pixel is part of a garment, and that it lies on a garment's outline. */
  cloth: Field;
  edge: Field;
  /** How much of the front of the pixel's garment faces the camera uncovered, from 0 to 1. */
  shown: PerPixel;
  /** A score for each hung category. */
  categories: PerPixel[];
}

const VIEW_AREA = 192 * 352;
const SIDE_STEP = 32;
const [CLOTH, EDGE, SHOWN, CATEGORIES] = [0, 1, 2, 3];

const network = onnxNetwork('rail-pieces.onnx');

function sizeWithArea({ width, height }: Size, area: number): Size {
  const steps = Math.sqrt(area / (width * height)) / SIDE_STEP;
  const fitted = (side: number) => SIDE_STEP * Math.max(1, Math.round(side * steps));
  return { width: fitted(width), height: fitted(height) };
}

export async function viewOf(path: string): Promise<Picture> {
  const size = sizeWithArea(await sharp(path).metadata(), VIEW_AREA);
  return toPicture(sharp(path).resize({ ...size, fit: 'fill' }));
}

async function logitsOf({ width, height, data: colours }: Picture): Promise<Field[]> {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < area; pixel++) {
      planes[channel * area + pixel] = colours[pixel * 4 + channel] / 255;
    }
  }
  const { data, dims } = await network({ data: planes, dims: [1, 3, height, width] });
  return Array.from({ length: dims[1] }, (_, plane) => ({
    width,
    height,
    data: data.subarray(plane * area, (plane + 1) * area),
  }));
}

/** Looks twice: at half size, where a near garment is seen whole, and in full, for slim ones. */
export async function survey(view: Picture): Promise<Survey> {
  const { width, height } = view;
  const halved = await resizePicture(view, sizeWithArea(view, VIEW_AREA / 4));
  const [fine, coarse] = [await logitsOf(view), await logitsOf(halved)];
  const [across, down] = [halved.width / width, halved.height / height];
  const coarseAt = (plane: number, x: number, y: number) =>
    sampleAt(coarse[plane], (x + 0.5) * across - 0.5, (y + 0.5) * down - 0.5);
  const blended = (plane: number, pixel: number, share: number) =>
    mix(fine[plane].data[pixel], coarseAt(plane, pixel % width, Math.floor(pixel / width)), share);

  const [cloth, edge] = [blankField(view), blankField(view)];
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      cloth.data[pixel] = sigmoid(mix(fine[CLOTH].data[pixel], coarseAt(CLOTH, x, y), 0.55));
      edge.data[pixel] = mix(sigmoid(fine[EDGE].data[pixel]), sigmoid(coarseAt(EDGE, x, y)), 0.45);
    }
  }
  return {
    cloth,
    edge,
    shown: pixel => sigmoid(blended(SHOWN, pixel, 0.15)),
    categories: HUNG_CATEGORIES.map((_, index) => pixel => blended(CATEGORIES + index, pixel, 0.5)),
  };
}
