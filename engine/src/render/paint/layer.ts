import { extent } from 'd3-array';
import { Part } from '../../garment/reading';
import { clamp, mix } from '../../geometry';
import { blankMask, blankPicture, valueAt } from '../../raster';
import type { Box, Mask, Picture, Size } from '../../raster';
import { roundness, type Light } from '../light';
import type { Panel } from '../mesh';
import { speckle } from '../noise';
import type { Shading } from '../oldFolds';
import { rasterise } from '../rasterise';
import { boxOnCanvas, type Canvas } from './canvas';
import type { Fabric } from './fabric';
import { sampleColour } from './sampleColour';

/** One panel in the canvas's pixels, lit but not yet laid down. */
export interface Layer {
  panel: Panel;
  box: Box;
  picture: Picture;
  /** How much of a shadow each pixel casts. */
  casts: Mask;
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
  light: Light & { shading: Shading | null },
  canvas: Canvas,
  margin: number,
): Layer {
  const { zoom, offset } = canvas;
  const vertices = panel.mesh.flat();
  const [left = 0, right = 0] = extent(vertices, vertex => vertex.x);
  const [top = 0, bottom = 0] = extent(vertices, vertex => vertex.y);
  const box = boxOnCanvas(canvas, { left, top, width: right - left, height: bottom - top }, margin);
  const frame = { ...box, zoom, offset: { x: offset.x - box.left, y: offset.y - box.top } };
  const picture = blankPicture(box);
  const casts = blankMask(box);
  const colour = new Float32Array(3);
  const isLimb = panel.part === Part.leftLimb || panel.part === Part.rightLimb;
  const range = (light.white - light.black) / 255;

  rasterise(panel.mesh, frame, (pixel, { x, y, u, v, across, inset, relief, lift }) => {
    const part = valueAt(fabric.parts, u, v);
    const owned = part === panel.part ? 1 : clamp(inset + (part === Part.none ? 4 : 1), 0, 1);
    if (owned === 0) return;
    const column = (u + 0.5) * fabric.scale.x - 0.5;
    const row = (v + 0.5) * fabric.scale.y - 0.5;
    const opacity = sampleColour(fabric.picture, column, row, colour);
    // A gap inside a sleeve or leg is a fault of the cut-out.
    const darned = isLimb ? clamp(inset - 0.5, 0, 1) : 0;
    if (darned > opacity) {
      for (let i = 0; i < 3; i++) colour[i] = mix(fabric.wash(column, row, i), colour[i], opacity);
    }
    const stageX = (x - frame.offset.x) / zoom;
    const stageY = (y - frame.offset.y) / zoom;
    const visibility = panel.getVisibility?.(stageX, stageY) ?? 1;
    // Away from its seam, a sleeve or leg is trimmed to its smoothed edges.
    const trimmed = isLimb
      ? clamp(inset + mix(MAX_OVERHANG.atSeam, MAX_OVERHANG.free, lift), 0, 1)
      : 1;
    const alpha = 255 * owned * visibility * trimmed * Math.max(opacity, darned);
    if (alpha <= picture.data[pixel * 4 + 3]) return;

    const gain =
      roundness(light, across, ROUNDNESS) + relief + (light.shading?.(stageX, stageY) ?? 0);
    const floor = light.black + (gain - 1) * SHEEN + light.grain * speckle(x, y);
    for (let channel = 0; channel < 3; channel++) {
      picture.data[pixel * 4 + channel] = colour[channel] * range * gain + floor;
    }
    picture.data[pixel * 4 + 3] = alpha;
    casts.data[pixel] = alpha * lift;
  });
  return { panel, box, picture, casts };
}

/** How fully the layers cover each pixel of the stage. */
export function coverageOf(layers: Layer[], { zoom, offset }: Canvas, stage: Size): Mask {
  const covered = blankMask(stage);
  for (const { box, picture } of layers) {
    for (let y = 0; y < stage.height; y++) {
      const row = Math.round(y * zoom + offset.y) - box.top;
      if (row < 0 || row >= box.height) continue;
      for (let x = 0, pixel = y * stage.width; x < stage.width; x++, pixel++) {
        const column = Math.round(x * zoom + offset.x) - box.left;
        if (column < 0 || column >= box.width) continue;
        const alpha = picture.data[(row * box.width + column) * 4 + 3];
        if (alpha > covered.data[pixel]) covered.data[pixel] = alpha;
      }
    }
  }
  return covered;
}
