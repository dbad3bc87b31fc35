import { expect, test } from 'vitest';
import { blankMask } from '../raster';
import { Region } from './reading';
import { absorbPrints } from './tidy';

const CENTRE = 12;

function createTopWithBag() {
  const regions = blankMask({ width: 5, height: 5 });
  regions.data.fill(Region.upper);
  regions.data[CENTRE] = Region.carried;
  return regions;
}

test('a bag that the top surrounds is relabelled as a print', () => {
  const regions = createTopWithBag();
  absorbPrints(regions);
  expect(regions.data[CENTRE]).toBe(Region.upper);
});

test('a bag that touches a hand stays a bag', () => {
  const regions = createTopWithBag();
  regions.data[CENTRE + 1] = Region.skin;
  absorbPrints(regions);
  expect(regions.data[CENTRE]).toBe(Region.carried);
});
