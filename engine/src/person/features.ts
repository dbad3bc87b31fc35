// The parser's input. Training and inference share it, so a change here needs new weights.
import { faceColour } from '../pose/face';
import { blankField, blankMask, boxBlur, getChannel, lumaAt, viewAsPacked } from '../raster';
import type { Mask, Picture } from '../raster';
import type { Scene } from './scene';
import { SKELETON_PLANES, skeletonPlanes } from './skeleton';

export const FEATURE_PLANES = 7 + SKELETON_PLANES;

/** One byte a pixel, plane after plane. All are 0 beyond the photo's edges. */
export function featuresOf(scene: Scene): Uint8Array {
  const { view, matte, pose } = scene;
  const area = (view.width * view.height) | 0;
  const features = new Uint8Array(FEATURE_PLANES * area);
  const planes = [
    detail(view),
    likeFace(scene),
    likeBackdrop(scene),
    ...skeletonPlanes(view, pose),
  ];
  planes.forEach(({ data }, index) => features.set(data, (4 + index) * area));
  const colours = viewAsPacked(view).data;
  const coverages = matte.data;
  for (let pixel = 0; pixel < area; pixel++) {
    const colour = colours[pixel];
    if (getChannel(colour, 3) === 0) {
      for (let at = 4 * area + pixel; at < features.length; at += area) features[at] = 0;
      continue;
    }
    features[pixel] = getChannel(colour, 0);
    features[area + pixel] = getChannel(colour, 1);
    features[2 * area + pixel] = getChannel(colour, 2);
    features[3 * area + pixel] = coverages[pixel] * 255;
  }
  return features;
}

/** Faint edges made strong, such as a white hem on white shorts. */
function detail(view: Picture): Mask {
  const luma = blankField(view);
  for (let pixel = 0; pixel < luma.data.length; pixel++) luma.data[pixel] = lumaAt(view, pixel);
  const around = boxBlur(luma, 2).data;
  const plane = blankMask(view);
  for (let pixel = 0; pixel < around.length; pixel++) {
    const step = luma.data[pixel] - around[pixel];
    plane.data[pixel] = 128 + (127 * step) / (Math.abs(step) + 6);
  }
  return plane;
}

/** Compares hue apart from brightness, so that it serves every skin tone alike. */
function likeFace({ view, pose }: Scene): Mask {
  const plane = blankMask(view);
  const face = faceColour(view, pose);
  if (!face) return plane;
  const { data } = view;
  const faceSum = face[0] + face[1] + face[2] + 24;
  const faceWarmth = (face[0] - face[2]) / faceSum;
  const faceGreen = (face[0] + face[2] - 2 * face[1]) / faceSum;
  for (let pixel = 0, at = 0; at < data.length; pixel++, at += 4) {
    const sum = data[at] + data[at + 1] + data[at + 2] + 24;
    const warmth = ((data[at] - data[at + 2]) / sum - faceWarmth) / 0.07;
    const green = ((data[at] + data[at + 2] - 2 * data[at + 1]) / sum - faceGreen) / 0.045;
    const light = (sum - faceSum) / (sum + faceSum) / 0.28;
    plane.data[pixel] = 255 / (1 + warmth * warmth + green * green + light * light);
  }
  return plane;
}

const BACKDROP_SAMPLES = 6;

/** Compares with the colours just beyond the body on each side, which shows up gaps in it. */
function likeBackdrop({ view, matte }: Scene): Mask {
  const { width, height, data } = view;
  const plane = blankMask(view);
  for (let y = 0; y < height; y++) {
    const row = matte.data.subarray(y * width, (y + 1) * width);
    const first = row.findIndex(coverage => coverage > 0.1);
    const last = row.findLastIndex(coverage => coverage > 0.1);
    if (first < 0) plane.data.fill(255, y * width, (y + 1) * width);
    for (const start of first < 0 ? [] : [first - 2 - BACKDROP_SAMPLES, last + 3]) {
      if (start < 0 || start + BACKDROP_SAMPLES > width) continue;
      let [red, green, blue] = [0, 0, 0];
      for (let i = 0, at = (y * width + start) * 4; i < BACKDROP_SAMPLES; i++, at += 4) {
        red += data[at] / BACKDROP_SAMPLES;
        green += data[at + 1] / BACKDROP_SAMPLES;
        blue += data[at + 2] / BACKDROP_SAMPLES;
      }
      for (let pixel = y * width, at = pixel * 4; pixel < (y + 1) * width; pixel++, at += 4) {
        const lighter = data[at + 1] - green;
        const tinted = Math.abs(data[at] - red - lighter) + Math.abs(data[at + 2] - blue - lighter);
        const likeness = 255 / (1 + Math.abs(lighter) / 30 + tinted / 12);
        if (likeness > plane.data[pixel]) plane.data[pixel] = likeness;
      }
    }
  }
  return plane;
}
