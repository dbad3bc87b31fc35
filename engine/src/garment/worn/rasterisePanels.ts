import { extent, pairs } from 'd3-array';
import { between, distance, evenSteps, mix, SIDES, smoothstep } from '../../geometry';
import {
  splineThrough,
  subtract,
  type Path,
  type Pin,
  type Point,
  type Side,
} from '../../geometry';
import { Region } from '../../person/reading';
import { outOfFrame } from '../../pose/frame';
import { blankField, blankMask, blankPicture, blur, maskWhere, sampleAt } from '../../raster';
import { valueAt, type Box, type Mask, type Picture } from '../../raster';
import { Part } from '../reading';
import { getLast, type Panel } from './panel';
import type { Upright } from './upright';

export interface PanelRaster {
  cutout: Picture;
  parts: Mask;
  /** The pixels whose cloth the photo shows. The others need inpainting. */
  visible: Mask;
  /** The pixels where the photo shows what lies beneath this cloth, as in an open front. */
  uncovered: Mask;
  /** The pixels that fingers or a held object may cover. */
  nearHands: Mask;
  /** The flat coordinates of the top left pixel. */
  origin: Point;
}

/** The spline is evaluated on a grid with this spacing in pixels, and interpolated between. */
const GRID_SPACING = 8;
const PADDING = 2;
const HAND_REACH_CM = 13;

/** One pass of Chaikin's corner cutting that keeps both end points. */
function roundCorners(path: Path): Path {
  const inner = pairs(path).flatMap(([a, b]) => [between(a, b, 0.25), between(a, b, 0.75)]);
  return [path[0], ...inner, getLast(path)];
}

function buildPolygon({ outline }: Panel): Path {
  return outline.flatMap(edge => roundCorners(roundCorners(edge.map(({ from }) => from))));
}

function getBounds(points: Path): Box {
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => Math.round(x));
  const [minY = 0, maxY = 0] = extent(points, ({ y }) => Math.round(y));
  return {
    left: minX - PADDING,
    top: minY - PADDING,
    width: maxX - minX + 2 * PADDING + 1,
    height: maxY - minY + 2 * PADDING + 1,
  };
}

/** The sorted x coordinates at which `polygon` crosses row `y`. */
function findCrossings(polygon: Path, y: number): number[] {
  const crossings: number[] = [];
  let previous = getLast(polygon);
  for (const point of polygon) {
    if (previous.y <= y !== point.y <= y) {
      crossings.push(mix(previous.x, point.x, (y - previous.y) / (point.y - previous.y)));
    }
    previous = point;
  }
  return crossings.sort((a, b) => a - b);
}

/** Pins that nearly coincide would fold the spline, so only the first of them is kept. */
function dropClosePins(pins: Pin[], minDistance: number): Pin[] {
  const kept: Pin[] = [];
  for (const pin of pins) {
    if (kept.every(({ from }) => distance(from, pin.from) > minDistance)) kept.push(pin);
  }
  return kept;
}

function createGridWarp(pins: Pin[], bounds: Box): (x: number, y: number) => Point {
  const spline = splineThrough(pins);
  const size = {
    width: Math.ceil(bounds.width / GRID_SPACING) + 1,
    height: Math.ceil(bounds.height / GRID_SPACING) + 1,
  };
  const [xs, ys] = [blankField(size), blankField(size)];
  for (let node = 0; node < xs.data.length; node++) {
    const { x, y } = spline({
      x: bounds.left + (node % size.width) * GRID_SPACING,
      y: bounds.top + Math.floor(node / size.width) * GRID_SPACING,
    });
    xs.data[node] = x;
    ys.data[node] = y;
  }
  return (x, y) => {
    const column = (x - bounds.left) / GRID_SPACING;
    const row = (y - bounds.top) / GRID_SPACING;
    return { x: sampleAt(xs, column, row), y: sampleAt(ys, column, row) };
  };
}

/** Writes the bilinear sample of `source` at a point to one pixel of `target`. */
function copySample(source: Picture, { x, y }: Point, target: Picture, pixel: number): void {
  const { width, height, data } = source;
  const column = Math.max(0, Math.min(width - 2, Math.floor(x)));
  const row = Math.max(0, Math.min(height - 2, Math.floor(y)));
  for (let channel = 0; channel < 3; channel++) {
    const above = (row * width + column) * 4 + channel;
    const below = above + width * 4;
    target.data[pixel * 4 + channel] = mix(
      mix(data[above], data[above + 4], x - column),
      mix(data[below], data[below + 4], x - column),
      y - row,
    );
  }
}

/** The knuckles of each hand that shows any skin. One behind the back covers no cloth. */
function listVisibleHands({ pose, regions }: Upright): Point[] {
  const showsSkin = (side: Side) =>
    evenSteps(-0.5, 1.5, 9)
      .map(fraction => between(pose.wrist[side], pose.knuckles[side], fraction))
      .some(({ x, y }) => valueAt(regions, x, y) === Region.skin);
  return SIDES.filter(showsSkin).map(side => pose.knuckles[side]);
}

function drawPanel(raster: PanelRaster, panel: Panel, upright: Upright): void {
  const { photo, frame, cm, isCloth, isHidden } = upright;
  const { cutout, parts, visible, uncovered, nearHands, origin } = raster;
  const polygon = buildPolygon(panel).map(point => subtract(point, origin));
  const pins = [...panel.outline.flat(), ...panel.interiorPins].map(({ from, to }) => ({
    from: subtract(from, origin),
    to,
  }));
  const hands = listVisibleHands(upright);
  const bounds = getBounds(polygon);
  const toUpright = createGridWarp(dropClosePins(pins, cm), bounds);

  for (let y = bounds.top; y < bounds.top + bounds.height; y++) {
    const crossings = findCrossings(polygon, y);
    for (let i = 0; i < crossings.length; i += 2) {
      for (let x = Math.ceil(crossings[i]); x <= crossings[i + 1]; x++) {
        const pixel = y * parts.width + x;
        if (parts.data[pixel] !== Part.none) continue;
        parts.data[pixel] = panel.part;
        const point = toUpright(x, y);
        if (panel.isVisible(point.x, point.y)) visible.data[pixel] = 255;
        if (hands.some(hand => distance(point, hand) < HAND_REACH_CM * cm))
          nearHands.data[pixel] = 255;
        else if (!isCloth(point.x, point.y) && !isHidden(point.x, point.y))
          uncovered.data[pixel] = 255;
        copySample(photo, outOfFrame(frame, point), cutout, pixel);
      }
    }
  }
}

/** Draws each panel with the photo's pixels, inside an antialiased outline. */
export function rasterisePanels(panels: Panel[], upright: Upright): PanelRaster {
  const bounds = getBounds(panels.flatMap(buildPolygon));
  const raster = {
    cutout: blankPicture(bounds),
    parts: blankMask(bounds),
    visible: blankMask(bounds),
    uncovered: blankMask(bounds),
    nearHands: blankMask(bounds),
    origin: { x: bounds.left, y: bounds.top },
  };
  for (const panel of panels) drawPanel(raster, panel, upright);

  const { cutout, parts } = raster;
  const inside = maskWhere(parts, pixel => parts.data[pixel] !== Part.none);
  const coverage = blur(inside, 2).data;
  for (let pixel = 0; pixel < coverage.length; pixel++) {
    cutout.data[pixel * 4 + 3] = inside.data[pixel] * smoothstep(120, 215, coverage[pixel]);
    if (cutout.data[pixel * 4 + 3] === 0) parts.data[pixel] = Part.none;
  }
  return raster;
}
