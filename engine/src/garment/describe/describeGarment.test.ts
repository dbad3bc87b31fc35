import { ACCESSORY_NAMES, accessoryCutout } from '@hemline/dev/samples/accessories';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { describe, expect, test } from 'vitest';
import { blankPicture, toPicture, toSharp } from '../../raster';
import { describeGarment, similarity } from '.';
import storedEmbedding from './storedEmbedding.json';

const cutoutOf = async (name, colour) => (await sampleGarment(name, colour)).reading.cutout;
const describeSample = async (name, colour, hints) =>
  describeGarment(await cutoutOf(name, colour), hints);

test.each([
  ['tee', { category: 'top', subtype: 'tee', pattern: 'plain' }],
  ['stripedTop', { category: 'top', pattern: 'striped' }],
  ['vest', { subtype: 'sleeveless' }],
  ['shirt', { subtype: 'shirt' }],
  ['hoodie', { subtype: 'hoodie' }],
  ['jeans', { category: 'bottom' }],
  ['shorts', { subtype: 'shorts', seasons: ['summer'] }],
  ['skirt', { category: 'bottom', subtype: 'skirt' }],
  ['dress', { category: 'dress' }],
  ['jacket', { category: 'jacket' }],
  ['coat', { subtype: 'coat', seasons: ['autumn', 'winter'] }],
])('recognises the sample %s', async (name, expected) => {
  expect(await describeSample(name)).toMatchObject(expected);
});

test.each(ACCESSORY_NAMES)('recognises the sample %s', async name => {
  expect((await describeGarment(accessoryCutout(name))).subtype).toBe(name);
});

test('names a piece by its colour and kind', async () => {
  expect((await describeSample('tee', '#1f2a4d')).name).toBe('Navy tee');
});

test('an empty cut-out is refused', async () => {
  const empty = blankPicture({ width: 40, height: 40 });
  await expect(describeGarment(empty)).rejects.toMatchObject({ code: 'no_garment' });
});

test.each([
  [{ category: 'dress' }, { category: 'dress', subtype: expect.stringContaining('Dress') }],
  [{ subtype: 'gilet' }, { category: 'jacket', subtype: 'gilet' }],
  [
    { category: 'top', subtype: 'jeans' },
    { category: 'top', subtype: 'tee' },
  ],
])('keeps the hint %o', async (hints, expected) => {
  expect(await describeSample('tee', undefined, hints)).toMatchObject(expected);
});

test('a prior of zero rules a subtype out', async () => {
  const getPrior = subtype => (subtype === 'tee' ? 0 : 1);
  const { subtype } = await describeGarment(await cutoutOf('tee'), {}, getPrior);
  expect(subtype).not.toBe('tee');
});

describe('duplicates', async () => {
  const tee = await cutoutOf('tee', '#b3262e');
  const { embedding } = await describeGarment(tee);
  const likenessOf = async cutout =>
    similarity(embedding, (await describeGarment(cutout)).embedding);

  test('the embedding that version 1.0.0 stored for the same tee still matches', () => {
    expect(similarity(embedding, storedEmbedding)).toBeGreaterThan(0.98);
  });

  test('a smaller, tilted, dimmer view is one', async () => {
    const view = toSharp(tee).resize(300).rotate(6, { background: '#0000' }).linear(0.88);
    expect(await likenessOf(await toPicture(view))).toBeGreaterThanOrEqual(0.92);
  });

  test('the same cut in another colour is not', async () => {
    expect(await likenessOf(await cutoutOf('tee', '#2c7a45'))).toBeLessThan(0.92);
  });

  test('another cut in the same colour is not', async () => {
    expect(await likenessOf(await cutoutOf('skirt', '#b3262e'))).toBeLessThan(0.92);
  });
});
