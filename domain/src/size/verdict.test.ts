import fc from 'fast-check';
import { expect, test } from 'vitest';
import { teachableBrand } from './advice';
import { brandFitId, learnFrom, verdictSchema } from './brandFit';

const after = (...verdicts) =>
  verdicts.reduce((fit, verdict) => learnFrom(verdict, 'M', fit), undefined);

test.each([
  [['tooSmall'], 0.5],
  [['tooLarge'], -0.5],
  [['tooSmall', 'tooSmall', 'kept'], 0.9],
  [['tooSmall', 'otherReason'], 0.5],
  [[...Array(6).fill('tooLarge'), 'tooSmall'], -1.5],
])('%j leaves an offset of %d', (verdicts, offset) => {
  expect(after(...verdicts)).toMatchObject({ offset, samples: verdicts.length });
});

test('only a kept size is remembered', () => {
  expect(after('tooSmall').lastKeptSize).toBeNull();
  expect(learnFrom('tooLarge', 'XL', after('kept')).lastKeptSize).toBe('M');
  expect(learnFrom('kept', null, after('kept')).lastKeptSize).toBe('M');
});

test('no history takes the offset beyond two sizes', () => {
  const histories = fc.array(fc.constantFrom(...verdictSchema.options), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(histories, history => Math.abs(after(...history).offset) <= 2),
    { seed: 1 },
  );
});

test('a brand has one safe id for each owner, however it is typed', () => {
  const owner = '6f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f';
  expect(brandFitId(owner, 'A/X  Étoile')).toBe(brandFitId(owner, 'a/x etoile'));
  expect(brandFitId(owner, '../\ud83d')).toMatch(new RegExp(`^${owner}_[\\da-f-]+$`));
});

test('shoes and unbranded pieces teach nothing', () => {
  expect(teachableBrand({ category: 'top', brand: ' Northloom ' })).toBe('Northloom');
  expect(teachableBrand({ category: 'top', brand: ' ' })).toBeNull();
  expect(teachableBrand({ category: 'shoes', brand: 'Northloom' })).toBeNull();
});
