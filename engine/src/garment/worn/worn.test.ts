import { beforeAll, describe, expect, test } from 'vitest';
import { overlapOf } from '../../../../dev/evaluate/overlap';
import { drawFigure } from '../../../../dev/samples/figure';
import { sampleGarment } from '../../../../dev/samples/garments';
import { between, middleOf, spanOf } from '../../geometry';
import { Region } from '../../person';
import { strokes } from '../../person/skeleton';
import { alphaOf, cropPicture, decodePicture, toMask, toSharp, valueAt } from '../../raster';
import { Part } from '../reading';
import { readWorn } from '../readWorn';
import { findWearer, inferSubtype, liftPiece } from '.';
import { relabelLegwear } from './legwear';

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

const findDrawnWearer = async options =>
  findWearer(await decodePicture(await drawFigure(options), 1280));

/** A copy of `wearer` whose selected pixels have `colour` and are labelled as `region`. */
function paintPixels(wearer, isSelected, colour, region) {
  const { photo, regions } = wearer;
  const rgba = [...colour, 255];
  return {
    ...wearer,
    photo: {
      ...photo,
      data: photo.data.map((value, i) => (isSelected(i >> 2) ? rgba[i % 4] : value)),
    },
    regions: { ...regions, data: regions.data.map((value, i) => (isSelected(i) ? region : value)) },
  };
}

function paintStroke(wearer, path, radius, colour, region) {
  const stroke = strokes(wearer.photo, [path], radius).data;
  return paintPixels(wearer, pixel => stroke[pixel] > 0, colour, region);
}

function coverShoulderWithHair(wearer) {
  const { ear, shoulder, hip } = wearer.pose;
  const path = [ear.left, between(shoulder.left, hip.right, 0.4)];
  return paintStroke(wearer, path, 28, [200, 40, 20], Region.hair);
}

function bareShoulders(wearer) {
  const { photo, regions, pose } = wearer;
  const chestY = between(middleOf(pose.shoulder), middleOf(pose.hip), 0.2).y;
  const isBared = pixel => pixel < chestY * photo.width && regions.data[pixel] === Region.upper;
  return paintPixels(wearer, isBared, [210, 159, 120], Region.skin);
}

const countClothPixels = ({ parts }) => parts.data.filter(Boolean).length;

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
    const covered = liftPiece(coverShoulderWithHair(wearer), 'top');
    expect(shareLedBy(covered.cutout, 2)).toBeGreaterThan(0.99);
    expect(countClothPixels(covered) / countClothPixels(liftPiece(wearer, 'top'))).toBeCloseTo(
      1,
      1,
    );
  });

  test('has fingers that were labelled as cloth repainted', () => {
    const { hip, knee } = wearer.pose;
    const hand = between(hip.left, knee.left, 0.2);
    const finger = [hand, { x: hand.x, y: hand.y + 40 }];
    const painted = paintStroke(wearer, finger, 5, [240, 170, 130], Region.lower);
    const pose = { ...wearer.pose, knuckles: { ...wearer.pose.knuckles, left: hand } };
    const { cutout, parts } = liftPiece({ ...painted, pose }, 'bottom');
    expect(parts.data.filter((part, pixel) => part && cutout.data[pixel * 4] > 230)).toHaveLength(
      0,
    );
  });

  /** Paints a red strip down the front, between two fractions of the way from shoulders to hips. */
  function paintFront(start, end) {
    const { shoulder, hip } = wearer.pose;
    const path = [start, end].map(fraction => between(middleOf(shoulder), middleOf(hip), fraction));
    const strip = strokes(photo, [path], 30).data;
    const isSelected = pixel => strip[pixel] > 0 && wearer.regions.data[pixel] === Region.upper;
    return paintPixels(wearer, isSelected, [210, 40, 40], Region.upper);
  }

  test('gives an open jacket without the top beneath it', () => {
    const { cutout, parts, shape } = liftPiece(paintFront(-0.2, 1.2), 'jacket');
    const chest = middleOf(shape.armpit);
    expect(valueAt(parts, chest.x, chest.y)).toBe(Part.none);
    expect(shareLedBy(cutout, 2)).toBeGreaterThan(0.99);
  });

  test('keeps a print that touches neither the neck nor the hem', () => {
    expect(liftPiece(paintFront(0.3, 0.6), 'jacket').isOpenJacket).toBe(false);
  });

  test('has dark legs below a pale skirt labelled as legwear', () => {
    const { hip, knee } = wearer.pose;
    const isLower = pixel => wearer.regions.data[pixel] === Region.lower;
    const isSkirt = pixel => {
      const [x, y] = [pixel % photo.width, pixel / photo.width];
      return Math.abs(x - middleOf(hip).x) < 130 && y > hip.left.y && y < knee.left.y - 60;
    };
    const inTights = paintPixels(wearer, isLower, [20, 20, 20], Region.lower);
    const regions = relabelLegwear(paintPixels(inTights, isSkirt, [220, 200, 90], Region.lower));
    expect(valueAt(regions, knee.left.x, knee.left.y)).toBe(Region.skin);
    expect(valueAt(relabelLegwear(inTights), knee.left.x, knee.left.y)).toBe(Region.lower);
  });

  test('gives a skirt when the subtype is known to be one', async () => {
    const { reading } = await readWorn(wearer, 'bottom', { subtype: 'skirt' });
    expect(reading.shape.kind).toBe('skirt');
  });

  test('cropped at the chin and thighs, offers only the top', async () => {
    const cropped = cropPicture(photo, { left: 220, top: 225, width: 520, height: 520 });
    expect((await findWearer(cropped)).pieces).toEqual(['top', 'jacket']);
  });
});

