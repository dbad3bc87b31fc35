import { sampleGarment } from '@hemline/dev/samples/garments';
import { expect, test } from 'vitest';
import { identify, kindOf } from './identify';

test('trousers stay trousers when the parts network reports a skirt', async () => {
  const { cutout } = (await sampleGarment('jeans')).reading;
  const kinds = { torso: 0, trousers: 0.02, skirt: 0.98 };
  const glance = { likeness: 0.9, kinds, kind: 'skirt', quarterTurns: 0, tilt: 0 } as const;

  const { description } = await identify({ cutout, fromPhoto: point => point }, glance, {});

  expect(kindOf(description)).toBe('trousers');
});
