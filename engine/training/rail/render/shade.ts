import { vec3 } from 'gl-matrix';
import type { Dice } from '../../common/dice';
import type { Scene } from '../scene';
import { ATTRIBUTE_COUNT, type GeometryBuffer } from './rasterise';

/** The geometry buffer has this many pixels across and down for each of the scene's. */
export const SUPERSAMPLING = 2;
const SUBPIXEL_COUNT = SUPERSAMPLING ** 2;
/** For each of the scene's pixels. Its subpixels share them out. */
const OCCLUSION_TAP_COUNT = 24;
/** In centimetres. Anything much farther in front of a surface does not shade it. */
const OCCLUSION_RANGE = 45;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface Lighting {
  direction: vec3;
  /** The share of the light that comes from `direction`. The rest is ambient. */
  directShare: number;
  /** How much light a pale surface gets back from its neighbours, from 0 to 1. */
  bounce: number;
  taps: { x: number; y: number; weight: number }[];
  backgroundDepth: number;
}

export function generateLighting(distance: number, focalLength: number, dice: Dice): Lighting {
  const direction = vec3.normalize([0, 0, 0], [dice.around(2), dice.within(-1, 0.1), -1]);
  const maxRadius = (dice.within(4, 16) * focalLength) / distance;
  const [strength, directShare] = [dice.within(0.75, 1.95) ** 2, dice.within(0.15, 0.85)];
  const taps = Array.from({ length: OCCLUSION_TAP_COUNT }, (_, index) => {
    const radius = 1.5 + maxRadius * ((index + 1) / OCCLUSION_TAP_COUNT) ** 1.6;
    const [x, y] = [Math.cos(index * GOLDEN_ANGLE), Math.sin(index * GOLDEN_ANGLE)];
    // An occluder on the side of the light casts more shadow.
    const lightFactor = 1 + 1.2 * directShare * (x * direction[0] + y * direction[1]);
    return {
      x: Math.round(radius * x),
      y: Math.round(radius * y),
      weight: (strength * lightFactor * SUBPIXEL_COUNT) / OCCLUSION_TAP_COUNT,
    };
  });
  const backgroundDepth = distance + dice.within(25, 130);
  return { direction, directShare, bounce: dice.within(0.3, 0.9), taps, backgroundDepth };
}

/** Screen-space ambient occlusion: the share of the light that reaches a subpixel. */
function computeVisibility(
  { size, inverseDepths, focalLength }: GeometryBuffer,
  { taps, backgroundDepth }: Lighting,
  x: number,
  y: number,
): number {
  const inverseDepth = inverseDepths[y * size.width + x];
  const depth = inverseDepth > 0 ? 1 / inverseDepth : backgroundDepth;
  const firstTap = (y % SUPERSAMPLING) * SUPERSAMPLING + (x % SUPERSAMPLING);
  let occlusion = 0;
  for (let index = firstTap; index < taps.length; index += SUBPIXEL_COUNT) {
    const tap = taps[index];
    const tapX = Math.min(size.width - 1, Math.max(0, x + tap.x));
    const tapY = Math.min(size.height - 1, Math.max(0, y + tap.y));
    const rise = depth - 1 / inverseDepths[tapY * size.width + tapX];
    if (rise <= 0) continue;
    const squaredRun = (tap.x ** 2 + tap.y ** 2) * (depth / focalLength) ** 2;
    const falloff = 1 + (rise / OCCLUSION_RANGE) ** 2;
    occlusion += (tap.weight * rise ** 2) / (rise ** 2 + squaredRun) / falloff ** 2;
  }
  return Math.exp(-2 * occlusion);
}

function computeDiffuse({ attributes }: GeometryBuffer, lighting: Lighting, offset: number) {
  const { direction, directShare } = lighting;
  const x = attributes[offset];
  const y = attributes[offset + 1];
  const z = attributes[offset + 2];
  // Cloth has two sides, so the normal is taken as the one that faces the camera.
  const incidence = -Math.sign(z) * (x * direction[0] + y * direction[1] + z * direction[2]);
  return 1.25 * (1 - directShare) + 1.7 * directShare * Math.max(0, 0.2 + 0.8 * incidence);
}

/** Lights `buffer` and draws it over `scene`, which receives its shadows. */
export function shadeScene(scene: Scene, buffer: GeometryBuffer, lighting: Lighting): void {
  const { size, surfaces, surfaceIndices, attributes } = buffer;
  const { view, pieces } = scene;
  const radiance = new Float32Array(view.data.length).fill(1);
  const colour = new Float32Array(4);
  for (let y = 0, subpixel = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, subpixel++) {
      const pixel = Math.floor(y / SUPERSAMPLING) * view.width + Math.floor(x / SUPERSAMPLING);
      const isFirst = x % SUPERSAMPLING === 0 && y % SUPERSAMPLING === 0;
      let light = computeVisibility(buffer, lighting, x, y);
      if (surfaceIndices[subpixel] < 0) {
        for (let channel = 0; channel < 3; channel++)
          colour[channel] = view.data[pixel * 4 + channel];
      } else {
        const { material, piece } = surfaces[surfaceIndices[subpixel]];
        const offset = subpixel * ATTRIBUTE_COUNT;
        material(attributes[offset + 3], attributes[offset + 4], colour);
        light *= computeDiffuse(buffer, lighting, offset);
        if (isFirst) pieces.data[pixel] = piece;
      }
      for (let channel = 0, byte = pixel * 4; channel < 3; channel++, byte++) {
        const albedo = Math.min(1, (colour[channel] / 255) ** 2);
        const reflected = (albedo * light) / (1 - lighting.bounce * albedo * (1 - light));
        radiance[byte] = (isFirst ? 0 : radiance[byte]) + reflected / SUBPIXEL_COUNT;
      }
    }
  }
  for (let byte = 0; byte < radiance.length; byte++)
    view.data[byte] = 255 * Math.sqrt(radiance[byte]);
}