describe('a model in a vest and shorts', () => {
  let wearer;
  beforeAll(async () => {
    wearer = await findDrawnWearer({ ...outfit, top: 'vest', bottom: 'shorts' });
  });

  test('keeps both straps when hair covers one', () => {
    const covered = liftPiece(coverShoulderWithHair(wearer), 'top');
    const { shape } = liftPiece(wearer, 'top');
    expect(Math.abs(spanOf(covered.shape.neck) / spanOf(shape.neck) - 1)).toBeLessThan(0.08);
    expect(spanOf(covered.shape.shoulder) / spanOf(shape.shoulder)).toBeCloseTo(1, 1);
  });

  test('gives a symmetric outline when a hand covers one side seam', async () => {
    const { hip, shoulder } = wearer.pose;
    const waist = between(shoulder.left, hip.left, 0.6);
    const hand = [waist, { x: waist.x - 30, y: waist.y }];
    const { cutout } = liftPiece(
      paintStroke(wearer, hand, 25, [210, 160, 120], Region.skin),
      'top',
    );
    const mirrored = await toMask(toSharp(alphaOf(cutout)).flop());
    expect(overlapOf(alphaOf(cutout), mirrored)).toBeGreaterThan(0.99);
  });

  test('with bare shoulders gives a strapless top', () => {
    expect(liftPiece(bareShoulders(wearer), 'top').shape.hangsFrom).toBe('bust');
  });

  test('keeps straps so thin that they were labelled as skin', () => {
    const { shoulder } = wearer.pose;
    let strapped = bareShoulders(wearer);
    for (const fraction of [0.18, 0.82]) {
      const { x, y } = between(shoulder.left, shoulder.right, fraction);
      const strap = [
        { x, y: y - 45 },
        { x, y: y + 70 },
      ];
      strapped = paintStroke(strapped, strap, 3, [47, 85, 176], Region.skin);
    }
    expect(liftPiece(strapped, 'top').shape.hangsFrom).toBe('straps');
  });

  test('gives shorts, not a skirt', () => {
    const lifted = liftPiece(wearer, 'bottom');
    expect(lifted.shape.kind).toBe('trousers');
    expect(inferSubtype('bottom', lifted)).toBe('shorts');
  });
});

test('a model whose clothes are the colour of their skin is found', async () => {
  const wearer = await findDrawnWearer({ topColour: '#c99873', bottomColour: '#c39470' });
  expect(wearer).not.toBeNull();
});

test.each(['tee', 'hoodie', 'coat', 'jeans'])('nobody wears a flat %s', async name => {
  const { photo } = await sampleGarment(name, '#c89b78');
  expect(await findWearer(await decodePicture(photo, 1280))).toBeNull();
});
