import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { overlapOf } from '../../../dev/evaluate/overlap';
import { sampleGarment } from '../../../dev/samples/garments';
import { distance, middleOf } from '../geometry';
import {
  alphaOf,
  decodePicture,
  dilate,
  encodePng,
  lumaAt,
  maskWhere,
  resizeMask,
} from '../raster';
import { analyseGarment, analyseMasked } from './analyse';
import { landmarksOf } from './parts/vocabulary';
import { Part } from './reading';

const outlineOverlap = async (found, truth) =>
  overlapOf(await resizeMask(alphaOf(found.cutout), truth.cutout), alphaOf(truth.cutout));

async function partOverlap(found, truth, part) {
  const only = ({ parts }) => maskWhere(parts, pixel => parts.data[pixel] === part);
  return overlapOf(await resizeMask(only(found), truth.parts), only(truth));
}

const blank = background => sharp({ create: { width: 600, height: 800, channels: 4, background } });

describe('a shop photo', () => {
  test.each(['stripedTop', 'vest', 'hoodie', 'dress', 'coat', 'jeans', 'skirt'])(
    'of the %s gives its outline, parts and key points',
    async name => {
      const { photo, reading: truth } = await sampleGarment(name);
      const { reading, placement } = await analyseGarment(photo, truth);

      expect(placement).toBe('onBody');
      expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.97);
      expect(await partOverlap(reading, truth, Part.body)).toBeGreaterThan(0.85);
      const [found, wanted] = [landmarksOf(reading.shape), landmarksOf(truth.shape)];
      expect(Object.keys(found)).toEqual(Object.keys(wanted));
      for (const [landmark, point] of Object.entries(wanted)) {
        expect(distance(found[landmark], point) / truth.cutout.height, landmark).toBeLessThan(0.1);
      }
    },
  );

  test('of an open jacket has its lining marked as hidden by the wearer', async () => {
    const { photo, reading: truth } = await sampleGarment('jacket');
    const { reading } = await analyseGarment(photo, truth);
    expect(await partOverlap(reading, truth, Part.innerBack)).toBeGreaterThan(0.7);
  });

  test('leaves no fringe of the backdrop, and a part for every pixel that shows', async () => {
    const { photo } = await sampleGarment('shirt', '#202020', { backdrop: '#ffffff' });
    const { cutout, parts } = (await analyseGarment(photo)).reading;
    const alpha = alphaOf(cutout).data;
    const rim = dilate(
      maskWhere(cutout, pixel => alpha[pixel] === 0),
      3,
    ).data;

    expect(
      alpha.filter((cover, pixel) => cover > 60 && rim[pixel] && lumaAt(cutout, pixel) > 110)
        .length,
    ).toBeLessThan(60);
    expect(alpha.every((cover, pixel) => cover > 0 === (parts.data[pixel] !== Part.none))).toBe(
      true,
    );
  });

  test('of white on white keeps the cloth around a bold print', async () => {
    const { photo, reading: truth } = await sampleGarment('tee', '#ffffff', {
      backdrop: '#ffffff',
    });
    const print = { create: { width: 200, height: 220, channels: 3, background: '#c01020' } };
    const printed = await sharp(photo)
      .composite([{ input: print }])
      .jpeg()
      .toBuffer();
    expect(await outlineOverlap((await analyseGarment(printed)).reading, truth)).toBeGreaterThan(
      0.96,
    );
  });
});

describe('the same tee is found', () => {
  const backdrop = '#b7a58c';
  test.each([
    ['tilted', photo => sharp(photo).rotate(17, { background: backdrop })],
    ['on its side', photo => sharp(photo).rotate(90)],
    [
      'stored sideways with an orientation tag',
      photo => sharp(photo).rotate(270).withMetadata({ orientation: 6 }),
    ],
    [
      'within a white border',
      photo =>
        sharp(photo).extend({ top: 200, bottom: 200, left: 150, right: 150, background: '#fff' }),
    ],
    ['in grey', photo => sharp(photo).toColourspace('b-w')],
  ])('%s', async (_, spoil) => {
    const { photo, reading: truth } = await sampleGarment('tee', '#23405e', { backdrop });
    const { reading } = await analyseGarment(await spoil(photo).jpeg().toBuffer());
    expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.95);
  });

  test('on a hanger', async () => {
    const { photo, reading: truth } = await sampleGarment('tee', '#23405e', { onHanger: true });
    const { reading } = await analyseGarment(photo);
    expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.95);
    expect(middleOf(reading.shape.neck).y).toBeLessThan(0.03 * reading.cutout.height);
  });

  test('already cut out', async () => {
    const { reading: truth } = await sampleGarment('tee', '#ffffff');
    const { reading } = await analyseGarment(await encodePng(truth.cutout));
    expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.99);
  });

  test('from a coarse mask of the caller', async () => {
    const { photo, reading: truth } = await sampleGarment('tee', '#23405e');
    const picture = await decodePicture(photo, 2000);
    const mask = maskWhere(picture, pixel => lumaAt(picture, pixel) < 200);
    const { reading } = await analyseMasked(
      picture,
      await resizeMask(mask, { width: 64, height: 64 }),
    );
    expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.97);
  });
});

test('corrections turn the photo and move key points', async () => {
  const { photo, reading: truth } = await sampleGarment('tee');
  const neckline = { x: 0.5, y: 0.25 };
  const { reading, handles, photoMask } = await analyseGarment(
    await sharp(photo).rotate(270).toBuffer(),
    {
      corrections: { quarterTurns: 1, handles: { neckline } },
    },
  );
  expect(await outlineOverlap(reading, truth)).toBeGreaterThan(0.97);
  expect(handles.neckline).toEqual(neckline);
  expect(await sharp(photo).metadata()).toMatchObject({
    width: photoMask.width,
    height: photoMask.height,
  });
});

test.each([
  ['white', blank('#fff')],
  ['black', blank('#000')],
  ['transparent', blank('#0000')],
  ['one-pixel', blank('#a33').resize(1, 1)],
  [
    'noisy',
    sharp(
      Uint8Array.from({ length: 160_000 }, (_, i) => Math.sin(i * i) * 40 + 128),
      { raw: { width: 400, height: 400, channels: 1 } },
    ),
  ],
])('a %s picture is refused', async (_, picture) => {
  await expect(analyseGarment(await picture.png().toBuffer())).rejects.toMatchObject({
    code: 'no_garment',
  });
});
