import { brandFits, garments, measurements, readChartTextCall, Refusal } from '@hemline/domain';
import {
  aGarment,
  fill,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  someMeasurements,
} from '../../../jest';

async function openGarment(changes) {
  server.put(measurements, someMeasurements({ chestCm: 97 }));
  const { id } = server.put(garments, aGarment(changes));
  await openApp({ at: ['Garment', { id }] });
  return id;
}

test('a typed chart gives a size and a fit, and its blank rows are dropped', async () => {
  const id = await openGarment();
  expect(await screen.findByText('No size chart')).toBeOnTheScreen();
  await press('size-add-chart');
  await press('chart-add');
  await fill('chart-1-size', 'M');
  await fill('chart-1-chest', '100 cm');
  await press('chart-add');
  await press('garment-save');

  expect(server.get(garments, id).sizeChart).toEqual([{ size: 'M', chestCm: 100 }]);
  expect(await screen.findByText('Recommended size: M')).toBeOnTheScreen();
  expect(screen.getByTestId('fit-indicator')).toHaveTextContent('Regular fit');
});

test.each([
  ['chart-2-chest', '4000', /5 cm to 400 cm/],
  ['chart-2-size', '', /a name/],
  ['chart-2-size', 's', /different name/],
])('%s of "%s" is marked on its row', async (cell, text, message) => {
  await openGarment({
    sizeChart: [
      { size: 'S', chestCm: 94 },
      { size: 'M', chestCm: 100 },
    ],
  });
  await press('garment-edit');
  await fill(cell, text);
  await press('garment-save');

  expect(screen.getByTestId('chart-2-error')).toHaveTextContent(message);
  expect(screen.queryByTestId('chart-1-error')).toBeNull();
});

test('where no size is large enough, the shortfall is given', async () => {
  await openGarment({ sizeChart: [{ size: 'S', chestCm: 94 }] });

  expect(
    await screen.findByText('The largest, S, needs 5 cm more at the chest.'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('ease-chest')).toHaveTextContent(/Too tight by 3 cm/);
});

const GRADED = [
  { size: 'M', chestCm: 100 },
  { size: 'L', chestCm: 106 },
];

test('advice gives its reasons, and any size can be compared', async () => {
  server.put(brandFits, {
    id: 'fit',
    profileId: PROFILE_ID,
    brand: 'north loom',
    offset: 0.5,
    samples: 2,
    lastKeptSize: 'M',
  });
  await openGarment({ brand: 'Northloom', sizeChart: GRADED });
  server.put(measurements, someMeasurements({ chestCm: 97, source: 'estimated' }));

  expect(await screen.findByText(/estimated from your photo/)).toBeOnTheScreen();
  expect(
    screen.getByText('L: chest +9 cm. One size up because you returned this brand as too small.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('You last kept size M from this brand.')).toBeOnTheScreen();
  expect(screen.getByTestId('fit-indicator')).toHaveTextContent('Loose fit');
  await press('size-compare-M');
  expect(screen.getByTestId('fit-indicator')).toHaveTextContent('Regular fit');
});

test('a pasted chart that cannot be read is kept for mending, and an ambiguous one is asked about', async () => {
  const readings = ['garment', 'body'].map(chartKind => ({
    chartKind,
    unit: 'cm',
    sizeChart: GRADED,
  }));
  server.answer(readChartTextCall, ({ text }) => {
    if (!text.includes('Chest')) throw new Refusal('no_chart', 'No headings.');
    return [{ title: null, readings }];
  });
  const id = await openGarment();
  phone.clipboard = 'M 100\nL 106';
  await press('size-add-chart');
  await press('chart-from-clipboard');
  expect(screen.getByTestId('chart-import-error')).toHaveTextContent(/headings/);
  expect(screen.getByTestId('chart-text')).toHaveDisplayValue(phone.clipboard);

  await fill('chart-text', `Size Chest\n${phone.clipboard}`);
  await press('chart-from-field');
  expect(screen.queryByTestId('chart-1-size')).toBeNull();
  await press('chart-reading-body-cm');
  await press('garment-save');
  expect(server.get(garments, id)).toMatchObject({ chartKind: 'body', sizeChart: GRADED });
});
