import { deleteGarmentCall, garments } from '@hemline/domain';
import { aGarment, fill, openApp, press, screen, server } from '../../../jest';

async function openGarment() {
  const { id } = server.put(garments, aGarment());
  await openApp({ at: ['Garment', { id }] });
  return id;
}

test('every detail can be edited', async () => {
  const id = await openGarment();
  expect(await screen.findByText('Cotton (best guess)')).toBeOnTheScreen();
  await press('garment-edit');
  await fill('garment-name', ' Sunday jumper ');
  await press('garment-kind');
  await press('garment-subtype-jumper');
  await press('garment-kind-done');
  await fill('garment-brand', 'Arket');
  await fill('garment-material', 'wool');
  await press('garment-add-colour');
  await press('garment-colour-c8232c');
  await press('garment-season-winter');
  await fill('garment-other-occasion', 'Hiking');
  await press('garment-save');

  expect(server.get(garments, id)).toMatchObject({
    name: 'Sunday jumper',
    subtype: 'jumper',
    brand: 'Arket',
    materialConfirmed: true,
    colours: ['#1e2a4a', '#c8232c'],
    seasons: ['summer', 'winter'],
    occasions: ['casual', 'Hiking'],
  });
  expect(await screen.findByText('Wool')).toBeOnTheScreen();
});

test('the form follows a cut-out that becomes another piece, and keeps what was typed', async () => {
  const id = await openGarment();
  await press('garment-edit');
  await fill('garment-brand', 'Arket');
  await press('garment-kind');
  await press('garment-subtype-jumper');
  await press('garment-kind-done');
  await press('garment-colour-1e2a4a');
  await press('chart-add');
  await fill('chart-1-size', 'M');
  await fill('chart-1-waist', '80');
  const trousers = { name: 'Grey trousers', category: 'bottom', subtype: 'trousers' };
  server.put(garments, { ...server.get(garments, id), ...trousers, updatedAt: Date.now() });
  await screen.findByDisplayValue('Grey trousers');
  await press('garment-save');

  expect(server.get(garments, id)).toMatchObject({
    ...trousers,
    brand: 'Arket',
    colours: [],
    sizeChart: [{ size: 'M', waistCm: 80 }],
  });
});

test('a garment needs a name', async () => {
  const id = await openGarment();
  await press('garment-edit');
  await fill('garment-name', '  ');
  await press('garment-save');

  expect(screen.getByTestId('garment-name-error')).toHaveTextContent('Give it a name.');
  expect(server.get(garments, id).name).toBe('Navy T-shirt');
});

test('deleting asks first, and returns to the wardrobe', async () => {
  const deletion = server.answer(deleteGarmentCall, () => null);
  const garmentId = await openGarment();
  await press('garment-delete');
  expect(deletion).not.toHaveBeenCalled();
  await press('dialog-confirm');

  expect(deletion).toHaveBeenCalledWith({ garmentId });
  expect(await screen.findByText('Add your first garment')).toBeOnTheScreen();
});

test('shades of one colour have their own names', async () => {
  const { id } = server.put(garments, aGarment({ colours: ['#2c7a45', '#d5eed5'] }));
  await openApp({ at: ['Garment', { id }] });

  expect(screen.getByRole('img', { name: 'Green, Mint' })).toBeOnTheScreen();
});
