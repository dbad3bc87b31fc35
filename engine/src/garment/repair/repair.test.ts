import { describe, expect, test } from 'vitest';
import { overlapOf } from '../../../../dev/evaluate/overlap';
import { sampleGarment } from '../../../../dev/samples/garments';
import { add, between, middleOf } from '../../geometry';
import { alphaOf, blankPicture, decodePicture, lumaAt, maskWhere, valueAt } from '../../raster';
import { analyseMasked } from '../analyse';
import { fitColourModel } from '../cutout/palette';
import { trimByColour } from '../cutout/trimByColour';
import { Part } from '../reading';
import { deepenArmholes } from './armholes';
import { raiseCrotch } from './crotch';
import { hideEdgeBands } from './edgeBands';
import { correctExposure } from './exposure';
import { repairEdges } from './repairEdges';
import { correctSubtype } from './subtype';

const NAVY = '#23405e';
const FLOOR = [200, 170, 120];

function listDiscPixels({ width, height }, centre, radius) {
  const pixels = Array.from({ length: width * height }, (_, pixel) => pixel);
  return pixels.filter(
    pixel => Math.hypot((pixel % width) - centre.x, pixel / width - centre.y) < radius,
  );
}

/** Paints a disc of the floor's colour as `part`. With `Part.none`, erases the disc. */
function paintDisc({ cutout, parts }, centre, radius, part) {
  for (const pixel of listDiscPixels(cutout, centre, radius)) {
    cutout.data.set([...FLOOR, part === Part.none ? 0 : 255], pixel * 4);
    parts.data[pixel] = part;
  }
}

const getLuma = (picture, { x, y }) =>
  lumaAt(picture, Math.round(y) * picture.width + Math.round(x));

/** A perfect reading, with the colour model that it would have on a floor. */
async function createGarment(name) {
  const { reading } = await sampleGarment(name, NAVY);
  const { cutout, parts } = reading;
  const floor = maskWhere(parts, pixel => parts.data[pixel] === Part.none);
  const data = cutout.data.map((value, i) => (floor.data[i >> 2] ? FLOOR[i % 4] : value));
  return { ...reading, colourModel: fitColourModel({ ...cutout, data }, alphaOf(cutout), floor) };
}

function createPlainPicture(level) {
  const picture = blankPicture({ width: 20, height: 20 });
  picture.data.fill(level);
  return picture;
}

describe('repairEdges', () => {
  test('fills a notch in a side seam with cloth', async () => {
    const tee = await createGarment('tee');
    const notch = add(between(tee.shape.armpit.left, tee.shape.hem.left, 0.6), { x: 20, y: 0 });
    paintDisc(tee, notch, 45, Part.none);
    await repairEdges(tee, tee.colourModel);
    expect(valueAt(tee.parts, notch.x, notch.y)).toBe(Part.body);
    expect(getLuma(tee.cutout, notch)).toBeLessThan(90);
  });

  test('removes a spur from a side seam', async () => {
    const tee = await createGarment('tee');
    const spur = add(between(tee.shape.armpit.left, tee.shape.hem.left, 0.6), { x: -10, y: 0 });
    paintDisc(tee, spur, 14, Part.body);
    await repairEdges(tee, tee.colourModel);
    expect(valueAt(tee.parts, spur.x - 5, spur.y)).toBe(Part.none);
  });

  test('repaints floor that was kept beside an inseam', async () => {
    const jeans = await createGarment('jeans');
    const { crotch, cuffs } = jeans.shape;
    const patch = add(between(crotch, cuffs.left.inner, 0.2), { x: -16, y: 0 });
    for (const y of [-25, 0, 25]) paintDisc(jeans, add(patch, { x: 0, y }), 16, Part.leftLimb);
    await repairEdges(jeans, jeans.colourModel);
    expect(getLuma(jeans.cutout, patch)).toBeLessThan(110);
  });

  test('keeps a floor-coloured print beside an outer seam', async () => {
    const jeans = await createGarment('jeans');
    const print = add(jeans.shape.cuffs.left.outer, { x: 30, y: -80 });
    paintDisc(jeans, print, 16, Part.leftLimb);
    await repairEdges(jeans, jeans.colourModel);
    expect(getLuma(jeans.cutout, print)).toBeGreaterThan(150);
  });

  test("repaints a hanger's clip on a waistband", async () => {
    const skirt = await createGarment('skirt');
    const clip = add(skirt.shape.waist.left, { x: 50, y: 20 });
    paintDisc(skirt, clip, 12, Part.body);
    await repairEdges(skirt, skirt.colourModel);
    expect(getLuma(skirt.cutout, clip)).toBeLessThan(110);
  });

  test.each(['vest', 'jeans', 'hoodie'])('keeps the correct outline of the %s', async name => {
    const garment = await createGarment(name);
    const expected = alphaOf(garment.cutout);
    await repairEdges(garment, garment.colourModel);
    expect(overlapOf(alphaOf(garment.cutout), expected)).toBeGreaterThan(0.97);
  });
});

