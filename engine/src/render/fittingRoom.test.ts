import { accessoryCutout } from '@hemline/dev/samples/accessories';
import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { colourShift } from '../../../dev/evaluate/renderMeasures';
import { Part } from '../garment/reading';
import { alphaOf, areaOf, boundsOf, cropPicture, decodePicture, maskWhere } from '../raster';
import { openFittingRoom } from '.';

const PIXELS_PER_CM = 1280 / 198;
const BODY = { heightCm: 170, chestCm: 92, waistCm: 78, hipsCm: 100 };
const OLD_CLOTHES = { top: 'tee', topColour: '#1f9d3a', bottomColour: '#7a1fa0' };

const bytes = await drawFigure(OLD_CLOTHES);
const photo = await decodePicture(bytes, 1280);
const room = await openFittingRoom(bytes, BODY);

const garmentOf = async (name, colour = '#2456c8') => (await sampleGarment(name, colour)).reading;
const wear = (garment, size = {}, where = room) => where.dress([{ garment, size }], 'standard');
const tryOn = async (name, size) => wear(await garmentOf(name), size);

const rowAt = belowCrownCm => Math.round((belowCrownCm + 14) * PIXELS_PER_CM);
const rowsOf = ({ data, width }, from, to) =>
  Buffer.from(data.subarray(rowAt(from) * width * 4, rowAt(to) * width * 4));

/** The mask's box, in cm from the crown and from the middle. */
function extentOf(mask) {
  const { left, top, width, height } = boundsOf(mask);
  const cm = pixels => pixels / PIXELS_PER_CM;
  return {
    left: cm(left - mask.width / 2),
    top: cm(top) - 14,
    hem: cm(top + height) - 14,
    width: cm(width),
    length: cm(height),
  };
}

