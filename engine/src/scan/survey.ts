import sharp from 'sharp';
import { mix, sigmoid } from '../geometry';
import { fieldOf, resizePicture, sampleAt, toPicture } from '../raster';
import type { Field, Picture, Size } from '../raster';
import { runRailNetwork, type CellFeatures } from './railNetwork';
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
  /** The network's features at each scale, finest first. */
  scales: CellFeatures[];
}

const VIEW_AREA = 192 * 352;
const SIDE_STEP = 32;

function sizeWithArea({ width, height }: Size, area: number): Size {
  const steps = Math.sqrt(area / (width * height)) / SIDE_STEP;
  const fitted = (side: number) => SIDE_STEP * Math.max(1, Math.round(side * steps));
  return { width: fitted(width), height: fitted(height) };
}

/** `zoom` multiplies both sides. */
export async function loadView(path: string, zoom = 1): Promise<Picture> {
  const size = sizeWithArea(await sharp(path).metadata(), VIEW_AREA * zoom ** 2);
  return toPicture(sharp(path).resize({ ...size, fit: 'fill' }));
}

/** Samples `field`, which covers `view` at a lower resolution, at one of the view's pixels. */
function sampleScaled(field: Field, { width, height }: Size, pixel: number): number {
  const x = (((pixel % width) + 0.5) * field.width) / width;
  const y = ((Math.floor(pixel / width) + 0.5) * field.height) / height;
  return sampleAt(field, x - 0.5, y - 0.5);
}

function blendCells(
  view: Size,
  fine: CellFeatures,
  coarse: CellFeatures,
): Omit<Survey, 'cloth' | 'edge'> {
  const blend = (select: (cells: CellFeatures) => Field, pixel: number, coarseShare: number) =>
    mix(
      sampleScaled(select(fine), view, pixel),
      sampleScaled(select(coarse), view, pixel),
      coarseShare,
    );
  return {
    shown: pixel => sigmoid(blend(cells => cells.shown, pixel, 0.15)),
    categories: HUNG_CATEGORIES.map(
      (_, index) => pixel => blend(cells => cells.categories[index], pixel, 0.5),
    ),
    scales: [fine, coarse],
  };
}

/** Looks twice: at half size, where a near garment is seen whole, and in full, for slim ones. */
export async function survey(view: Picture): Promise<Survey> {
  const halved = await resizePicture(view, sizeWithArea(view, (view.width * view.height) / 4));
  const [fine, coarse] = [await runRailNetwork(view), await runRailNetwork(halved)];
  return {
    cloth: fieldOf(view, pixel =>
      sigmoid(mix(fine.cloth.data[pixel], sampleScaled(coarse.cloth, view, pixel), 0.55)),
    ),
    edge: fieldOf(view, pixel =>
      mix(sigmoid(fine.edge.data[pixel]), sigmoid(sampleScaled(coarse.edge, view, pixel)), 0.3),
    ),
    ...blendCells(view, fine.cells, coarse.cells),
  };
}
