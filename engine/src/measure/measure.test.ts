import { drawFigure } from '@hemline/dev/samples/figure';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readPerson } from '../person';
import { decodePicture, encodePng } from '../raster';
import { estimateFromSilhouette, estimateMeasurements, measurePerson } from '.';

const GIRTHS = ['chestCm', 'waistCm', 'hipsCm'];

const photo = await drawFigure();
const person = await readPerson(await decodePicture(photo, 1280));
const usual = await estimateMeasurements(photo, 170);

function expectSameGirths(measures, withinCm) {
  for (const girth of GIRTHS) {
    expect(Math.abs(measures[girth] - usual.measures[girth]), girth).toBeLessThan(withinCm);
  }
}

describe('from a photo', () => {
  test('a figure 28 cm across the waist and 36 across the hips has the girths to match', () => {
    const { waistCm, hipsCm, legCm } = usual.measures;
    expect(Math.abs(waistCm - 79)).toBeLessThan(5);
    expect(Math.abs(hipsCm - 100)).toBeLessThan(5);
    expect(Math.abs(legCm - 82)).toBeLessThan(4);
    expect(usual).toMatchObject({ heightCm: 170, heightAssumed: false });
  });

  test('the renderer gets the measures that the user was shown', () => {
    expect(measurePerson(person, 170)).toEqual(usual.measures);
  });

  test('a large build is not pulled back to the average', async () => {
    const { measures } = await estimateMeasurements(await drawFigure({ build: 'large' }), 170);
    for (const girth of GIRTHS) expect(measures[girth]).toBeGreaterThan(usual.measures[girth] + 14);
  });

  test('arms at the sides are not counted as body', async () => {
    const closed = await estimateMeasurements(await drawFigure({ armDegrees: 4, top: 'tee' }), 170);
    expectSameGirths(closed.measures, 7);
  });

  test('every measure grows with the height', () => {
    for (const [name, cm] of Object.entries(measurePerson(person, 190))) {
      expect(cm / usual.measures[name], name).toBeGreaterThan(1.03);
    }
  });

  test('an assumed height is said to be so, and widens the ranges', async () => {
    const assumed = await estimateMeasurements(photo);
    expect(assumed).toMatchObject({ heightCm: 170, heightAssumed: true });
    for (const girth of GIRTHS)
      expect(assumed.errorCm[girth]).toBeGreaterThan(usual.errorCm[girth]);
  });

  test('an empty room is refused', async () => {
    const room = await drawFigure({ framing: 'empty' });
    await expect(estimateMeasurements(room)).rejects.toMatchObject({ code: 'no_person' });
  });
});

describe('from a silhouette', () => {
  test('agrees with the photo that it came from', async () => {
    const { measures } = await estimateFromSilhouette(await encodePng(person.matte), 170);
    expectSameGirths(measures, 7);
  });

  const plain = (background, width) =>
    sharp({ create: { width, height: 400, channels: 3, background } });

  test.each([
    ['all black', plain('#000', 300)],
    ['all white', plain('#fff', 300)],
    ['a white post', plain('#fff', 70).extend(50)],
  ])('%s is refused', async (_, image) => {
    const estimating = estimateFromSilhouette(await image.png().toBuffer(), 170);
    await expect(estimating).rejects.toMatchObject({ code: 'no_person' });
  });
});