/** The widths in cm of the separate runs of cloth on one row. */
function runsAt({ data, width }, belowCrownCm) {
  const row = data.subarray(rowAt(belowCrownCm) * width, (rowAt(belowCrownCm) + 1) * width);
  const runs =
    Array.from(row, value => (value > 127 ? '#' : ' '))
      .join('')
      .match(/#+/g) ?? [];
  return runs.map(run => run.length / PIXELS_PER_CM);
}

function coloured(picture, isLike) {
  return maskWhere(picture, pixel => isLike(...picture.data.subarray(pixel * 4, pixel * 4 + 3)));
}
const green = (r, g, b) => g > r + 50 && g > b + 40;
const purple = (r, g, b) => r > g + 45 && b > g + 60;
const blue = (r, g, b) => b > g + 50 && g > r + 15;
const red = (r, g, b) => r > g + 110 && r > b + 110;

describe('faults that other try-on systems have', () => {
  test('a vest does not take the old top’s sleeves', async () => {
    const { picture, mask } = await tryOn('vest');
    expect(areaOf(coloured(picture, green))).toBeLessThan(30);
    expect(extentOf(mask).width).toBeLessThan(extentOf(coloured(photo, green)).width - 6);
  });

  test('a shirt keeps its own length and long sleeves', async () => {
    const { mask } = await tryOn('shirt', { lengthCm: 78 });
    expect(extentOf(mask).hem).toBeGreaterThan(extentOf(coloured(photo, green)).hem + 15);
    expect(runsAt(mask, 74)).toHaveLength(3);
  });

  test('a dress replaces a top and leggings', async () => {
    const { picture, mask } = await tryOn('dress');
    expect(areaOf(coloured(picture, green)) + areaOf(coloured(picture, purple))).toBeLessThan(60);
    expect(extentOf(mask).top).toBeLessThan(30);
  });

  test('a skirt neither splits into legs nor clings', async () => {
    const { mask } = await tryOn('skirt');
    const nearHem = extentOf(mask).hem - 9;
    const legs = runsAt(coloured(photo, purple), nearHem);
    expect(legs).toHaveLength(2);
    expect(runsAt(mask, nearHem)).toHaveLength(1);
    expect(runsAt(mask, nearHem)[0]).toBeGreaterThan(legs[0] + legs[1] + 15);
  });

  test('the face, hands, legs and far background keep their pixels', async () => {
    const { picture } = await tryOn('tee', { lengthCm: 54 });
    expect(rowsOf(picture, -14, 20).equals(rowsOf(photo, -14, 20))).toBe(true);
    expect(rowsOf(picture, 88, 184).equals(rowsOf(photo, 88, 184))).toBe(true);
  });

  test('a print is not mirrored, and keeps its shape and size from one size to the next', async () => {
    const tee = await garmentOf('tee');
    const { width, height, data } = tee.cutout;
    const side = Math.round(width * 0.1);
    for (let y = 0; y < side; y++) {
      const start = (Math.round(height * 0.42) + y) * width + Math.round(width * 0.39);
      for (let x = 0; x < side; x++) data.set([230, 20, 20], (start + x) * 4);
    }
    const [medium, large] = await Promise.all(
      [
        { chestCm: 100, lengthCm: 64 },
        { chestCm: 108, lengthCm: 69 },
      ].map(async size => extentOf(coloured((await wear(tee, size)).picture, red))),
    );
    expect(medium.left + medium.width).toBeLessThan(0.5);
    expect(Math.abs(medium.width / medium.length - 1)).toBeLessThan(0.2);
    expect(Math.abs(large.width / medium.width - 1)).toBeLessThan(0.06);
  });

  test.each(['#b3202c', '#1d2a4d', '#e9c94a', '#161616'])('%s keeps its colour', async colour => {
    const tee = await garmentOf('tee', colour);
    expect(colourShift(tee.cutout, await wear(tee))).toBeLessThan(3);
  });

  test('an unchanged photo is a failure', async () => {
    const hat = accessory('hat');
    hat.cutout.data.fill(0);
    await expect(wear(hat)).rejects.toMatchObject({ code: 'render_unchanged' });
  });

  test('a photo stored sideways comes out upright', async () => {
    const sideways = await sharp(bytes).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
    const tee = await garmentOf('tee');
    const { picture, mask } = await wear(tee, {}, await openFittingRoom(sideways, BODY));
    expect(picture).toMatchObject({ width: 960, height: 1280 });
    expect(Math.abs(extentOf(mask).hem - extentOf((await wear(tee)).mask).hem)).toBeLessThan(1.5);
  });
});

describe('true size', () => {
  test.each([
    ['tee', 58],
    ['tee', 74],
    ['dress', 96],
    ['dress', 118],
    ['skirt', 52],
    ['jeans', 88],
  ])('a %s of %d cm is drawn that long', async (name, lengthCm) => {
    const { mask } = await tryOn(name, { lengthCm });
    expect(Math.abs(extentOf(mask).length - lengthCm)).toBeLessThan(2);
  });

  test('a larger size is drawn wider, and its ease is the chart’s less the body’s', async () => {
    const small = await tryOn('vest', { chestCm: 90, lengthCm: 62 });
    const large = await tryOn('vest', { chestCm: 114, lengthCm: 62 });
    expect(runsAt(large.mask, 66)[0]).toBeGreaterThan(runsAt(small.mask, 66)[0] + 3);
    expect(small.fits[0]).toMatchObject({
      fit: 'fitted',
      ease: { chestCm: -2 },
      approximate: false,
    });
    expect(large.fits[0]).toMatchObject({ fit: 'loose', ease: { chestCm: 22 } });
  });

  test('with no chart, the fit is approximate and the hem is still placed', async () => {
    const { fits } = await tryOn('jeans');
    expect(fits[0]).toMatchObject({ approximate: true, hem: { landmark: 'ankle' } });
  });

  test('trousers sit at the waist and follow each leg', async () => {
    const { mask } = await tryOn('jeans');
    expect(Math.abs(extentOf(mask).top - 69)).toBeLessThan(6);
    expect(runsAt(mask, 150)).toHaveLength(2);
  });

  test('HD is the same picture at twice the size', async () => {
    const large = await openFittingRoom(await drawFigure({ height: 2560 }), BODY);
    const pieces = [{ garment: await garmentOf('tee'), size: {} }];
    const [standard, hd] = await Promise.all(
      ['standard', 'hd'].map(quality => large.dress(pieces, quality)),
    );
    expect(hd.picture.height).toBe(2560);
    expect(areaOf(hd.mask) / areaOf(standard.mask)).toBeCloseTo(4, 1);
    expect(hd.fits).toEqual(standard.fits);
  });
});

describe('the check on every render', () => {
  test('refuses a garment pulled out of shape', async () => {
    await expect(tryOn('tee', { lengthCm: 150 })).rejects.toMatchObject({
      code: 'render_distorted',
    });
  });

  test('refuses a cut-out that has lost its cloth', async () => {
    const tee = await garmentOf('tee');
    tee.cutout.data.fill(0, Math.round(tee.cutout.height * 0.4) * tee.cutout.width * 4);
    await expect(wear(tee)).rejects.toMatchObject({ code: 'render_uncovered' });
  });
});

function accessory(subtype, category = 'accessory') {
  const drawn = accessoryCutout(subtype);
  const cutout = cropPicture(drawn, boundsOf(alphaOf(drawn)));
  const parts = alphaOf(cutout);
  parts.data = parts.data.map(alpha => (alpha > 0 ? Part.body : Part.none));
  return { category, subtype, cutout, parts, shape: { kind: 'solid' }, worn: null };
}

describe('outfits', () => {
  test('pieces are layered from the inside out, whatever order they come in', async () => {
    const garments = [
      await garmentOf('tee', '#e01414'),
      await garmentOf('jeans'),
      accessory('hat'),
    ];
    const { picture, fits } = await room.dress(
      garments.map(garment => ({ garment, size: {} })),
      'standard',
    );
    expect(runsAt(coloured(picture, red), 78)[0]).toBeGreaterThan(28);
    expect(runsAt(coloured(picture, blue), 78)).toEqual([]);
    expect(fits.map(fit => fit?.hem.landmark)).toEqual(['hip', 'ankle', undefined]);
  });

  test.each([
    ['hat', -12, 14, 40],
    ['glasses', 6, 17, 17],
    ['necklace', 22, 62, 18],
    ['tie', 24, 74, 13],
    ['belt', 62, 80, 38],
    ['bag', 82, 140, 55],
  ])(
    'a %s lies between %d and %d cm below the crown, under %d cm wide',
    async (name, from, to, widest) => {
      const { top, hem, width } = extentOf((await wear(accessory(name))).mask);
      expect(top).toBeGreaterThan(from);
      expect(hem).toBeLessThan(to);
      expect(width).toBeLessThan(widest);
    },
  );

  test('shoes seen from the side stand on the floor beside the feet', async () => {
    const { left, width, hem } = extentOf((await wear(accessory('sandals', 'shoes'))).mask);
    expect(left + width).toBeLessThan(-15);
    expect(Math.abs(width - 27)).toBeLessThan(3);
    expect(Math.abs(hem - 171)).toBeLessThan(4);
  });
});
