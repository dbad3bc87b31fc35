import { expect, test } from 'vitest';
import { brandOffset } from './brandFit';

const fits = [{ brand: 'H & M', offset: 0.5 }];

test.each(['h&m', ' H  &  M ', 'Ｈ＆Ｍ'])('%j is the same brand', brand => {
  expect(brandOffset(fits, brand)).toBe(0.5);
});

test.each(['HM', null])('%j has no offset', brand => {
  expect(brandOffset(fits, brand)).toBe(0);
});
