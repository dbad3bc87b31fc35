import { onnxNetwork } from '../models/onnx';
import { frameAround, outOfFrame, viewThrough, type Frame } from '../pose/frame';
import type { Figure } from '../pose/locate';
import { torsoLength } from '../pose/pose';
import { blendPixels, SUBPIXELS, viewAsPacked, type Picture } from '../raster';
import { FEATURE_PLANES, featuresOf } from './features';
import { Region } from './reading';
import { extentOf, sceneOf, type Scene } from './scene';

export const REGION_COUNT = Object.keys(Region).length;

/** The parser's opinion, on a grid of cells that are a few of the photo's pixels wide. */
export interface Parse extends Scene {
  frame: Frame;
  /** For each cell in turn, the chance of each region. */
  chances: Float32Array;
}

/** The scales that the parser was trained at: a whole body, and the closest crop. */
const BODY_CELLS = 334;
const MAX_TORSO_CELLS = 142;
const MARGIN_CELLS = { across: 32, down: 18 };
const SIDE_MULTIPLE = 32;

const parser = onnxNetwork('person-parser.onnx', ['mobilenet-weights.bin']);

export async function parsePerson(photo: Picture, figure: Figure): Promise<Parse> {
  const extent = extentOf(figure, photo);
  const step = Math.max(
    Math.max(extent.width, extent.height) / BODY_CELLS,
    torsoLength(figure.pose) / MAX_TORSO_CELLS,
  );
  const side = (cells: number) => Math.ceil(cells / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const width = side(extent.width / step + MARGIN_CELLS.across);
  const height = side(extent.height / step + MARGIN_CELLS.down);
  const centre = { x: extent.left + extent.width / 2, y: extent.top + extent.height / 2 };
  const frame = frameAround(centre, { width, height }, step);
  const scene = sceneOf(sampleView(photo, frame), frame, figure);

  const data = new Float32Array(featuresOf(scene));
  const { data: chances } = await parser({ data, dims: [1, FEATURE_PLANES, height, width] });
  return { view: scene.view, matte: scene.matte, pose: scene.pose, frame, chances };
}

/** The mean of two samples a cell, which keeps fine stripes from turning into false edges. */
function sampleView(photo: Picture, frame: Frame): Picture {
  const [view, second] = [-0.2, 0.2].map(shift =>
    viewThrough(photo, { ...frame, origin: outOfFrame(frame, { x: shift, y: shift }) }),
  );
  const [target, source] = [viewAsPacked(view).data, viewAsPacked(second).data];
  for (let cell = 0; cell < target.length; cell++) {
    target[cell] = blendPixels(target[cell], source[cell], SUBPIXELS / 2);
  }
  return view;
}
