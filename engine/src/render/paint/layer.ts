import { Part } from '../../garment/reading';
import { clamp, mix } from '../../geometry';
import { blankMask, blankPicture, blendPixels, getChannel, RGB_BITS, valueAt } from '../../raster';
import { viewAsPacked, type Box, type Mask, type PackedPicture } from '../../raster';
import type { Picture, Size } from '../../raster';
import { roundness, type Light } from '../light';
import type { Mesh, Panel, Vertex } from '../mesh';
import { speckle } from '../noise';
import { rasterise, type Viewport } from '../rasterise';
import { getSpanInset, type RowSpans } from '../rowSpans';
import { boxOnCanvas, type Canvas } from './canvas';
import { sampleFabric, sampleHoleColour, type Fabric } from './fabric';

/** One panel in the canvas's pixels, lit but not yet laid down. */
export interface Layer {
  panel: Panel;
  box: Box;
  picture: Picture;
  /** How much of a shadow each pixel casts. */
  casts: Mask;
}

interface ClothContext {
  picture: PackedPicture;
  casts: Mask;
  fabric: Fabric;
  light: Light;
  viewport: Viewport;
  part: Part;
  isLimb: boolean;
  clip: RowSpans | undefined;
}

const ROUNDNESS = 0.24;

/** In the stage's pixels. */
const MAX_OVERHANG = { atSeam: 10, free: 2.5 };

/** Black cloth shows its form by its sheen, which a plain gain would leave at nothing. */
const SHEEN = 28;

/** `margin` is the room left round the panel for its shadow, in the stage's pixels. */
export function drawPanel(
  panel: Panel,
  fabric: Fabric,
  light: Light,
  canvas: Canvas,
  margin: number,
): Layer {
  const { mesh, part, clip } = panel;
  const box = boxOnCanvas(canvas, findMeshBounds(mesh), margin);
  const offset = { x: canvas.offset.x - box.left, y: canvas.offset.y - box.top };
  const viewport = { width: box.width, height: box.height, zoom: canvas.zoom, offset };
  const picture = blankPicture(box);
  const casts = blankMask(box);
  const isLimb = part === Part.leftLimb || part === Part.rightLimb;
  rasterise(mesh, viewport, shadeCloth, {
    picture: viewAsPacked(picture),
    casts,
    fabric,
    light,
    viewport,
    part,
    isLimb,
    clip,
  });
  return { panel, box, picture, casts };
}

function findMeshBounds(mesh: Mesh): Box {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const row of mesh) {
    for (const { x, y } of row) {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}

const toByte = (value: number) => Math.max(0, Math.min(255, (value + 0.5) | 0));

function shadeCloth(context: ClothContext, pixel: number, at: Vertex): void {
  const { fabric, light, picture } = context;
  const texel = sampleFabric(fabric, at.u, at.v);
  const texelAlpha = texel >>> 24;
  // A gap inside a sleeve or leg is a fault of the cut-out.
  const minAlpha = context.isLimb ? toByte(255 * (at.inset - 0.5)) : 0;
  if (texelAlpha === 0 && minAlpha === 0) return;
  const alpha = ((computeCoverage(context, at) * Math.max(texelAlpha, minAlpha)) / 255) | 0;
  const { data } = picture;
  if (alpha <= data[pixel] >>> 24) return;

  const isHole = minAlpha > texelAlpha;
  const filler = isHole ? sampleHoleColour(fabric, at.u, at.v) : 0;
  const shade = roundness(light, at.across, ROUNDNESS) + at.relief;
  const gain = (shade * (light.white - light.black)) / (isHole ? 255 : texelAlpha);
  const floor = light.black + (shade - 1) * SHEEN + light.grain * speckle(at.x, at.y);
  const colour = isHole ? (texel & RGB_BITS) + blendPixels(filler, 0, texelAlpha + 2) : texel;
  data[pixel] =
    toByte(getChannel(colour, 0) * gain + floor) |
    (toByte(getChannel(colour, 1) * gain + floor) << 8) |
    (toByte(getChannel(colour, 2) * gain + floor) << 16) |
    (alpha << 24);
  context.casts.data[pixel] = alpha * at.lift;
}

/** How much of a pixel belongs to the panel, as an integer from 0 to 255. */
function computeCoverage(
  { fabric, viewport, part, isLimb, clip }: ClothContext,
  at: Vertex,
): number {
  const label = at.inset > 0 ? part : valueAt(fabric.parts, at.u, at.v);
  let coverage = label === part ? 1 : at.inset + (label === Part.none ? 4 : 1);
  if (isLimb) {
    // Away from its seam, a sleeve or leg is trimmed to its smoothed edges.
    coverage = Math.min(coverage, at.inset + mix(MAX_OVERHANG.atSeam, MAX_OVERHANG.free, at.lift));
  }
  if (clip) {
    const { zoom, offset } = viewport;
    const row = ((at.y - offset.y) / zoom + 0.5) | 0;
    coverage = Math.min(coverage, getSpanInset(clip, (at.x - offset.x) / zoom, row) + 0.5);
  }
  return (255 * clamp(coverage, 0, 1)) | 0;
}

/** How fully the layers cover each pixel of the stage. */
export function coverageOf(layers: Layer[], { zoom, offset }: Canvas, stage: Size): Mask {
  const covered = blankMask(stage);
  const { width, height, data } = covered;
  for (const { box, picture } of layers) {
    const [shiftX, shiftY] = [offset.x - box.left + 0.5, offset.y - box.top + 0.5];
    const [left, top] = [shiftX, shiftY].map(shift => Math.max(0, Math.ceil(-shift / zoom)));
    const right = Math.min(width, (box.width - shiftX) / zoom);
    const bottom = Math.min(height, (box.height - shiftY) / zoom);
    for (let y = top | 0; y < bottom; y++) {
      const rowStart = ((y * zoom + shiftY) | 0) * box.width + shiftX;
      for (let x = left | 0, pixel = (y * width + x) | 0; x < right; x++, pixel++) {
        const alpha = picture.data[((rowStart + x * zoom) | 0) * 4 + 3];
        if (alpha > data[pixel]) data[pixel] = alpha;
      }
    }
  }
  return covered;
}
