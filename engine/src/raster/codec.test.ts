import { MAX_PICTURE_BYTES } from '@hemline/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeOpaquePicture, decodePicture } from './codec';

const createJpeg = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#fff' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

test('a picture of 25 MB is decoded, and one byte more is refused', async () => {
  const jpeg = await createJpeg(8, 8);
  const decodePadded = byteCount => decodePicture(Buffer.concat([jpeg], byteCount), 8);
  expect((await decodePadded(MAX_PICTURE_BYTES)).width).toBe(8);
  await expect(decodePadded(MAX_PICTURE_BYTES + 1)).rejects.toThrow('25 MB');
});

test('a picture of 64 megapixels is decoded, and one column more is refused', async () => {
  expect((await decodePicture(await createJpeg(8000, 8000), 8)).width).toBe(8);
  await expect(decodePicture(await createJpeg(8001, 8000), 8)).rejects.toThrow('64 megapixels');
});

test('an opaque decode turns transparent pixels white', async () => {
  const create = { width: 1, height: 1, channels: 4, background: '#0000' };
  const { data } = await decodeOpaquePicture(await sharp({ create }).png().toBuffer(), 100);
  expect([...data]).toEqual([255, 255, 255, 255]);
});