describe('a tee on a striped floor', () => {
  async function createScene() {
    const { photo } = await sampleGarment('tee', NAVY, { backdrop: `rgb(${FLOOR.join()})` });
    const picture = await decodePicture(photo, 700);
    const mask = maskWhere(picture, pixel => lumaAt(picture, pixel) < 130);
    mask.data.forEach((isCloth, pixel) => {
      if (!isCloth && (pixel % picture.width) % 12 < 6) picture.data[pixel * 4] -= 40;
    });
    return { picture, mask };
  }

  test('has a patch of floor below its hem trimmed off', async () => {
    const { picture, mask } = await createScene();
    const withFloor = { ...mask, data: mask.data.slice() };
    const hem = { x: picture.width / 2, y: 0.9 * picture.height };
    for (const pixel of listDiscPixels(mask, hem, 130)) withFloor.data[pixel] = 255;
    expect(overlapOf(await trimByColour(picture, withFloor), mask)).toBeGreaterThan(0.97);
  });

  test('loses a separate object that the mask included', async () => {
    const { picture, mask } = await createScene();
    const expected = await analyseMasked(picture, mask, { subtype: 'tee' });
    const objectStart = Math.round(0.92 * picture.height) * picture.width;
    for (let pixel = objectStart; pixel < mask.data.length; pixel++) {
      picture.data.set([20, 90, 30], pixel * 4);
      mask.data[pixel] = 255;
    }
    const { reading } = await analyseMasked(picture, mask, { subtype: 'tee' });
    expect(reading.cutout.height).toBeCloseTo(expected.reading.cutout.height, -1);
  });
});

describe('raiseCrotch', () => {
  test('moves a crotch from the ankles to the hips', async () => {
    const { shape } = await createGarment('jeans');
    const crotch = { x: middleOf(shape.waist).x, y: 0.85 * shape.cuffs.left.inner.y };
    expect(raiseCrotch({ ...shape, crotch }).crotch.y / shape.cuffs.left.inner.y).toBeLessThan(0.4);
  });

  test.each(['jeans', 'shorts'])('keeps the correct crotch of %s', async name => {
    const { shape } = await createGarment(name);
    expect(raiseCrotch(shape)).toEqual(shape);
  });
});

describe('deepenArmholes', () => {
  test('moves an armpit from the shoulder to the level of the other', async () => {
    const { shape, cutout } = await createGarment('tee');
    const armpit = { ...shape.armpit, right: shape.shoulder.right };
    const repaired = deepenArmholes({ ...shape, armpit }, alphaOf(cutout), 'tee');
    expect(repaired.armpit.right.y / shape.armpit.right.y).toBeCloseTo(1, 1);
  });

  test('hangs a tee that was read as strapless from the shoulders', async () => {
    const { shape, cutout } = await createGarment('tee');
    const strapless = { ...shape, hangsFrom: 'bust', cuffs: null };
    expect(deepenArmholes(strapless, alphaOf(cutout), 'tee').hangsFrom).toBe('shoulders');
  });
});

describe('correctExposure', () => {
  test('brightens a cut-out from a photo with no highlights', () => {
    const cutout = createPlainPicture(100);
    correctExposure(cutout, createPlainPicture(130));
    expect(lumaAt(cutout, 0)).toBeGreaterThan(120);
  });

  test('keeps dark cloth from a well-exposed photo', () => {
    const cutout = createPlainPicture(40);
    correctExposure(cutout, createPlainPicture(230));
    expect(lumaAt(cutout, 0)).toBeCloseTo(40);
  });
});

describe('hideEdgeBands', () => {
  /** The part at the middle of a tee's hem, after a pale band is painted over some of its width. */
  async function readHemBand(widthFraction) {
    const tee = await createGarment('tee');
    const { left, right } = tee.shape.hem;
    const centre = middleOf(tee.shape.hem);
    tee.parts.data.forEach((part, pixel) => {
      const offset = Math.abs((pixel % tee.parts.width) - centre.x) / (right.x - left.x);
      const isInBand = pixel / tee.parts.width > centre.y - 20 && offset < widthFraction / 2;
      if (part === Part.body && isInBand) tee.cutout.data.set(FLOOR, pixel * 4);
    });
    hideEdgeBands(tee, true);
    return valueAt(tee.parts, centre.x, centre.y - 8);
  }

  test('hides a band along part of the hem', async () => {
    expect(await readHemBand(0.5)).toBe(Part.innerBack);
  });

  test('keeps a trim along the whole hem', async () => {
    expect(await readHemBand(1.1)).toBe(Part.body);
  });
});

describe('correctSubtype', () => {
  test.each([
    ['shorts', 'trousers', 'shorts'],
    ['jeans', 'shorts', 'trousers'],
    ['jeans', 'leggings', undefined],
  ])('%s described as %s become %s', async (name, subtype, expected) => {
    const { reading } = await sampleGarment(name, NAVY);
    expect(correctSubtype({ ...reading, subtype }, true)).toBe(expected);
  });
});
