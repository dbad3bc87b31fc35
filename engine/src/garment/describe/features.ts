import { Refusal } from '@hemline/domain';
import { sum } from 'd3-array';
import { mix } from '../../geometry';
import { MOBILENET_SIDE, runMobilenet } from '../../models/mobilenet';
import { alphaOf, boundsOf, boxBlur, resizeMask, toPicture, toSharp } from '../../raster';
import type { Mask, Picture } from '../../raster';

const MARGIN = 6;
const OUTLINE_SIDE = 56;
const BACKDROP = 240;

async function centred(cutout: Picture): Promise<Picture> {
  const bounds = boundsOf(alphaOf(cutout));
  if (!bounds) throw new Refusal('no_garment', 'No garment was found in the picture.');
  const side = MOBILENET_SIDE - 2 * MARGIN;
  const background = '#0000';
  return toPicture(
    toSharp(cutout)
      .extract(bounds)
      .resize(side, side, { fit: 'contain', background })
      .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background }),
  );
}

/** Like a shop photo. The shadow keeps a white garment's outline in view. */
function onBackdrop({ data }: Picture, alpha: Mask): Uint8Array {
  const shadow = boxBlur(alpha, 3).data;
  const rgb = new Uint8Array(shadow.length * 3);
  for (let pixel = 0; pixel < shadow.length; pixel++) {
    const behind = BACKDROP - 0.6 * shadow[pixel];
    for (let channel = 0; channel < 3; channel++) {
      rgb[pixel * 3 + channel] = mix(behind, data[pixel * 4 + channel], alpha.data[pixel] / 255);
    }
  }
  return rgb;
}

/** Three of MobileNet's layers and the piece's outline, end to end. Training uses the same. */
export async function featuresOf(cutout: Picture): Promise<Float32Array> {
  const view = await centred(cutout);
  const alpha = alphaOf(view);
  const outline = await resizeMask(alpha, { width: OUTLINE_SIDE, height: OUTLINE_SIDE });
  const layers = await runMobilenet(onBackdrop(view, alpha), ['parts', 'objects', 'pooled']);
  const parts = [...layers, Float32Array.from(outline.data, cover => cover / 255)];
  const features = new Float32Array(sum(parts, part => part.length));
  let filled = 0;
  for (const part of parts) {
    features.set(part, filled);
    filled += part.length;
  }
  return features;
}
