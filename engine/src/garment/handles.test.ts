import { handlesSchema } from '@hemline/domain';
import { expect, test } from 'vitest';
import { sampleGarment } from '../../../dev/samples/garments';
import { valueAt } from '../raster';
import { applyHandles, handlesOf } from './handles';
import { placementOf } from './placement';
import { Part } from './reading';

const readingOf = async name => (await sampleGarment(name)).reading;
const partAt = ({ parts }, x, y) => valueAt(parts, x * parts.width, y * parts.height);

test.each([
  [
    'tee',
    ['neckLeft', 'neckRight', 'neckline', 'armpitLeft', 'armpitRight', 'hemLeft', 'hemRight'],
  ],
  ['jeans', ['waistLeft', 'waistRight', 'crotch', 'hemLeft', 'hemRight']],
  ['skirt', ['waistLeft', 'waistRight', 'hemLeft', 'hemRight']],
])('the handles of the %s change no part when left where they are', async (name, names) => {
  const reading = await readingOf(name);
  const handles = handlesSchema.parse(handlesOf(reading));
  expect(Object.keys(handles).sort()).toEqual(names.sort());
  expect(Buffer.compare(applyHandles(reading, handles).parts.data, reading.parts.data)).toBe(0);
});

test('the neck opens and closes with its handle, and the original is untouched', async () => {
  const tee = await readingOf('tee');
  expect(partAt(applyHandles(tee, { neckline: { x: 0.5, y: 0.3 } }), 0.5, 0.25)).toBe(
    Part.innerBack,
  );
  expect(partAt(applyHandles(tee, { neckline: { x: 0.5, y: 0.05 } }), 0.5, 0.09)).toBe(Part.body);
  expect([partAt(tee, 0.5, 0.25), partAt(tee, 0.5, 0.09)]).toEqual([Part.body, Part.innerBack]);
});

test('an armpit dragged inward gives cloth to that sleeve only', async () => {
  const tee = await readingOf('tee');
  const { x, y } = handlesOf(tee).armpitLeft;
  const moved = applyHandles(tee, { armpitLeft: { x: x + 0.08, y } });
  expect(partAt(moved, x + 0.04, y - 0.02)).toBe(Part.leftLimb);
  expect(partAt(moved, 1 - x - 0.04, y - 0.02)).toBe(Part.body);
});

test('a raised hem hides the cloth below it', async () => {
  const moved = applyHandles(await readingOf('skirt'), {
    hemLeft: { x: 0.1, y: 0.6 },
    hemRight: { x: 0.9, y: 0.6 },
  });
  expect([partAt(moved, 0.5, 0.55), partAt(moved, 0.5, 0.65)]).toEqual([Part.body, Part.innerBack]);
});

test('the legs begin at the crotch handle', async () => {
  const moved = applyHandles(await readingOf('jeans'), { crotch: { x: 0.5, y: 0.18 } });
  expect([partAt(moved, 0.3, 0.15), partAt(moved, 0.3, 0.2), partAt(moved, 0.7, 0.2)]).toEqual([
    Part.body,
    Part.leftLimb,
    Part.rightLimb,
  ]);
});

test('crossed handles, or clothes with no parts, are undrawable', async () => {
  const tee = await readingOf('tee');
  const { armpitLeft, armpitRight } = handlesOf(tee);
  expect(placementOf(tee)).toBe('onBody');
  expect(placementOf(applyHandles(tee, { armpitLeft: armpitRight, armpitRight: armpitLeft }))).toBe(
    'undrawable',
  );
  expect(placementOf(applyHandles(tee, { hemLeft: { x: 0.2, y: 0 } }))).toBe('undrawable');
  expect(placementOf({ ...tee, shape: { kind: 'solid' } })).toBe('undrawable');
});
