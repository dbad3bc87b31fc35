import { beforeAll, describe, expect, test } from 'vitest';
import { drawFigure } from '../../../../dev/samples/figure';
import { sampleGarment } from '../../../../dev/samples/garments';
import { between, middleOf, spanOf } from '../../geometry';
import { Region } from '../../person';
import { strokes } from '../../person/skeleton';
import { cropPicture, decodePicture, valueAt } from '../../raster';
import { Part } from '../reading';
import { findWearer, liftPiece } from '.';

const outfit = { top: 'tee', topColour: '#2f55b0', bottomColour: '#2f5a35' };

/** The share of a cut-out in which one of red, green and blue is the strongest. */
function shareLedBy({ data }, channel) {
  let [led, opaque] = [0, 0];
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] === 0) continue;
    opaque++;
    led += data[at + channel] === Math.max(data[at], data[at + 1], data[at + 2]);
  }
  return led / opaque;
}

describe('a model in a blue tee and green leggings', () => {
  let photo, wearer;
  beforeAll(async () => {
    photo = await decodePicture(await drawFigure(outfit), 1280);
    wearer = await findWearer(photo);
  });

  test('wears separates', () => {
    expect(wearer.pieces.toSorted()).toEqual(['bottom', 'jacket', 'top']);
  });

  test('gives up the tee with its sleeves, to scale and free of skin', () => {
    const { cutout, parts, shape, worn } = liftPiece(wearer, 'top');
    const { x, y } = between(shape.shoulder.left, shape.cuffs.left.outer, 0.5);
    expect(shareLedBy(cutout, 2)).toBeGreaterThan(0.99);
    expect(valueAt(parts, x, y)).toBe(Part.leftLimb);
    expect(shape.neckline.y).toBeGreaterThan(middleOf(shape.neck).y);
    expect(spanOf(shape.armpit) / worn.pixelsPerCm).toBeCloseTo(30, -1);
  });

  test('gives up the leggings as two legs', () => {
    const { cutout, parts, shape } = liftPiece(wearer, 'bottom');
    const { x, y } = between(shape.cuffs.right.inner, shape.cuffs.right.outer, 0.5);
    expect(shareLedBy(cutout, 1)).toBeGreaterThan(0.98);
    expect(valueAt(parts, x, y - 20)).toBe(Part.rightLimb);
    expect(shape.crotch.y / cutout.height).toBeLessThan(0.4);
  });

  test('has the cloth behind a lock of hair made up', () => {
    const { ear, shoulder, hip } = wearer.pose;
    const lock = strokes(photo, [[ear.left, between(shoulder.left, hip.right, 0.4)]], 20).data;
    const red = [200, 40, 20, 255];
    const pixels = photo.data.map((value, at) => (lock[at >> 2] ? red[at % 4] : value));
    const regions = wearer.regions.data.map((region, at) => (lock[at] ? Region.hair : region));
    const { cutout, parts } = liftPiece(
      { ...wearer, photo: { ...photo, data: pixels }, regions: { ...photo, data: regions } },
      'top',
    );
    const area = ({ data }) => data.filter(Boolean).length;
    expect(shareLedBy(cutout, 2)).toBeGreaterThan(0.99);
    expect(area(parts) / area(liftPiece(wearer, 'top').parts)).toBeCloseTo(1, 1);
  });

  test('cropped at the chin and thighs, offers only the top', async () => {
    const cropped = cropPicture(photo, { left: 220, top: 225, width: 520, height: 520 });
    expect((await findWearer(cropped)).pieces).toEqual(['top', 'jacket']);
  });
});

test.each(['tee', 'hoodie', 'coat', 'jeans'])('nobody wears a flat %s', async name => {
  const { photo } = await sampleGarment(name, '#c89b78');
  expect(await findWearer(await decodePicture(photo, 1280))).toBeNull();
});
