// Retinex: light changes gradually across cloth, while prints and panels have sharp edges. Integrating
// only the gradual changes of brightness therefore recovers the shading.
import { mean, quantile, range, sum } from 'd3-array';
import { clamp } from '../../geometry';
import { blankField, blankMask, dilate, fieldOf, lumaAt, maskWhere } from '../../raster';
import type { Field, Mask, Picture } from '../../raster';

/** Added to each level before its logarithm, so that noise in black cloth is not an edge. */
const BLACK_OFFSET = 14;
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) =>
  Math.log(level + 3 * BLACK_OFFSET),
);
/** Steps between neighbouring pixels above which they differ in dye, in log levels. */
const MAX_SHADING_STEP = { luma: 0.26, chroma: 0.14 };
/** The cloth has its true colour at this quantile of the shading. */
const LIT_QUANTILE = 0.6;
const MAX_SLOPE_GAP = 0.4;
const OPAQUE_ALPHA = 250;
const SWEEP_COUNT = 100;
const OVER_RELAXATION = 1.955;

/** The opaque pixels, without the border of the picture, so that each has four neighbours. */
function findSupport(cutout: Picture): Mask {
  const { width, height, data } = cutout;
  return maskWhere(cutout, pixel => {
    const isOnBorder = pixel < width || pixel >= (height - 1) * width || (pixel + 1) % width < 2;
    return !isOnBorder && data[pixel * 4 + 3] >= OPAQUE_ALPHA;
  });
}

/** Marks the pixels at or beside a sharp change of brightness or hue. */
function findDyeEdges(picture: Picture, logLuma: Field, support: Mask): Mask {
  const { data } = picture;
  const getStep = (a: number, b: number, channel: number) =>
    LOG_LEVELS[data[a * 4 + channel]] - LOG_LEVELS[data[b * 4 + channel]];
  const isSharp = (a: number, b: number) => {
    const red = getStep(a, b, 0);
    const green = getStep(a, b, 1);
    const blue = getStep(a, b, 2);
    return (
      Math.abs(logLuma.data[a] - logLuma.data[b]) > MAX_SHADING_STEP.luma ||
      Math.max(red, green, blue) - Math.min(red, green, blue) > MAX_SHADING_STEP.chroma
    );
  };
  const edges = blankMask(picture);
  for (let pixel = 0; pixel < edges.data.length; pixel++) {
    for (const other of [pixel + 1, pixel + picture.width]) {
      if (support.data[pixel] && support.data[other] && isSharp(pixel, other))
        edges.data[pixel] = edges.data[other] = 255;
    }
  }
  return dilate(edges, 1);
}

/** Solves Poisson's equation for the field with the steps of `logLuma`, but none across `edges`. */
function integrateSteps(logLuma: Field, edges: Mask, support: Mask, pixels: number[]): Field {
  const { width } = support;
  const [divergences, weights] = [new Float32Array(pixels.length), new Float32Array(pixels.length)];
  pixels.forEach((pixel, i) => {
    const neighbours = [pixel - 1, pixel + 1, pixel - width, pixel + width].filter(
      other => support.data[other],
    );
    weights[i] = 1 / Math.max(1, neighbours.length);
    for (const other of neighbours) {
      if (!edges.data[pixel] || !edges.data[other])
        divergences[i] += logLuma.data[pixel] - logLuma.data[other];
    }
  });
  // The field stays 0 outside `support`, so those neighbours add nothing.
  const field = blankField(logLuma);
  const { data } = field;
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let i = 0; i < pixels.length; i++) {
      const pixel = pixels[i];
      const total = data[pixel + 1] + data[pixel - width] + data[pixel + width] + data[pixel - 1];
      data[pixel] += OVER_RELAXATION * ((total + divergences[i]) * weights[i] - data[pixel]);
    }
  }
  return field;
}

/** The slope of each channel's log against `shading`, over `pixels` of one dye. */
function fitChannelSlopes({ data }: Picture, shading: Field, pixels: number[]): number[] {
  const meanShading = mean(pixels, pixel => shading.data[pixel]) ?? 0;
  const deviations = pixels.map(pixel => shading.data[pixel] - meanShading);
  const variance = sum(deviations, deviation => deviation ** 2);
  return [0, 1, 2].map(channel => {
    const covariance = sum(
      pixels,
      (pixel, i) => deviations[i] * Math.log(data[pixel * 4 + channel] + BLACK_OFFSET),
    );
    return variance > 0 ? clamp(covariance / variance, 1 - MAX_SLOPE_GAP, 1 + MAX_SLOPE_GAP) : 1;
  });
}

interface Shading {
  /** The log of the light, relative to that on well-lit cloth. It is 0 outside `support`. */
  shading: Field;
  support: Mask;
  /** How strongly red, green and blue follow it, since a shadow is lit by light of another colour. */
  channelSlopes: number[];
}

/** `cutout` should be about 100 pixels across. */
export function estimateShading(cutout: Picture): Shading {
  const support = findSupport(cutout);
  const pixels = range(support.data.length).filter(pixel => support.data[pixel]);
  const logLuma = fieldOf(cutout, pixel => Math.log(lumaAt(cutout, pixel) + BLACK_OFFSET));
  const integrated = integrateSteps(
    logLuma,
    findDyeEdges(cutout, logLuma, support),
    support,
    pixels,
  );
  const [litIntegral, litLuma] = [integrated, logLuma].map(
    ({ data }) => quantile(pixels, LIT_QUANTILE, pixel => data[pixel]) ?? 0,
  );

  const shading = blankField(cutout);
  for (const pixel of pixels) {
    // Pleats are sharp on one side only and integrate to a false ramp, so the picture bounds it.
    const observed = logLuma.data[pixel] - litLuma;
    const estimated = integrated.data[pixel] - litIntegral;
    shading.data[pixel] = clamp(estimated, Math.min(0, observed), Math.max(0, observed));
  }
  const mainDye = pixels.filter(
    pixel =>
      Math.abs(logLuma.data[pixel] - litLuma - shading.data[pixel]) < MAX_SHADING_STEP.luma / 2,
  );
  return { shading, support, channelSlopes: fitChannelSlopes(cutout, shading, mainDye) };
}
