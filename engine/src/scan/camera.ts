import { subtract, type Point } from '../geometry';
import type { Picture } from '../raster';
import { brightnessOf, shiftBetween, type Brightness } from './motion';
import { loadView } from './survey';

export interface PlacedFrame {
  /** The full-size JPEG. */
  path: string;
  view: Picture;
  /** Where the view's top left corner lies along the rail, in the view's pixels. */
  origin: Point;
  /** With the frame before, once shifted. Where it is low, `origin` is unreliable. */
  correlation: number;
}

/** Loads each frame, and measures how far along the rail the camera had moved by then. */
export async function trackCamera(paths: string[]): Promise<PlacedFrame[]> {
  const views = await Promise.all(paths.map(path => loadView(path)));
  let previous: Brightness | undefined;
  let origin = { x: 0, y: 0 };
  let shift = { ...origin, correlation: 1 };
  return views.map((view, index) => {
    const brightness = brightnessOf(view);
    if (previous) shift = shiftBetween(previous, brightness, shift);
    [previous, origin] = [brightness, subtract(origin, shift)];
    return { path: paths[index], view, origin, correlation: shift.correlation };
  });
}
