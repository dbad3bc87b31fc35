import { moveShape } from '../../../src/garment/moveShape';
import { likeliestLabels } from '../../../src/garment/parts/chances';
import { Label } from '../../../src/garment/parts/vocabulary';
import type { GarmentReading } from '../../../src/garment/reading';
import { paintLabels, paintSketch, type Look } from './paint';
import { extentOf, type Sketch } from './sketch';

const MARGIN = 2;

/** Paints a sketch, with the parts and key points that a perfect reading of it would have. */
export function portray(
  sketch: Sketch,
  look: Look,
  pixelsPerCm: number,
): Pick<GarmentReading, 'cutout' | 'parts' | 'shape'> {
  const extent = extentOf(sketch);
  const size = {
    width: Math.ceil(extent.width * pixelsPerCm) + 2 * MARGIN,
    height: Math.ceil(extent.height * pixelsPerCm) + 2 * MARGIN,
  };
  const view = {
    left: extent.left - MARGIN / pixelsPerCm,
    top: extent.top - MARGIN / pixelsPerCm,
    width: size.width / pixelsPerCm,
    height: size.height / pixelsPerCm,
  };
  const cutout = paintSketch(sketch, look, { view, size });
  const covers = paintLabels(sketch, { view, size });
  covers[Label.none].data.fill(0);
  const parts = likeliestLabels(covers);
  parts.data.forEach((part, pixel) => {
    if (part === Label.none) cutout.data[pixel * 4 + 3] = 0;
  });
  const shape = moveShape(sketch.shape, ({ x, y }) => ({
    x: (x - view.left) * pixelsPerCm,
    y: (y - view.top) * pixelsPerCm,
  }));
  return { cutout, parts, shape };
}
