import { bodyMeasuresSchema } from '@hemline/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inferBody } from './infer';

const WIDTHS = { deltoidWidth: 43, chestWidth: 29, waistWidth: 27, hipWidth: 35, calfWidth: 11 };

const seen = (widths, how = {}) =>
  Object.entries(widths).map(([dimension, cm]) => ({
    dimension,
    cm,
    doubt: 0.03,
    clothed: 0,
    ...how,
  }));

const bare = inferBody(seen(WIDTHS), 168);

test('the same outline in clothes means a smaller body, less surely', () => {
  const clothed = inferBody(seen(WIDTHS, { clothed: 1 }), 168);
  expect(clothed.measures.waistCm).toBeLessThan(bare.measures.waistCm);
  expect(clothed.errorCm.waistCm).toBeGreaterThan(bare.errorCm.waistCm);
});

test('a full skirt is not taken for hips', () => {
  const { measures } = inferBody(seen({ ...WIDTHS, hipWidth: 55 }, { clothed: 1 }), 168);
  expect(Math.abs(measures.hipsCm - bare.measures.hipsCm)).toBeLessThan(8);
});

test('unusually wide hips count for more when bare than in clothes', () => {
  const measureIncrease = clothed =>
    inferBody(seen({ ...WIDTHS, hipWidth: 40 }, { clothed }), 168).measures.hipsCm -
    inferBody(seen(WIDTHS, { clothed }), 168).measures.hipsCm;
  expect(measureIncrease(0)).toBeGreaterThan(measureIncrease(1) + 2);
});

test('with nothing seen, the range is the spread of everyone that tall', () => {
  expect(inferBody([], 168).errorCm.waistCm).toBeGreaterThan(2 * bare.errorCm.waistCm);
});

test('any sightings give measures that can be saved', () => {
  const cm = fc.oneof(fc.double(), fc.integer({ min: 0, max: 250 }));
  const widths = fc.record({ chestWidth: cm, waistWidth: cm, hipWidth: cm });
  fc.assert(
    fc.property(widths, fc.integer({ min: 100, max: 250 }), (widths, heightCm) => {
      const { measures, errorCm } = inferBody(seen(widths), heightCm);
      expect(bodyMeasuresSchema.safeParse(measures).error).toBeUndefined();
      expect(Math.max(...Object.values(errorCm))).toBeLessThanOrEqual(100);
    }),
  );
});
