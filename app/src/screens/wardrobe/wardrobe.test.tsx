import { analyseGarmentCall, garments, Refusal } from '@hemline/domain';
import { aGarment, openApp, press, screen, server } from '../../../jest';

const addGarment = ({ garmentId }) => server.put(garments, aGarment({ id: garmentId }));

test('a photographed garment opens for editing', async () => {
  server.answer(analyseGarmentCall, addGarment);
  await openApp();
  await press('wardrobe-add');
  await press('add-camera');

  expect(await screen.findByTestId('garment-name')).toHaveDisplayValue('Navy T-shirt');
  expect(server.uploads).toEqual(['garmentPhoto']);
});

test('a failed analysis is retried as the same garment', async () => {
  const analyse = server.answer(analyseGarmentCall, addGarment);
  analyse.mockRejectedValueOnce({ code: 'functions/unavailable' });
  await openApp();
  await press('wardrobe-empty-gallery');
  await press('wardrobe-add-error-action');

  expect(await screen.findByTestId('garment-edit-screen')).toBeOnTheScreen();
  const [[first], [second]] = analyse.mock.calls;
  expect(second.garmentId).toBe(first.garmentId);
});

test('a picture with no garment says so, and offers no pointless retry', async () => {
  server.answer(analyseGarmentCall, () => Promise.reject(new Refusal('no_garment', '')));
  await openApp();
  await press('wardrobe-empty-gallery');

  expect(await screen.findByText(/found no garment/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a category chip narrows the grid', async () => {
  server.put(garments, aGarment());
  server.put(garments, aGarment({ name: 'Jeans', category: 'bottom', subtype: 'jeans' }));
  await openApp();
  await press('wardrobe-category-bottom');

  expect(screen.getByLabelText('Jeans')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Navy T-shirt')).toBeNull();
});
