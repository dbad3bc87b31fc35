import { drawChart } from '../../../../dev/samples/shopPictures';
import { transpose } from 'd3-array';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readChartPicture } from './readChartPicture';

const ROWS = [
  ['Size', 'Bust', 'Waist'],
  ['S', '84 - 88', '66 - 70,5'],
  ['M', '88 - 94½', '71 - 76'],
  ['L', '95 - 100', '76 - 80'],
];

test.each(
  Object.entries({
    'a ruled table under a title': () => drawChart([['Size guide'], ...ROWS]),
    'light on dark, with sizes across': () =>
      drawChart(transpose(ROWS), { scheme: 'dark', ruled: false, align: 'left' }),
    'a photo taken askew': () =>
      sharp(drawChart(ROWS)).rotate(4, { background: '#999' }).jpeg().toBuffer(),
  }),
)('a chart is read from %s', async (_, draw) => {
  const [{ readings }] = await readChartPicture(await draw());
  expect(readings).toEqual([
    {
      unit: 'cm',
      chartKind: 'body',
      sizeChart: [
        { size: 'S', chestCm: 88, waistCm: 70.5 },
        { size: 'M', chestCm: 94.5, waistCm: 76 },
        { size: 'L', chestCm: 100, waistCm: 80 },
      ],
    },
  ]);
});

test.each([
  [
    'other words',
    () =>
      drawChart([
        ['Delivery', 'Price'],
        ['Standard', '3.95'],
      ]),
  ],
  [
    'one pixel',
    () =>
      sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
  ],
])('a picture of %s has no chart', async (_, draw) => {
  await expect(readChartPicture(await draw())).rejects.toMatchObject({ code: 'no_chart' });
});
