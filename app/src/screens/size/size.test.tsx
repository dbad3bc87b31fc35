import { garments, measurements } from '@hemline/domain';
import { aGarment, fill, openApp, press, screen, server, someMeasurements } from '../../../jest';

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
