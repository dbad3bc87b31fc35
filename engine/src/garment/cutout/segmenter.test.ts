import { expect, test } from 'vitest';
import { overlapOf } from '../../../../dev/evaluate/overlap';
import { sampleGarment } from '../../../../dev/samples/garments';
import { decodePicture, lumaAt, maskWhere } from '../../raster';
import { correctSaliency } from './segmenter';

async function loadTee() {
  const { photo } = await sampleGarment('tee', '#23405e', { backdrop: '#d7c5ac' });
  const picture = await decodePicture(photo, 320);
  return { picture, mask: maskWhere(picture, pixel => lumaAt(picture, pixel) < 130) };
}

test('a side that the saliency mask lacks is restored', async () => {
  const { picture, mask } = await loadTee();
  const isRightOfCut = pixel => pixel % mask.width > 0.35 * mask.width;
  const partial = maskWhere(mask, pixel => mask.data[pixel] > 0 && isRightOfCut(pixel));

  expect(overlapOf(await correctSaliency(picture, partial), mask)).toBeGreaterThan(0.95);
});

test('an accurate saliency mask needs no correction', async () => {
  const { picture, mask } = await loadTee();
  expect(await correctSaliency(picture, mask)).toBeNull();
});
