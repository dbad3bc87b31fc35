import { MAX_VIDEO_BYTES } from '@hemline/domain';
import { expect, test } from 'vitest';
import { sampleGarment } from '../../../dev/samples/garments';
import { encodeFrames, sampleSweep } from '../../../dev/samples/sweeps';
import { renderSweep } from '../../training/rail/render/renderSweep';
import { findDuplicate, scanRail } from '.';

async function scan(...parts) {
  const pieces = [];
  for await (const { piece } of scanRail(parts)) pieces.push({ ...piece, ...piece.description });
  return pieces;
}

const refusal = code => expect.objectContaining({ code });
const TINY = { frame: { width: 96, height: 160 }, rate: 2 };

test('each piece is found once, in order, and only a true repeat is a duplicate', async () => {
  const pieces = await scan(
    await sampleSweep(['tee', 'jeans', ['tee', '#2f8a4e'], 'dress', 'tee']),
  );
  expect(pieces.map(({ category }) => category)).toEqual(['top', 'bottom', 'top', 'dress', 'top']);
  expect(pieces.filter(({ needsFrontPhoto }) => needsFrontPhoto)).toHaveLength(0);
  const matches = pieces.map(({ embedding }, i) => findDuplicate(embedding, pieces.slice(0, i)));
  expect(matches.map(match => pieces.indexOf(match))).toEqual([-1, -1, -1, -1, 0]);
});

test('an HEVC clip that was stored on its side is read upright', async () => {
  const pieces = await scan(
    await sampleSweep(['jeans', 'tee'], { codec: 'libx265', onItsSide: true }),
  );
  expect(pieces.map(({ category }) => category)).toEqual(['bottom', 'top']);
  const { waist, crotch } = pieces[0].reading.shape;
  expect(crotch.y - waist.left.y).toBeLessThan(pieces[0].reading.cutout.height / 2);
});

test('pieces that hide one another are parted, and ask for a front photo', async () => {
  const pieces = await scan(await sampleSweep(['hoodie', 'shirt', 'tee'], { step: 0.45 }));
  expect(pieces.map(({ needsFrontPhoto }) => needsFrontPhoto)).toEqual([true, true, false]);
  expect(pieces[0].placement).toBe('undrawable');
});

test('the count on a packed rail is within a quarter of the true count', async () => {
  const samples = await Promise.all(
    ['tee', 'stripedTop', 'dress'].map(name => sampleGarment(name)),
  );
  const scenes = renderSweep(
    samples.map(({ reading }) => reading.cutout),
    { size: { width: 512, height: 288 }, frameCount: 4, seed: 0.4 },
  );
  const expectedCount = new Set(scenes[2].pieces.data).size - 1;

  const pieces = await scan(await encodeFrames(scenes.map(({ view }) => view)));

  expect(Math.abs(pieces.length / expectedCount - 1)).toBeLessThan(0.25);
});

test('a piece wider than the picture is joined from several frames', async () => {
  const { cutout } = (await sampleGarment('tee')).reading;
  const [{ reading }] = await scan(
    await sampleSweep(['tee'], { frame: { width: 320, height: 768 }, seconds: 3 }),
  );
  expect(reading.cutout.width / reading.cutout.height).toBeCloseTo(cutout.width / cutout.height, 1);
});

test('an empty rail and an overlong clip each have their own refusal', async () => {
  await expect(scan(await sampleSweep([], { ...TINY, seconds: 21 }))).rejects.toEqual(
    refusal('empty_rail'),
  );
  await expect(scan(await sampleSweep([], { ...TINY, seconds: 21.5 }))).rejects.toEqual(
    refusal('video_too_long'),
  );
});

test('a file over the limit is refused', () =>
  expect(scan(new Uint8Array(MAX_VIDEO_BYTES + 1))).rejects.toEqual(refusal('video_too_large')));

test.each([
  ['nothing', async () => Buffer.alloc(0)],
  ['a photo', async () => (await sampleGarment('tee')).photo],
  ['half a video', async () => (await sampleSweep(['tee'], TINY)).subarray(0, 1500)],
  ['a list of other files', async () => Buffer.from('ffconcat version 1.0\nfile clip\n')],
])('%s is not a video', async (_, make) => {
  await expect(scan(await make())).rejects.toEqual(refusal('not_a_video'));
});
