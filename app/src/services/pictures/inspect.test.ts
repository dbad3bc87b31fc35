import sharp from 'sharp';
import { inspectPicture } from './inspect';

const picture = channels =>
  sharp({
    create: { width: 64, height: 64, channels, noise: { type: 'gaussian', mean: 128, sigma: 40 } },
  });

test.each([
  ['jpeg', 3, false],
  ['png', 3, false],
  ['png', 4, true],
  ['webp', 3, false],
  ['webp', 4, true],
])('a %s of %i channels is whole until it is cut', async (format, channels, transparent) => {
  const bytes = await picture(channels).toFormat(format).toBuffer();
  expect(inspectPicture(bytes)).toEqual({ cutShort: false, transparent });
  expect(inspectPicture(bytes.subarray(0, bytes.length / 2)).cutShort).toBe(true);
});

test('a progressive JPEG with a video after its end is whole', async () => {
  const still = await picture(3).jpeg({ progressive: true }).toBuffer();
  expect(inspectPicture(Buffer.concat([still, Buffer.from('ffda0011', 'hex')])).cutShort).toBe(
    false,
  );
});

test('the end of a JPEG’s thumbnail is not taken for its own', async () => {
  const photo = await picture(3).jpeg().toBuffer();
  const withThumbnail = Buffer.from('ffd8' + 'ffe10006' + 'ffd8ffd9', 'hex');
  expect(inspectPicture(Buffer.concat([withThumbnail, photo.subarray(2, -200)])).cutShort).toBe(
    true,
  );
});

test('what is no picture at all is left for the decoder to refuse', () => {
  expect(inspectPicture(new Uint8Array()).cutShort).toBe(false);
  expect(inspectPicture(Buffer.from('Dear diary')).cutShort).toBe(false);
});
