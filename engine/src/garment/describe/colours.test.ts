import { colourWordOf } from '@hemline/domain';
import { expect, test } from 'vitest';
import { blankPicture, toPicture, toSharp } from '../../raster';
import { coloursOf } from './colours';
import { shadesOf } from './shades';

const SIDE = 240;
const [BLACK, WHITE, RED, BLUE, YELLOW] = [
  [18, 18, 20],
  [245, 245, 245],
  [200, 30, 40],
  [40, 90, 200],
  [245, 215, 50],
];

async function namesIn(colourAt) {
  const cloth = blankPicture({ width: SIDE, height: SIDE });
  for (let pixel = 0; pixel < SIDE ** 2; pixel++) {
    cloth.data.set([...colourAt(pixel % SIDE, Math.floor(pixel / SIDE)), 255], pixel * 4);
  }
  const photographed = await toPicture(toSharp(cloth).blur(0.8));
  return coloursOf(shadesOf(photographed)).map(({ hex }) => colourWordOf(hex));
}

test.each([3, 4, 6, 20])('black and white stripes of %i px are never grey', async width => {
  const stripe = at => (Math.floor(at / width) % 2 ? BLACK : WHITE);
  expect((await namesIn(x => stripe(x))).sort()).toEqual(['black', 'white']);
  expect((await namesIn((_, y) => stripe(y))).sort()).toEqual(['black', 'white']);
});

test('folds add no second colour', async () => {
  const folded = colour => x => colour.map(value => value * (0.85 + 0.15 * Math.sin(x / 9)));
  expect(await namesIn(folded(RED))).toEqual(['red']);
  expect(await namesIn(folded(WHITE))).toEqual(['white']);
});

test('the three commonest colours come in order', async () => {
  const blocks = x => (x < 110 ? BLUE : x < 175 ? YELLOW : x < 215 ? RED : BLACK);
  expect(await namesIn(blocks)).toEqual(['blue', 'yellow', 'red']);
});

test('a small badge is not a main colour', async () => {
  expect(await namesIn((x, y) => (x < 30 && y < 30 ? RED : BLUE))).toEqual(['blue']);
});
