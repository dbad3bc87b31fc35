import { median } from 'd3-array';
import {
  between,
  clamp,
  computeQuantile,
  evenSteps,
  pointAt,
  SIDES,
  type Point,
} from '../geometry';
import { Region } from '../person/reading';
import { lumaAt, valueAt } from '../raster';
import type { Body } from './body/body';
import type { Stage } from './stage';

/** What new cloth and skin must share with the photo to belong in it. */
export interface Light {
  /** How much brighter the right of a limb is than its middle; negative when lit from the left. */
  fromRight: number;
  /** The brightness that black and white cloth would have. */
  black: number;
  white: number;
  /** The usual size of the camera's noise, in levels. */
  grain: number;
  /** 1 for edges one pixel wide, down to a third for soft ones. */
  sharpness: number;
}

const SAMPLES = 3000;

export function readLight(stage: Stage, body: Body): Light {
  const { photo, regions } = stage;
  const pixels = evenSteps(1, regions.data.length - 3, SAMPLES).map(Math.round);
  const luma = (pixel: number) => lumaAt(photo, pixel);
  const onPerson = pixels.filter(pixel => regions.data[pixel] !== Region.background);
  const wideStep = (pixel: number) => Math.abs(luma(pixel + 2) - luma(pixel - 1));
  const steepness = (pixel: number) => Math.abs(luma(pixel + 1) - luma(pixel)) / wideStep(pixel);
  const roughness = (pixel: number) =>
    Math.abs(luma(pixel) - (luma(pixel - 1) + luma(pixel + 1)) / 2);
  const edges = onPerson.filter(pixel => wideStep(pixel) > 30);
  const lumas = pixels.map(luma);
  return {
    fromRight: sideLight(stage, body),
    black: Math.min(9, computeQuantile(lumas, 0.003)),
    white: clamp(computeQuantile(lumas, 0.98) + 14, 222, 250),
    grain: Math.min(4, 2 * computeQuantile(onPerson.map(roughness), 0.3)),
    sharpness: clamp(computeQuantile(edges.map(steepness), 0.8) || 1, 1 / 3, 1),
  };
}

/** Compares the two sides of each limb, wherever the same thing covers both. */
function sideLight({ photo, regions }: Stage, { arms, legs }: Body): number {
  const regionAt = ({ x, y }: Point) => valueAt(regions, x, y);
  const luma = ({ x, y }: Point) => lumaAt(photo, Math.round(y) * photo.width + Math.round(x)) + 20;
  const contrasts = SIDES.flatMap(side => [arms[side], legs[side]]).flatMap(({ outer, inner }) =>
    evenSteps(0.2, 0.9, 20).flatMap(share => {
      const [left, right] = [0.2, 0.8]
        .map(inward => between(pointAt(outer, share), pointAt(inner, share), inward))
        .sort((a, b) => a.x - b.x);
      const alike = regionAt(left) === regionAt(right) && regionAt(left) !== Region.background;
      return alike ? [(luma(right) - luma(left)) / (luma(right) + luma(left))] : [];
    }),
  );
  return clamp((median(contrasts) ?? 0) / 0.6, -0.16, 0.16);
}

/** The brightness round a limb or the trunk, where `depth` is how much its edges lose. */
export function roundness({ fromRight }: Light, across: number, depth: number): number {
  const squared = across * across;
  return (
    1 + fromRight * across + depth * (0.22 - 0.45 * squared - 0.55 * squared * squared * squared)
  );
}
