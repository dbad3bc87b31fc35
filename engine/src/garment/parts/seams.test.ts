import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { fieldOf, valueAt } from '../../raster';
import { likeliestLabels } from './chances';
import { clearBetweenLegs } from './seams';
import { Label, LABEL_COUNT } from './vocabulary';

test('body between trouser legs becomes backdrop, and the seat stays', () => {
  const getLabel = (x, y) =>
    y < 10 ? Label.body : [Label.leftLimb, Label.body, Label.rightLimb][x];
  const chances = range(LABEL_COUNT).map(label =>
    fieldOf({ width: 3, height: 30 }, cell => Number(getLabel(cell % 3, cell / 3) === label)),
  );

  clearBetweenLegs(chances, { crotch: { x: 1, y: 10 } });

  const labels = likeliestLabels(chances);
  expect(range(3).map(x => valueAt(labels, x, 20))).toEqual([
    Label.leftLimb,
    Label.none,
    Label.rightLimb,
  ]);
  expect(valueAt(labels, 1, 5)).toBe(Label.body);
});
