import { mean } from 'd3-array';
import { expect, test } from 'vitest';
import { sampleGarment } from '../../../dev/samples/garments';
import { alphaOf } from '../raster';
import { packReading, unpackReading } from './pack';

test('a packed reading keeps its outline, parts and key points exactly, and its colours nearly', async () => {
  const { reading } = await sampleGarment('dress');
  const { cutout, parts, ...facts } = await unpackReading(await packReading(reading));

  expect(facts).toEqual({
    category: 'dress',
    subtype: 'midiDress',
    shape: reading.shape,
    worn: null,
  });
  expect(Buffer.compare(parts.data, reading.parts.data)).toBe(0);
  expect(Buffer.compare(alphaOf(cutout).data, alphaOf(reading.cutout).data)).toBe(0);
  expect(
    mean(cutout.data, (value, byte) => Math.abs(value - reading.cutout.data[byte])),
  ).toBeLessThan(1);
});

test('an unknown version is named, not misread', async () => {
  const packed = await packReading((await sampleGarment('vest')).reading);
  await expect(unpackReading(packed.with(0, 9))).rejects.toThrow('version 9');
});
